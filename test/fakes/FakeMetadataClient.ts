import type {
  MetadataClient,
  MetadataQuery,
  MetadataRecord,
  MetadataResponse,
} from '../../src/types/metadata';

type RecordFields = Partial<MetadataRecord> & {title: string};

export function createMetadataRecord(fields: RecordFields): MetadataRecord {
  return {
    year: null,
    rating: null,
    plot: null,
    genres: [],
    cast: [],
    posterUrl: null,
    trailerUrl: null,
    sources: [],
    ...fields,
  };
}

/** Responds by title. A title without a configured response is not found. */
export class FakeMetadataClient implements MetadataClient {
  /** Every query received, in order. */
  readonly queries: MetadataQuery[] = [];
  /** Requests that have neither a response nor an abort yet. */
  readonly openRequests = new Set<{title: string; respond: () => void}>();
  /** Leaves new requests open until respondTo, or until the caller's timeout. */
  isUnresponsive = false;
  private responses = new Map<string, MetadataResponse>();

  addRecord(fields: RecordFields) {
    const record = createMetadataRecord(fields);
    this.setResponse(record.title, {status: 'found', record});
  }

  setResponse(title: string, response: MetadataResponse) {
    this.responses.set(title, response);
  }

  respondTo(title: string) {
    [...this.openRequests].find(request => request.title === title)?.respond();
  }

  fetchMetadata = (query: MetadataQuery, signal: AbortSignal) =>
    new Promise<MetadataResponse>((resolve, reject) => {
      const request = {
        title: query.title,
        respond: () => {
          this.openRequests.delete(request);
          resolve(this.responses.get(query.title) ?? {status: 'notFound'});
        },
      };
      this.queries.push(query);
      this.openRequests.add(request);
      signal.addEventListener('abort', () => {
        this.openRequests.delete(request);
        reject(new Error('request aborted'));
      });
      if (!this.isUnresponsive) {
        request.respond();
      }
    });
}
