import {findTitles} from '../../database/titles';
import {listTitlesToEnrich} from '../../database/titleSummaries';
import type {Unsubscribe} from '../../types/device';
import type {Page, PageCursor, Title} from '../../types/library';
import type {TitleDetails} from '../../types/metadata';
import {awaitWithTimeout} from '../awaitWithTimeout';
import {
  createRequestQueue,
  type QueuePosition,
  REQUEST_TIMEOUT_MS,
} from './createRequestQueue';
import {createSummaryWriter} from './createSummaryWriter';
import type {EnrichmentOptions} from './enrichmentOptions';
import {createMetadataQuery} from './metadataQuery';
import {readTitleDetails} from './readTitleDetails';

/** The number of titles that a scan reads and enqueues at a time. */
const SCAN_BATCH_SIZE = 100;
const STORAGE_RETRY_DELAY_MS = 60_000;

export interface Enricher {
  /** Call at launch, and after the library, a correction or isEnabled changes. */
  restartScan: () => void;
  /** Moves the titles of the visible grid page to the front, shuffled. */
  prioritizeTitles: (contentKeys: string[]) => void;
  /**
   * Requests one title on the user's command. Resolves to false on failure.
   * Rejects after REQUEST_TIMEOUT_MS, and a title that is waiting stays queued.
   */
  requestDetails: (title: Title) => Promise<boolean>;
  readDetails: (contentKey: string) => Promise<TitleDetails | null>;
  /** Call when the connection returns. */
  skipBackoff: () => void;
  clearCache: () => Promise<void>;
  /** Aborts requests and cancels timers. */
  stopEnrichment: () => void;
}

function shuffleTitles(titles: Title[]): Title[] {
  return titles
    .map(title => ({title, sortKey: Math.random()}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({title}) => title);
}

/** Selects the titles to request, and their order. */
export function createEnricher(options: EnrichmentOptions): Enricher {
  const {database, cache, clock, isEnabled, getCorrections, onStorageError} =
    options;
  const queue = createRequestQueue(options);
  const writer = createSummaryWriter(options);
  /** Retains the key of a removed correction, whose title must revert. */
  const correctedKeys = new Set<string>();
  let scanController = new AbortController();
  let cancelStorageRetry: Unsubscribe | undefined;
  let visibleKeys: string[] = [];
  let hasFailedVisibleTitles = false;

  async function requestTitle(
    title: Title,
    position: QueuePosition,
  ): Promise<boolean> {
    const query = createMetadataQuery(title, getCorrections());
    return query === null || queue.enqueueQuery(query, position);
  }

  async function enrichWithPriority(title: Title): Promise<boolean> {
    const isCached = await requestTitle(title, 'front');
    if (isCached) {
      await writer.copyFromCache([title]);
    }
    return isCached;
  }

  async function enrichInBackground(title: Title): Promise<boolean> {
    const isCached = await requestTitle(title, 'back');
    if (isCached) {
      writer.scheduleCopy(title);
    }
    return isCached;
  }

  async function enrichVisibleTitles(signal: AbortSignal): Promise<void> {
    const titles = await findTitles(database, visibleKeys);
    await writer.copyFromCache(titles);
    if (!signal.aborted) {
      const pendingTitles = titles.filter(
        title => title.metaStatus === 'pending',
      );
      const results = await Promise.all(
        shuffleTitles(pendingTitles).map(enrichWithPriority),
      );
      hasFailedVisibleTitles = results.includes(false);
    }
  }

  function readBatch(cursor: PageCursor | null): Promise<Page<Title>> {
    const now = clock.now();
    return listTitlesToEnrich(database, {now, cursor, limit: SCAN_BATCH_SIZE});
  }

  /** Visits pending and expired titles in import order. */
  async function scanTitles(
    signal: AbortSignal,
    visitBatch: (titles: Title[]) => Promise<void>,
  ): Promise<void> {
    let cursor: PageCursor | null = null;
    do {
      const page: Page<Title> = await readBatch(cursor);
      if (signal.aborted) {
        return;
      }
      await visitBatch(page.items);
      cursor = page.nextCursor;
    } while (cursor);
  }

  /** A separate pass, so that cached records never wait for the network. */
  async function applyCachedRecords(signal: AbortSignal): Promise<void> {
    const {items} = await readBatch(null);
    if (items.length > 0 && (await cache.listIds()).length > 0) {
      await scanTitles(signal, writer.copyFromCache);
    }
  }

  /** Returns the number of failed requests. */
  async function requestLibraryTitles(signal: AbortSignal): Promise<number> {
    let failureCount = 0;
    await scanTitles(signal, async titles => {
      const results = await Promise.all(titles.map(enrichInBackground));
      failureCount += results.filter(isCached => !isCached).length;
      await writer.copyFromCache(titles);
      if (hasFailedVisibleTitles) {
        await enrichVisibleTitles(signal);
      }
    });
    return failureCount;
  }

  async function enrichLibrary(signal: AbortSignal): Promise<void> {
    getCorrections().forEach(({contentKey}) => correctedKeys.add(contentKey));
    await writer.copyFromCache(await findTitles(database, [...correctedKeys]));
    await applyCachedRecords(signal);
    // The backoff of the queue delays each repeated pass.
    let isComplete = false;
    while (!isComplete && isEnabled() && !signal.aborted) {
      isComplete = (await requestLibraryTitles(signal)) === 0;
    }
  }

  function cancelScan(): void {
    scanController.abort();
    cancelStorageRetry?.();
    queue.cancelWaitingJobs();
  }

  function restartScan(): void {
    cancelScan();
    if (!isEnabled()) {
      queue.abortRunningJobs();
    }
    scanController = new AbortController();
    const {signal} = scanController;
    enrichVisibleTitles(signal).catch(onStorageError);
    enrichLibrary(signal).catch(() => {
      if (!signal.aborted) {
        onStorageError();
        cancelStorageRetry = clock.startTimer(
          restartScan,
          STORAGE_RETRY_DELAY_MS,
        );
      }
    });
  }

  return {
    restartScan,
    prioritizeTitles: contentKeys => {
      visibleKeys = contentKeys;
      enrichVisibleTitles(scanController.signal).catch(onStorageError);
    },
    requestDetails: title => {
      const result = enrichWithPriority(title);
      queue.skipBackoff();
      return awaitWithTimeout(clock, result, REQUEST_TIMEOUT_MS);
    },
    readDetails: contentKey => readTitleDetails(options, contentKey),
    skipBackoff: queue.skipBackoff,
    clearCache: () => {
      cancelScan();
      queue.abortRunningJobs();
      return writer.clearCache().finally(restartScan);
    },
    stopEnrichment: () => {
      cancelScan();
      queue.abortRunningJobs();
      queue.cancelTimers();
    },
  };
}
