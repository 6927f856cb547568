import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {Notice} from '../../components/feedback/Notice';
import {Section} from '../../components/layout/Section';
import {ImportProgressCard} from '../../components/playlists/ImportProgressCard';
import {useRestoreBackup} from '../../hooks/privacy/useRestoreBackup';
import {MAX_BACKUP_MEGABYTES} from '../../services/backup/backupFormat';
import {RestoreReportCard} from './RestoreReportCard';

export function RestoreSection(): ReactElement {
  const {t} = useTranslation('privacy');
  const {startRestore, isRestoring, importTask, report, failure} =
    useRestoreBackup();
  // Results precede the button, so they appear in view on a short screen.
  return (
    <Section title={t('restore.title')} footnote={t('restore.footnote')}>
      {importTask && <ImportProgressCard task={importTask} />}
      {report && <RestoreReportCard report={report} />}
      {failure && (
        <Notice
          status="error"
          title={t(`restore.failures.${failure}.title`, {
            megabytes: MAX_BACKUP_MEGABYTES,
          })}
          message={t(`restore.failures.${failure}.hint`)}
        />
      )}
      <Button
        variant="secondary"
        icon="backup-restore"
        label={t('restore.button')}
        isBusy={isRestoring}
        onPress={startRestore}
      />
    </Section>
  );
}
