import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';
import {getInstallationId} from '../../database/installation';
import {startCloudSync} from '../../services/sync/startCloudSync';
import {useDatabase, useDependencies, useStores} from '../appContexts';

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
    const appStateSubscription = AppState.addEventListener('change', state =>
      // Timers stop in the background, so waiting changes are sent first.
      state === 'active' ? requestSync() : flushChanges(),
    );
    const unsubscribe = connectivity.onChange(isConnected => {
      if (isConnected) {
        requestSync();
      }
    });
    return () => {
      appStateSubscription.remove();
      unsubscribe();
      stopSync();
    };
  }, [isEnabled, syncStore, stores, clock, connectivity, database, generateId]);
}
