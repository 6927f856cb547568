import {useQueryClient} from '@tanstack/react-query';
import {useId} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {addPlaylistFromSource} from '../../services/playlist/addPlaylistFromSource';
import type {PlaylistError} from '../../services/playlist/PlaylistError';
import type {ImportTask} from '../../stores/importStore';
import type {
  Playlist,
  PlaylistFailure,
  PlaylistSource,
} from '../../types/playlist';
import {useImportStore, useShowToast} from '../appContexts';
import {invalidateLibrary} from '../libraryQueries';
import {useExclusiveMutation} from '../useExclusiveMutation';
import {usePlaylistContext} from './usePlaylistContext';

interface NewPlaylist {
  name: string;
  source: PlaylistSource;
}

interface AddPlaylistState {
  addPlaylist: (playlist: NewPlaylist) => void;
  task: ImportTask | undefined;
  failure: PlaylistFailure | undefined;
}

export function useAddPlaylist(
  onAdded: (playlist: Playlist) => void,
): AddPlaylistState {
  const {t} = useTranslation('playlists');
  const context = usePlaylistContext();
  const queryClient = useQueryClient();
  const importStore = useImportStore();
  const showToast = useShowToast();
  const taskId = useId();

  const {mutate, error} = useExclusiveMutation<
    Playlist,
    PlaylistError,
    NewPlaylist
  >({
    mutationFn: playlist =>
      importStore
        .getState()
        .runTask(taskId, controls =>
          addPlaylistFromSource(context, {...playlist, ...controls}),
        ),
    onSuccess: ({name, entryCount}) => {
      const entries = t('entryCount', {count: entryCount});
      showToast({status: 'success', message: t('added', {name, entries})});
      void invalidateLibrary(queryClient);
    },
  });

  return {
    addPlaylist: playlist => mutate(playlist, {onSuccess: onAdded}),
    task: useStore(importStore, state => state.tasks.get(taskId)),
    failure: error?.failure,
  };
}
