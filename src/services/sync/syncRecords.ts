import type {Clock} from '../../types/device';
import type {Recent, UserRecord} from '../../types/records';
import type {CloudSyncStores} from '../../types/storeAccess';
import type {SyncStore} from '../../types/sync';
import {awaitWithTimeout} from '../awaitWithTimeout';
import {
  getLatestUpdatedAt,
  parseSnapshot,
  serializeSnapshot,
  type Snapshot,
} from './snapshot';
import {updateSyncSettings} from './syncSettings';

export const SYNC_TIMEOUT_MS = 60_000;

/** Each reinstall leaves a snapshot behind; this many fit in the iCloud quota. */
export const MAX_SNAPSHOT_COUNT = 6;

interface SyncOptions {
  syncStore: SyncStore;
  stores: CloudSyncStores;
  clock: Clock;
  installationId: string;
  /** Once it returns true, nothing more is merged or sent. */
  isCanceled: () => boolean;
}

interface CloudSnapshot extends Snapshot {
  installationId: string;
  text: string;
}

async function sendRequest<Result>(
  {clock, isCanceled}: SyncOptions,
  startRequest: () => Promise<Result>,
): Promise<Result> {
  function throwIfCanceled(): void {
    if (isCanceled()) {
      throw new Error('Sync was canceled');
    }
  }

  throwIfCanceled();
  const result = await awaitWithTimeout(clock, startRequest(), SYNC_TIMEOUT_MS);
  throwIfCanceled();
  return result;
}

async function readSnapshots(options: SyncOptions): Promise<CloudSnapshot[]> {
  const texts = await sendRequest(options, options.syncStore.readSnapshots);
  return [...texts].flatMap(([installationId, text]) => {
    const snapshot = parseSnapshot(text);
    return snapshot ? [{...snapshot, installationId, text}] : [];
  });
}

/**
 * Recents beyond the newest 50 are dropped without tombstones, so a stale
 * snapshot can hold some that clearing the history did not cover.
 */
function removeIfCleared(
  record: UserRecord<Recent>,
  historyClearedAt: number,
): UserRecord<Recent> {
  return record.updatedAt < historyClearedAt
    ? {...record, value: null}
    : record;
}

async function mergeSnapshots(
  stores: CloudSyncStores,
  snapshots: Snapshot[],
): Promise<void> {
  const {historyClearedAt} = stores.syncSettings.getState().value;
  const favorites = snapshots.flatMap(snapshot => snapshot.favorites);
  const progress = snapshots.flatMap(snapshot => snapshot.progress);
  const recents = snapshots
    .flatMap(snapshot => snapshot.recents)
    .map(record => removeIfCleared(record, historyClearedAt));
  await Promise.all([
    stores.favorites.getState().importRecords(favorites),
    stores.progress.getState().importRecords(progress),
    stores.recents.getState().importRecords(recents),
  ]);
}

/**
 * Selects the stalest snapshots beyond the limit. An up-to-date one is kept, or
 * devices in use would delete and republish each other's snapshots forever.
 */
function selectExcessSnapshots(
  otherSnapshots: CloudSnapshot[],
  ownText: string,
): CloudSnapshot[] {
  return [...otherSnapshots]
    .sort(
      (first, second) => getLatestUpdatedAt(second) - getLatestUpdatedAt(first),
    )
    .slice(MAX_SNAPSHOT_COUNT - 1)
    .filter(({text}) => text !== ownText);
}

/**
 * Merges every snapshot into the stores, then publishes this installation's
 * snapshot and returns its text. After a failure, the stores are the retry queue.
 */
export async function syncRecords(options: SyncOptions): Promise<string> {
  const {syncStore, stores, clock, installationId} = options;
  // A value from a clock that was ahead would remove every new recent.
  if (stores.syncSettings.getState().value.historyClearedAt > clock.now()) {
    updateSyncSettings(stores.syncSettings, {historyClearedAt: 0});
  }
  const snapshots = await readSnapshots(options);
  await mergeSnapshots(stores, snapshots);

  const text = serializeSnapshot(stores);
  const ownSnapshot = snapshots.find(
    snapshot => snapshot.installationId === installationId,
  );
  const otherSnapshots = snapshots.filter(snapshot => snapshot !== ownSnapshot);
  for (const excess of selectExcessSnapshots(otherSnapshots, text)) {
    await sendRequest(options, () =>
      syncStore.deleteSnapshot(excess.installationId),
    );
  }
  if (text !== ownSnapshot?.text) {
    await sendRequest(options, () =>
      syncStore.writeSnapshot(installationId, text),
    );
  }
  return text;
}
