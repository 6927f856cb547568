import {findTitles} from '../../database/titles';
import type {TitleDetails} from '../../types/metadata';
import {createSummary, readCacheEntries} from './cacheEntries';
import type {EnrichmentOptions} from './enrichmentOptions';

/** Reads local data only. Returns null when contentKey is not in the library. */
export async function readTitleDetails(
  options: EnrichmentOptions,
  contentKey: string,
): Promise<TitleDetails | null> {
  const [title] = await findTitles(options.database, [contentKey]);
  if (!title) {
    return null;
  }
  const [entry] = await readCacheEntries(options, [title]);
  return {
    title: {...title, ...createSummary(entry)},
    record: entry?.record ?? null,
  };
}
