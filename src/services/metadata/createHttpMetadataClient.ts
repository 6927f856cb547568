import {parseJson} from '../../storage/parseJson';
import type {
  MetadataClient,
  MetadataQuery,
  MetadataResponse,
} from '../../types/metadata';
import {metadataRecordSchema} from './metadataRecord';

/** 400 is included because repeating a rejected query cannot succeed. */
const NOT_FOUND_STATUS_CODES = [400, 404];

function formatQueryString({title, year, kind}: MetadataQuery): string {
  const yearParameter = year === undefined ? '' : `&year=${year}`;
  return `title=${encodeURIComponent(title)}${yearParameter}&kind=${kind}`;
}

/** Retry-After holds a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string): number | null {
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : null;
}

async function readResponse(response: Response): Promise<MetadataResponse> {
  const body = await response.text();
  if (NOT_FOUND_STATUS_CODES.includes(response.status)) {
    return {status: 'notFound'};
  }
  const record = response.ok && parseJson(body, metadataRecordSchema);
  if (record) {
    return {status: 'found', record};
  }
  return {
    status: 'unavailable',
    retryAfterMs: parseRetryAfterMs(response.headers.get('Retry-After') ?? ''),
  };
}

/** baseUrl has no trailing slash. */
export function createHttpMetadataClient(baseUrl: string): MetadataClient {
  return {
    fetchMetadata: async (query, signal) => {
      const url = `${baseUrl}/meta?${formatQueryString(query)}`;
      return readResponse(await fetch(url, {signal, credentials: 'omit'}));
    },
  };
}
