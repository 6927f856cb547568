import type {Title} from '../../types/library';
import type {MetadataQuery} from '../../types/metadata';
import type {ActiveRecord, MatchCorrection} from '../../types/records';
import {normalizeTitle} from '../playlist/normalizeTitle';
import {metadataQuerySchema} from './metadataRecord';

/** Match corrections by contentKey. */
export type CorrectionMap = ReadonlyMap<string, ActiveRecord<MatchCorrection>>;

/** Returns null for a title that must not be looked up. */
export function createMetadataQuery(
  {contentKey, kind, lookupTitle, year}: Title,
  corrections: CorrectionMap,
): MetadataQuery | null {
  const correction = corrections.get(contentKey)?.value;
  if (correction?.type === 'removed') {
    return null;
  }
  const match = correction ?? {title: lookupTitle, year};
  // Some playlists use the stream URL as the entry name.
  if (match.title.includes('://')) {
    return null;
  }
  const query = {title: match.title, year: match.year ?? undefined, kind};
  return metadataQuerySchema.safeParse(query).data ?? null;
}

/** Queries with one key share a request and a cache entry. A stored format. */
export function createCacheKey({kind, title, year}: MetadataQuery): string {
  return `${kind}/${year ?? ''}/${normalizeTitle(title)}`;
}
