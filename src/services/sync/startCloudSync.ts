import type {Clock, Unsubscribe} from '../../types/device';
import type {CloudSyncStores} from '../../types/storeAccess';
import type {SyncFailure, SyncStore} from '../../types/sync';
import {createBackoff} from '../createBackoff';
import {serializeSnapshot} from './snapshot';
import {subscribeToRecords} from './syncedStores';
import {getSyncFailure} from './SyncError';
import {syncRecords} from './syncRecords';
import {isAccountFailure, updateSyncSettings} from './syncSettings';

/** Counted from the first change, so continuous playback cannot postpone it. */
export const SYNC_DELAY_MS = 10_000;

interface CloudSyncOptions {
  syncStore: SyncStore;
  stores: CloudSyncStores;
  clock: Clock;
  getInstallationId: () => Promise<string>;
}

interface CloudSync {
  requestSync: () => void;
  /** Requests a sync only when the records differ from the published ones. */
  flushChanges: () => void;
  stopSync: () => void;
}

/** Syncs at once, then after each change, one attempt at a time. */
export function startCloudSync(options: CloudSyncOptions): CloudSync {
  const {syncStore, stores, clock} = options;
  const {syncSettings} = stores;
  const backoff = createBackoff(clock, requestSync);
  let publishedText: string | null = null;
  let cancelFlushTimer: Unsubscribe | null = null;
  let isSyncRequested = false;
  let isSyncing = false;
  let isStopped = false;

  /** The setting changes before React calls stopSync. */
  function isCanceled(): boolean {
    return isStopped || !syncSettings.getState().value.syncEnabled;
  }

  function handleFailure(lastFailure: SyncFailure): void {
    if (isCanceled()) {
      return;
    }
    const syncEnabled = !isAccountFailure(lastFailure);
    updateSyncSettings(syncSettings, {syncEnabled, lastFailure});
    if (syncEnabled) {
      backoff.recordFailure(null);
    }
  }

  async function runRequestedSyncs(): Promise<void> {
    isSyncing = true;
    while (isSyncRequested && !isCanceled()) {
      isSyncRequested = false;
      try {
        const installationId = await options.getInstallationId();
        publishedText = await syncRecords({
          ...options,
          installationId,
          isCanceled,
        });
        backoff.resetDelay();
        updateSyncSettings(syncSettings, {
          lastSyncAt: clock.now(),
          lastFailure: null,
        });
      } catch (error) {
        handleFailure(getSyncFailure(error));
      }
    }
    isSyncing = false;
  }

  function requestSync(): void {
    isSyncRequested = true;
    if (!isSyncing) {
      void runRequestedSyncs();
    }
  }

  function flushChanges(): void {
    cancelFlushTimer?.();
    cancelFlushTimer = null;
    if (!backoff.isWaiting() && serializeSnapshot(stores) !== publishedText) {
      requestSync();
    }
  }

  const unsubscribeFromRecords = subscribeToRecords(stores, () => {
    cancelFlushTimer ??= clock.startTimer(flushChanges, SYNC_DELAY_MS);
  });
  const unsubscribeFromCloud = syncStore.onChange(event =>
    event === 'snapshotsChanged' ? requestSync() : handleFailure(event),
  );
  requestSync();

  return {
    requestSync,
    flushChanges,
    stopSync: () => {
      isStopped = true;
      unsubscribeFromRecords();
      unsubscribeFromCloud();
      cancelFlushTimer?.();
      backoff.cancelTimers();
    },
  };
}
