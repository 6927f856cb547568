import type {MetadataQuery, MetadataResponse} from '../../types/metadata';
import {awaitWithTimeout} from '../awaitWithTimeout';
import {createBackoff} from '../createBackoff';
import type {EnrichmentOptions} from './enrichmentOptions';
import {CACHE_LIFETIME_MS} from './metadataCache';
import {createCacheKey} from './metadataQuery';

const MAX_CONCURRENT_REQUEST_COUNT = 4;
export const REQUEST_TIMEOUT_MS = 10_000;

export type QueuePosition = 'front' | 'back';

interface RequestQueue {
  /**
   * Resolves to true once the cache holds an unexpired entry for `query`, and to
   * false after a failure or cancellation. Waits while offline or backing off.
   */
  enqueueQuery: (
    query: MetadataQuery,
    position: QueuePosition,
  ) => Promise<boolean>;
  skipBackoff: () => void;
  cancelWaitingJobs: () => void;
  abortRunningJobs: () => void;
  cancelTimers: () => void;
}

interface Job {
  cacheKey: string;
  query: MetadataQuery;
  controller: AbortController;
  resolvers: ((isCached: boolean) => void)[];
}

/** Fills the metadata cache from the backend. */
export function createRequestQueue({
  cache,
  metadataClient,
  clock,
  connectivity,
  isEnabled,
  onStorageError,
}: EnrichmentOptions): RequestQueue {
  const backoff = createBackoff(clock, startJobs);
  const jobsByCacheKey = new Map<string, Job>();
  const runningJobs = new Set<Job>();
  let waitingJobs: Job[] = [];

  async function sendRequest({
    query,
    controller,
  }: Job): Promise<MetadataResponse> {
    try {
      return await awaitWithTimeout(
        clock,
        metadataClient.fetchMetadata(query, controller.signal),
        REQUEST_TIMEOUT_MS,
      );
    } catch {
      controller.abort();
      return {status: 'unavailable', retryAfterMs: null};
    }
  }

  /** An aborted job leaves runningJobs, and then has no further effect. */
  async function updateCacheEntry(job: Job): Promise<boolean> {
    const entry = (await cache.readMany([job.cacheKey])).get(job.cacheKey);
    if (entry && entry.expiresAt > clock.now()) {
      return true;
    }
    if (!runningJobs.has(job)) {
      return false;
    }
    const response = await sendRequest(job);
    if (!runningJobs.has(job)) {
      return false;
    }
    if (response.status === 'unavailable') {
      backoff.recordFailure(response.retryAfterMs);
      return false;
    }
    const record = response.status === 'found' ? response.record : null;
    const expiresAt = clock.now() + CACHE_LIFETIME_MS;
    await cache.writeMany([[job.cacheKey, {record, expiresAt}]]);
    backoff.recordSuccess();
    return true;
  }

  function finishJob(job: Job, isCached: boolean): void {
    jobsByCacheKey.delete(job.cacheKey);
    runningJobs.delete(job);
    job.resolvers.forEach(resolve => resolve(isCached));
  }

  async function runJob(job: Job): Promise<void> {
    runningJobs.add(job);
    const isCached = await updateCacheEntry(job).catch(() => {
      backoff.recordFailure(null);
      onStorageError();
      return false;
    });
    if (runningJobs.has(job)) {
      finishJob(job, isCached);
      startJobs();
    }
  }

  function startJobs(): void {
    if (connectivity.isConnected() && !backoff.isWaiting()) {
      waitingJobs
        .splice(0, MAX_CONCURRENT_REQUEST_COUNT - runningJobs.size)
        .forEach(job => void runJob(job));
    }
  }

  function findOrAddJob(query: MetadataQuery): Job {
    const cacheKey = createCacheKey(query);
    let job = jobsByCacheKey.get(cacheKey);
    if (!job) {
      job = {cacheKey, query, controller: new AbortController(), resolvers: []};
      jobsByCacheKey.set(cacheKey, job);
      waitingJobs.push(job);
    }
    return job;
  }

  return {
    enqueueQuery: (query, position) => {
      if (!isEnabled()) {
        return Promise.resolve(false);
      }
      const job = findOrAddJob(query);
      if (position === 'front' && !runningJobs.has(job)) {
        waitingJobs = [job, ...waitingJobs.filter(other => other !== job)];
      }
      startJobs();
      return new Promise(resolve => job.resolvers.push(resolve));
    },
    skipBackoff: () => {
      backoff.resetDelay();
      startJobs();
    },
    cancelWaitingJobs: () =>
      waitingJobs.splice(0).forEach(job => finishJob(job, false)),
    abortRunningJobs: () => {
      for (const job of [...runningJobs]) {
        finishJob(job, false);
        job.controller.abort();
      }
    },
    cancelTimers: backoff.cancelTimers,
  };
}
