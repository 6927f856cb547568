import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {Notice} from '../../components/feedback/Notice';
import {ListCard} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {useExportBackup} from '../../hooks/privacy/useExportBackup';
import {MAX_BACKUP_MEGABYTES} from '../../services/backup/backupFormat';

export function ExportSection(): ReactElement {
  const {t} = useTranslation('privacy');
  const [includesPlaylistUrls, setIncludesPlaylistUrls] = useState(false);
  const {startExport, isExporting, failure} = useExportBackup();
  return (
    <Section title={t('export.title')} footnote={t('export.footnote')}>
      <ListCard>
        <SwitchRow
          icon="link-variant"
          iconColor="blue"
          label={t('export.includeUrls')}
          description={t('export.includeUrlsHint')}
          isOn={includesPlaylistUrls}
          onChange={setIncludesPlaylistUrls}
        />
      </ListCard>
      {includesPlaylistUrls && (
        <Notice
          status="warning"
          title={t('export.passwordTitle')}
          message={t('export.passwordHint')}
        />
      )}
      {failure && (
        <Notice
          status="error"
          title={t('export.failed')}
          message={
            failure === 'tooLarge'
              ? t('export.tooLargeHint', {megabytes: MAX_BACKUP_MEGABYTES})
              : t('export.failedHint')
          }
        />
      )}
      <Button
        icon="export-variant"
        label={t('export.button')}
        isBusy={isExporting}
        onPress={() => startExport(includesPlaylistUrls)}
      />
    </Section>
  );
}
