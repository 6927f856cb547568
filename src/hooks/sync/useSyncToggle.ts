import {useStore} from 'zustand';
import {disableSync, enableSync} from '../../services/sync/syncSettings';
import type {SyncSettings} from '../../types/sync';
import {useDependencies, useStores} from '../appContexts';
import {useExclusiveMutation} from '../useExclusiveMutation';

interface SyncToggle extends SyncSettings {
  isConnecting: boolean;
  setSyncEnabled: (isEnabled: boolean) => void;
}

export function useSyncToggle(): SyncToggle {
  const {syncStore} = useDependencies();
  const {syncSettings} = useStores();
  const {mutate, isPending} = useExclusiveMutation({
    mutationFn: () => enableSync(syncSettings, syncStore),
  });
  return {
    ...useStore(syncSettings, state => state.value),
    isConnecting: isPending,
    setSyncEnabled: isEnabled =>
      isEnabled ? mutate() : disableSync(syncSettings),
  };
}
