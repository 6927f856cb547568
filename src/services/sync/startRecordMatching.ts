import type {Database} from '../../database/openDatabase';
import {createTaskQueue} from '../../storage/createTaskQueue';
import type {Unsubscribe} from '../../types/device';
import type {Playlist} from '../../types/playlist';
import type {
  CloudSyncStores,
  RecordAccess,
  SyncedStores,
} from '../../types/storeAccess';
import {findContentKeys} from './findContentKeys';
import {
  listRecords,
  subscribeToRecords,
  SYNCED_STORE_NAMES,
} from './syncedStores';
import {updateSyncSettings} from './syncSettings';

interface MatchingOptions {
  database: Database;
  stores: CloudSyncStores;
  libraryVersion: string;
  onError: () => void;
}

/** Changes when a playlist is added, refreshed or deleted. */
export function getLibraryVersion(playlists: Playlist[]): string {
  return playlists
    .map(
      ({id, refreshedAt, entryCount}) => `${id}:${refreshedAt}:${entryCount}`,
    )
    .join();
}

function listUnmatchedKeys(stores: SyncedStores): string[] {
  return SYNCED_STORE_NAMES.flatMap(name =>
    listRecords(stores, name)
      .filter(record => record.contentKey === null && record.value !== null)
      .map(record => record.hashedKey),
  );
}

function assignContentKeys<Value>(
  store: RecordAccess<Value>,
  contentKeys: Map<string, string>,
): Promise<void> {
  const {records, importRecords} = store.getState();
  return importRecords(
    [...contentKeys].flatMap(([hashedKey, contentKey]) => {
      const record = records.get(hashedKey);
      return record ? [{...record, contentKey}] : [];
    }),
  );
}

/**
 * Gives each synced record the contentKey of its local content, which makes it
 * visible. A key that the library lacks is searched once per libraryVersion.
 */
export function startRecordMatching({
  database,
  stores,
  libraryVersion,
  onError,
}: MatchingOptions): Unsubscribe {
  const enqueueTask = createTaskQueue();
  let isStopped = false;

  async function matchRecords(): Promise<void> {
    const {lastSearch} = stores.syncSettings.getState().value;
    const knownMissingKeys = new Set(
      lastSearch?.libraryVersion === libraryVersion
        ? lastSearch.missingKeys
        : [],
    );
    const unmatchedKeys = listUnmatchedKeys(stores);
    const newKeys = unmatchedKeys.filter(key => !knownMissingKeys.has(key));
    if (newKeys.length === 0) {
      return;
    }
    const contentKeys = await findContentKeys(database, newKeys);
    if (isStopped) {
      return;
    }
    const missingKeys = unmatchedKeys.filter(key => !contentKeys.has(key));
    updateSyncSettings(stores.syncSettings, {
      lastSearch: {libraryVersion, missingKeys},
    });
    await Promise.all([
      assignContentKeys(stores.favorites, contentKeys),
      assignContentKeys(stores.recents, contentKeys),
      assignContentKeys(stores.progress, contentKeys),
    ]);
  }

  function requestMatching(): void {
    enqueueTask(matchRecords).catch(onError);
  }

  const unsubscribe = subscribeToRecords(stores, requestMatching);
  requestMatching();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
