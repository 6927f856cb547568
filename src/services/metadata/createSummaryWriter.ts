import {
  resetTitleSummaries,
  saveTitleSummaries,
} from '../../database/titleSummaries';
import {createTaskQueue} from '../../storage/createTaskQueue';
import type {Unsubscribe} from '../../types/device';
import type {Title, TitleSummaryUpdate} from '../../types/library';
import {createSummary, readCacheEntries} from './cacheEntries';
import type {EnrichmentOptions} from './enrichmentOptions';

const SCHEDULED_COPY_DELAY_MS = 1000;

interface SummaryWriter {
  /** Calls made during a transaction share the next one. */
  copyFromCache: (titles: Title[]) => Promise<void>;
  /** Adds `title` to the next copy, which starts within SCHEDULED_COPY_DELAY_MS. */
  scheduleCopy: (title: Title) => void;
  clearCache: () => Promise<void>;
}

/**
 * Derives the database's grid columns from the cache. Calls run in order, so a
 * copy never restores what a later correction or clearCache has removed.
 */
export function createSummaryWriter(options: EnrichmentOptions): SummaryWriter {
  const {
    database,
    cache,
    clock,
    onSummariesSaved,
    onSummariesCleared,
    onStorageError,
  } = options;
  const enqueueTask = createTaskQueue();
  const queuedTitles = new Set<Title>();
  let queuedCopy: Promise<void> | null = null;
  let cancelTimer: Unsubscribe | null = null;

  async function copyQueuedTitles(): Promise<void> {
    const titles = [...queuedTitles];
    queuedTitles.clear();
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

  function copyFromCache(titles: Title[]): Promise<void> {
    cancelTimer?.();
    cancelTimer = null;
    titles.forEach(title => queuedTitles.add(title));
    queuedCopy ??= enqueueTask(copyQueuedTitles);
    return queuedCopy;
  }

  /** The cache is cleared last, so no summary outlives its record. */
  async function clearCache(): Promise<void> {
    await resetTitleSummaries(database);
    onSummariesCleared();
    await cache.removeAll();
  }

  return {
    copyFromCache,
    scheduleCopy: title => {
      queuedTitles.add(title);
      cancelTimer ??= clock.startTimer(() => {
        copyFromCache([]).catch(onStorageError);
      }, SCHEDULED_COPY_DELAY_MS);
    },
    clearCache: () => enqueueTask(clearCache),
  };
}
