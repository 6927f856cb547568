import {createHash} from 'node:crypto';
import type {MetadataRecord, MetadataSource} from '../../src/types/metadata';
import type {TitleKind} from '../../src/types/library';

/** The detail screens show the first 10 cast members. */
export const MAX_CAST_COUNT = 10;

const HASHED_ID_LENGTH = 16;

export type SourceName = 'curated' | 'omdb' | 'tvmaze' | 'wikipedia';

export type TitleFields = Omit<MetadataRecord, 'sources'>;

/** One source's description of a title. */
export interface SourceTitle extends Partial<TitleFields> {
  sourceName: SourceName;
  attribution: MetadataSource;
  /** URL-safe, and the same in every build. */
  publicId: string;
  /** An identifier that other sources also use: an article name or IMDb id. */
  externalId: string | null;
  kind: TitleKind;
  title: string;
  year: number | null;
  aliases: string[];
  /** A show's country of origin, as an ISO 3166 code. */
  countryCode?: string;
  /** This source's addend to CatalogTitle.popularity. */
  popularity: number;
  /** 'suspected' drops the title unless another source has 'refuted'. */
  adultContent: 'confirmed' | 'suspected' | 'refuted' | 'unknown';
}

/** For sources whose records have no id of their own. */
export function createHashedId(
  sourceName: SourceName,
  identity: string,
): string {
  const hash = createHash('sha256').update(identity).digest('hex');
  return `${sourceName}-${hash.slice(0, HASHED_ID_LENGTH)}`;
}

export function hasValue(
  value: TitleFields[keyof TitleFields] | undefined,
): boolean {
  return Array.isArray(value)
    ? value.length > 0
    : value !== null && value !== undefined;
}
