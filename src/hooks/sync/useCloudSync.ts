import {useEffect} from 'react';
import {useStore} from 'zustand';
import {getInstallationId} from '../../database/installation';
import {combineSubscriptions} from '../../services/combineSubscriptions';
import {startCloudSync} from '../../services/sync/startCloudSync';
import {useDatabase, useDependencies, useStores} from '../appContexts';
import {subscribeToAppState} from '../subscribeToAppState';

/** Runs sync while it is on. While it is off, nothing calls the SyncStore. */
export function useCloudSync(): void {
  const {syncStore, clock, connectivity, generateId} = useDependencies();
  const database = useDatabase();
  const stores = useStores();
  const isEnabled = useStore(
    stores.syncSettings,
    state => state.value.syncEnabled,
  );

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const {requestSync, flushChanges, stopSync} = startCloudSync({
      syncStore,
      stores,
      clock,
      getInstallationId: () => getInstallationId(database, generateId),
    });
    return combineSubscriptions([
      subscribeToAppState(state =>
        // Timers stop in the background, so pending changes are sent first.
        state === 'active' ? requestSync() : flushChanges(),
      ),
      connectivity.onChange(isConnected => {
        if (isConnected) {
          requestSync();
        }
      }),
      stopSync,
    ]);
  }, [isEnabled, syncStore, stores, clock, connectivity, database, generateId]);
}
