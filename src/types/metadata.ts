import type {Title, TitleKind} from './library';

/** Everything that the app sends to the backend about a title. */
export interface MetadataQuery {
  title: string;
  year?: number;
  kind: TitleKind;
}

export interface MetadataSource {
  name: string;
  url: string | null;
  license: string | null;
}

/** An unknown value is null or an empty list. */
export interface MetadataRecord {
  title: string;
  year: number | null;
  rating: number | null;
  plot: string | null;
  genres: string[];
  cast: string[];
  posterUrl: string | null;
  trailerUrl: string | null;
  /** The sources that contributed a value, for attribution. */
  sources: MetadataSource[];
}

export type MetadataResponse =
  | {status: 'found'; record: MetadataRecord}
  | {status: 'notFound'}
  | {status: 'unavailable'; retryAfterMs: number | null};

export interface MetadataClient {
  /** Rejects on a network error or abort. The caller enforces the timeout. */
  fetchMetadata: (
    query: MetadataQuery,
    signal: AbortSignal,
  ) => Promise<MetadataResponse>;
}

export interface TitleDetails {
  title: Title;
  /** Null unless title.metaStatus is 'found'. */
  record: MetadataRecord | null;
}
