import {
  resetTitleSummaries,
  saveTitleSummaries,
} from '../../database/titleSummaries';
import {createTaskQueue} from '../../storage/createTaskQueue';
import type {Title, TitleSummaryUpdate} from '../../types/library';
import {createSummary, readCacheEntries} from './cacheEntries';
import type {EnrichmentOptions} from './enrichmentOptions';

interface SummaryWriter {
  /** Calls made during a transaction share the next one. */
  copyFromCache: (titles: Title[]) => Promise<void>;
  clearCache: () => Promise<void>;
}

/**
 * Derives the database's grid columns from the cache. Calls run in order, so a
 * copy never restores what a later correction or clearCache has removed.
 */
export function createSummaryWriter(options: EnrichmentOptions): SummaryWriter {
  const {database, cache, onSummariesSaved, onSummariesCleared} = options;
  const enqueueTask = createTaskQueue();
  let queuedTitles: Title[] = [];
  let queuedCopy: Promise<void> | null = null;

  async function copyQueuedTitles(): Promise<void> {
    const titles = queuedTitles;
    queuedTitles = [];
    queuedCopy = null;
    const entries = await readCacheEntries(options, titles);
    const updates = titles.flatMap<TitleSummaryUpdate>(
      ({contentKey, metaStatus}, index) => {
        const entry = entries[index];
        if (!entry && metaStatus === 'pending') {
          return [];
        }
        const expiresAt = entry?.expiresAt ?? 0;
        return {contentKey, summary: createSummary(entry), expiresAt};
      },
    );
    if (updates.length > 0) {
      await saveTitleSummaries(database, updates);
      onSummariesSaved(updates);
    }
  }

  /** The cache is cleared last, so no summary outlives its record. */
  async function clearCache(): Promise<void> {
    await resetTitleSummaries(database);
    onSummariesCleared();
    await cache.removeAll();
  }

  return {
    copyFromCache: titles => {
      queuedTitles = queuedTitles.concat(titles);
      queuedCopy ??= enqueueTask(copyQueuedTitles);
      return queuedCopy;
    },
    clearCache: () => enqueueTask(clearCache),
  };
}
