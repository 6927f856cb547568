import {useIsMutating, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  type BackupFailure,
  getBackupFailure,
} from '../../services/backup/BackupError';
import {pickBackup} from '../../services/backup/pickBackup';
import {
  restoreBackup,
  type RestoreReport,
} from '../../services/backup/restoreBackup';
import type {ImportTask} from '../../stores/importStore';
import {useImportStore, useShowToast, useStores} from '../appContexts';
import {invalidateLibrary} from '../libraryQueries';
import {usePlaylistContext} from '../playlists/usePlaylistContext';
import {useExclusiveMutation} from '../useExclusiveMutation';

/** Constant, because a restore outlives the screen that starts it. */
const RESTORE_TASK_ID = 'restoreBackup';

interface RestoreState {
  startRestore: () => void;
  isRestoring: boolean;
  importTask: ImportTask | undefined;
  report: RestoreReport | null;
  failure: BackupFailure | null;
}

export function useRestoreBackup(): RestoreState {
  const {t} = useTranslation('privacy');
  const context = usePlaylistContext();
  const stores = useStores();
  const importStore = useImportStore();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  async function pickAndRestoreBackup(): Promise<RestoreReport | null> {
    const backup = await pickBackup(context);
    if (!backup) {
      return null;
    }
    const report = await restoreBackup(
      context,
      stores,
      backup,
      importPlaylist =>
        importStore
          .getState()
          .runTask(RESTORE_TASK_ID, importPlaylist)
          .finally(() => invalidateLibrary(queryClient)),
    );
    const isComplete = report.playlists.every(
      ({outcome}) => outcome === 'added' || outcome === 'alreadyPresent',
    );
    showToast(
      isComplete
        ? {status: 'success', message: t('restore.done')}
        : {status: 'error', message: t('restore.incomplete')},
    );
    return report;
  }

  const {mutate, data, error} = useExclusiveMutation({
    mutationKey: [RESTORE_TASK_ID],
    mutationFn: pickAndRestoreBackup,
  });
  return {
    startRestore: () => mutate(),
    isRestoring: useIsMutating({mutationKey: [RESTORE_TASK_ID]}) > 0,
    importTask: useStore(importStore, state =>
      state.tasks.get(RESTORE_TASK_ID),
    ),
    report: data ?? null,
    failure: error && getBackupFailure(error),
  };
}
