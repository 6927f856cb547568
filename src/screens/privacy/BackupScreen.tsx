import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollScreen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {ExportSection} from './ExportSection';
import {RestoreSection} from './RestoreSection';
import {SummaryCard} from './SummaryCard';

export function BackupScreen(): ReactElement {
  const {t} = useTranslation('privacy');
  return (
    <ScrollScreen header={<StackHeader title={t('backup.title')} />}>
      <SummaryCard
        icon="cellphone-arrow-down"
        title={t('backup.summaryTitle')}
        message={t('backup.summaryMessage')}
      />
      <ExportSection />
      <RestoreSection />
    </ScrollScreen>
  );
}
