import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {PlaylistError} from '../../services/playlist/PlaylistError';
import {refreshPlaylist} from '../../services/playlist/refreshPlaylist';
import {copyUserState, listUserContentKeys} from '../../stores/appStores';
import type {ImportTask} from '../../stores/importStore';
import type {
  Playlist,
  PlaylistFailure,
  PlaylistSource,
} from '../../types/playlist';
import {useImportStore, useShowToast, useStores} from '../appContexts';
import {invalidateLibrary} from '../libraryQueries';
import {useExclusiveMutation} from '../useExclusiveMutation';
import {usePlaylistContext} from './usePlaylistContext';

interface RefreshState {
  /** newSource replaces the playlist's source once it has parsed. */
  startRefresh: (newSource?: PlaylistSource, onSuccess?: () => void) => void;
  task: ImportTask | undefined;
  failure: PlaylistFailure | undefined;
}

export function useRefreshPlaylist({id, name}: Playlist): RefreshState {
  const {t} = useTranslation('playlists');
  const context = usePlaylistContext();
  const queryClient = useQueryClient();
  const stores = useStores();
  const importStore = useImportStore();
  const showToast = useShowToast();
  const {runTask, confirmShrink} = importStore.getState();

  const {mutate, error} = useExclusiveMutation<
    Playlist,
    PlaylistError,
    PlaylistSource | undefined
  >({
    mutationFn: source =>
      runTask(id, controls =>
        refreshPlaylist(context, {
          ...controls,
          playlistId: id,
          source,
          confirmShrink: (oldCount, newCount) =>
            confirmShrink({name, oldCount, newCount}),
          listUserContentKeys: () => listUserContentKeys(stores),
          copyUserState: changes => copyUserState(stores, changes),
        }),
      ),
    onSuccess: playlist => {
      const entries = t('entryCount', {count: playlist.entryCount});
      showToast({
        status: 'success',
        message: t('refreshed', {name: playlist.name, entries}),
      });
    },
    onError: ({failure}) => {
      if (failure.code !== 'canceled') {
        showToast({status: 'error', message: t('refreshFailed', {name})});
      }
    },
    onSettled: () => void invalidateLibrary(queryClient),
  });

  return {
    startRefresh: (newSource, onSuccess) => mutate(newSource, {onSuccess}),
    task: useStore(importStore, state => state.tasks.get(id)),
    failure: error?.failure,
  };
}
