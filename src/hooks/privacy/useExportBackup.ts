import {useTranslation} from 'react-i18next';
import {
  type BackupFailure,
  getBackupFailure,
} from '../../services/backup/BackupError';
import {exportBackup} from '../../services/backup/exportBackup';
import {useShowToast, useStores} from '../appContexts';
import {usePlaylistContext} from '../playlists/usePlaylistContext';
import {useExclusiveMutation} from '../useExclusiveMutation';

interface ExportState {
  startExport: (includesPlaylistUrls: boolean) => void;
  isExporting: boolean;
  failure: BackupFailure | null;
}

export function useExportBackup(): ExportState {
  const {t} = useTranslation('privacy');
  const context = usePlaylistContext();
  const stores = useStores();
  const showToast = useShowToast();

  const {mutate, isPending, error} = useExclusiveMutation({
    mutationFn: (includesPlaylistUrls: boolean) =>
      exportBackup(context, stores, {includesPlaylistUrls}),
    onSuccess: outcome => {
      if (outcome === 'saved') {
        showToast({status: 'success', message: t('export.done')});
      }
    },
  });
  return {
    startExport: mutate,
    isExporting: isPending,
    failure: error && getBackupFailure(error),
  };
}
