import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {Notice} from '../../components/feedback/Notice';
import {ListCard} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {useDependencies} from '../../hooks/appContexts';
import {useSyncToggle} from '../../hooks/sync/useSyncToggle';
import {useFormatters} from '../../hooks/useFormatters';

export function CloudSyncSection(): ReactElement {
  const {t} = useTranslation('sync');
  const {provider} = useDependencies().syncStore;
  const {formatTimestamp} = useFormatters();
  const {syncEnabled, lastSyncAt, lastFailure, isConnecting, setSyncEnabled} =
    useSyncToggle();

  function describeStatus(): string {
    if (!syncEnabled) {
      return isConnecting ? t('status.connecting') : t('status.off');
    }
    return lastSyncAt === null
      ? t('status.notSynced')
      : t('status.lastSynced', {time: formatTimestamp(lastSyncAt)});
  }

  return (
    <Section title={t('title')} footnote={t(`${provider}.footnote`)}>
      <ListCard>
        <SwitchRow
          icon="cloud"
          iconColor="orange"
          label={t('label')}
          description={describeStatus()}
          disabled={isConnecting}
          isOn={syncEnabled}
          onChange={setSyncEnabled}
        />
      </ListCard>
      {lastFailure && (
        <Notice
          status={syncEnabled ? 'warning' : 'error'}
          title={t(`failures.${lastFailure}.title`)}
          message={
            lastFailure === 'signedOut'
              ? t(`${provider}.signInHint`)
              : t(`failures.${lastFailure}.hint`)
          }
        />
      )}
    </Section>
  );
}
