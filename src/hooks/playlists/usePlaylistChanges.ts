import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  deletePlaylist,
  renamePlaylist,
} from '../../services/playlist/managePlaylists';
import {useShowToast} from '../appContexts';
import {invalidateLibrary} from '../libraryQueries';
import {useExclusiveMutation} from '../useExclusiveMutation';
import {usePlaylistContext} from './usePlaylistContext';

interface PlaylistChanges {
  startRename: (name: string, onSuccess: () => void) => void;
  startDelete: (onSuccess: () => void) => void;
  isSaving: boolean;
}

export function usePlaylistChanges(playlistId: string): PlaylistChanges {
  const {t} = useTranslation();
  const context = usePlaylistContext();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  const {mutate, isPending} = useExclusiveMutation({
    mutationFn: (writeChange: () => Promise<void>) => writeChange(),
    onError: () =>
      showToast({status: 'error', message: t('errors.saveFailed')}),
    onSettled: () => void invalidateLibrary(queryClient),
  });

  return {
    startRename: (name, onSuccess) =>
      mutate(() => renamePlaylist(context, playlistId, name), {onSuccess}),
    startDelete: onSuccess =>
      mutate(() => deletePlaylist(context, playlistId), {onSuccess}),
    isSaving: isPending,
  };
}
