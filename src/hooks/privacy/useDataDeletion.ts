import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {eraseLibrary} from '../../services/playlist/managePlaylists';
import {disableSync} from '../../services/sync/syncSettings';
import {clearWatchHistory, eraseUserData} from '../../stores/eraseUserData';
import {useImportStore, useShowToast, useStores} from '../appContexts';
import {invalidateLibrary} from '../libraryQueries';
import {useClearMetadata} from '../metadata/useClearMetadata';
import {usePlaylistContext} from '../playlists/usePlaylistContext';
import {useExclusiveMutation} from '../useExclusiveMutation';
import {useRootNavigation} from '../useRootNavigation';

export type DeletionScope = 'history' | 'allData';

interface DataDeletion {
  startDeletion: () => void;
  isDeleting: boolean;
}

export function useDataDeletion(scope: DeletionScope): DataDeletion {
  const {t} = useTranslation('privacy');
  const context = usePlaylistContext();
  const stores = useStores();
  const importStore = useImportStore();
  const clearMetadata = useClearMetadata();
  const queryClient = useQueryClient();
  const navigation = useRootNavigation();
  const showToast = useShowToast();

  async function eraseAllData(): Promise<void> {
    // A running sync or import would write data again after the erase.
    disableSync(stores.syncSettings);
    importStore.getState().tasks.forEach(task => task.cancel());
    // The library is first: with titles left, an empty cache or the default
    // preferences would send them to the backend.
    await eraseLibrary(context).finally(() => invalidateLibrary(queryClient));
    await Promise.all([eraseUserData(stores), clearMetadata()]);
    if (navigation.isFocused()) {
      navigation.popToTop();
    }
  }

  const {mutate, isPending} = useExclusiveMutation({
    mutationFn: () =>
      scope === 'history'
        ? clearWatchHistory(stores, context.clock.now())
        : eraseAllData(),
    onSuccess: () =>
      showToast({status: 'success', message: t(`deletion.${scope}.done`)}),
    onError: () => showToast({status: 'error', message: t('deletion.failed')}),
  });
  return {startDeletion: () => mutate(), isDeleting: isPending};
}
