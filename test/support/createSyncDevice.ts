import {randomUUID} from 'node:crypto';
import {InMemorySyncStore} from '../../dev/sync/InMemorySyncStore';
import {createTestStores} from './createTestStores';

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** Devices that share `snapshots` are signed in to one cloud account. */
export async function createSyncDevice(snapshots = new Map<string, string>()) {
  return {
    ...(await createTestStores()),
    syncStore: new InMemorySyncStore(snapshots),
    installationId: randomUUID(),
    isCanceled: () => false,
  };
}

export function addFavorite(
  {stores, clock}: Pick<SyncDevice, 'stores' | 'clock'>,
  contentKey: string,
) {
  stores.favorites.getState().setValue(contentKey, {addedAt: clock.now()});
}
