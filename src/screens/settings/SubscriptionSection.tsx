import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkRow} from '../../components/controls/LinkRow';
import {ListRow} from '../../components/controls/ListRow';
import {ListCard} from '../../components/layout/Card';
import {Section} from '../../components/layout/Section';
import {useDependencies} from '../../hooks/appContexts';
import {useEntitlement} from '../../hooks/billing/useEntitlement';
import {useRestorePurchases} from '../../hooks/billing/useRestorePurchases';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {STORE_LINKS} from '../../services/billing/storeLinks';
import type {Subscription} from '../../types/billing';

function ActiveStatusRow({
  expiresAt,
  familyShared,
}: Subscription): ReactElement {
  const {t} = useTranslation('subscription');
  const {billing, clock} = useDependencies();
  const ownDescription =
    expiresAt !== null && expiresAt > clock.now()
      ? t('status.paidUntil', {date: format(expiresAt, 'PP')})
      : t('status.yearlyPlan');
  return (
    <LinkRow
      icon="star-four-points"
      iconColor="violet"
      label={t('status.active')}
      description={familyShared ? t('status.familyShared') : ownDescription}
      accessibilityHint={t('status.manageHint')}
      url={STORE_LINKS[billing.provider].subscriptionsUrl}
    />
  );
}

export function SubscriptionSection(): ReactElement {
  const {t} = useTranslation('subscription');
  const navigation = useRootNavigation();
  const {status, remainingTrialDayCount, expiresAt, familyShared} =
    useEntitlement();
  const {startRestore, isRestoring} = useRestorePurchases();

  function openPaywall(): void {
    navigation.navigate('Paywall', {});
  }

  return (
    <Section title={t('title')}>
      <ListCard>
        {status === 'active' ? (
          <ActiveStatusRow expiresAt={expiresAt} familyShared={familyShared} />
        ) : (
          <ListRow
            icon="star-four-points"
            iconColor="violet"
            label={t(`status.${status}`)}
            description={
              status === 'trial'
                ? t('status.daysLeft', {count: remainingTrialDayCount})
                : t('status.expiredHint')
            }
            onPress={openPaywall}
          />
        )}
        {status !== 'active' && (
          <ListRow
            icon="crown"
            iconColor="accent"
            label={t('subscribe')}
            labelColor="accent"
            onPress={openPaywall}
          />
        )}
        <ListRow
          icon="history"
          iconColor="violet"
          label={t('restore')}
          description={isRestoring ? t('restoring') : undefined}
          accessory={null}
          disabled={isRestoring}
          onPress={startRestore}
        />
      </ListCard>
    </Section>
  );
}
