import type {
  CloudKVExternalChangeEvent,
  CloudKVStorage,
} from 'react-native-cloud-storage';
import {SyncError} from '../../services/sync/SyncError';
import type {SyncStore} from '../../types/sync';
import {
  getSnapshotName,
  hasErrorCode,
  type LoadCloudLibrary,
  parseInstallationId,
} from './cloudLibrary';

const EVENTS_BY_REASON = {
  server_change: 'snapshotsChanged',
  initial_sync: 'snapshotsChanged',
  quota_violation: 'quotaExceeded',
  account_change: 'accountChanged',
} as const;

export function createICloudSyncStore(
  loadLibrary: LoadCloudLibrary,
): SyncStore {
  /** Checks the account first, because signed-out writes succeed locally. */
  async function openStorage(): Promise<CloudKVStorage> {
    const library = await loadLibrary();
    if (!(await library.CloudStorage.isCloudAvailable())) {
      throw new SyncError('signedOut', 'ubiquityIdentityToken is nil');
    }
    return library.CloudKVStorage.getDefaultInstance();
  }

  return {
    provider: 'iCloud',
    requestAccess: async () => {
      await openStorage();
      return 'granted';
    },
    readSnapshots: async () => {
      const storage = await openStorage();
      await storage.sync();
      const snapshots = new Map<string, string>();
      for (const [key, text] of Object.entries(await storage.getAllItems())) {
        const installationId = parseInstallationId(key);
        if (installationId !== null) {
          snapshots.set(installationId, text);
        }
      }
      return snapshots;
    },
    writeSnapshot: async (installationId, text) => {
      const storage = await openStorage();
      try {
        await storage.setItem(getSnapshotName(installationId), text);
      } catch (error) {
        throw hasErrorCode(error, 'ERR_KV_QUOTA_EXCEEDED')
          ? new SyncError('quotaExceeded')
          : error;
      }
    },
    deleteSnapshot: async installationId => {
      const storage = await openStorage();
      await storage.removeItem(getSnapshotName(installationId));
    },
    onChange: listener => {
      function forwardEvent({reason}: CloudKVExternalChangeEvent): void {
        listener(EVENTS_BY_REASON[reason]);
      }
      const subscribedStorage = loadLibrary().then(library => {
        library.CloudKVStorage.subscribeToExternalChanges(forwardEvent);
        return library.CloudKVStorage;
      });
      return () => {
        void subscribedStorage.then(storage =>
          storage.unsubscribeFromExternalChanges(forwardEvent),
        );
      };
    },
  };
}
