import type {Title, TitleSummary} from '../../types/library';
import type {EnrichmentOptions} from './enrichmentOptions';
import type {CacheEntry} from './metadataCache';
import {createCacheKey, createMetadataQuery} from './metadataQuery';

/** The entry of a title that has no query. */
const PERMANENT_NOT_FOUND: CacheEntry = {
  record: null,
  expiresAt: Number.MAX_SAFE_INTEGER,
};

export function createSummary(entry: CacheEntry | undefined): TitleSummary {
  if (!entry?.record) {
    return {
      metaStatus: entry ? 'notFound' : 'pending',
      posterUrl: null,
      rating: null,
      genres: [],
      releaseYear: null,
    };
  }
  const {posterUrl, rating, genres, year} = entry.record;
  return {metaStatus: 'found', posterUrl, rating, genres, releaseYear: year};
}

/** Returns one element per title, with match corrections applied. */
export async function readCacheEntries(
  {cache, getCorrections}: EnrichmentOptions,
  titles: Title[],
): Promise<(CacheEntry | undefined)[]> {
  const cacheKeys = titles.map(title => {
    const query = createMetadataQuery(title, getCorrections());
    return query && createCacheKey(query);
  });
  const entries = await cache.readMany(cacheKeys.filter(key => key !== null));
  return cacheKeys.map(key =>
    key === null ? PERMANENT_NOT_FOUND : entries.get(key),
  );
}
