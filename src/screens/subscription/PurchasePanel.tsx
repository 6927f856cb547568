import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/base/Icon';
import {Text} from '../../components/base/Text';
import {Button} from '../../components/controls/Button';
import {Notice} from '../../components/feedback/Notice';
import {cardStyles} from '../../components/layout/Card';
import {useAnnouncement} from '../../hooks/accessibility';
import {usePurchase} from '../../hooks/billing/usePurchase';
import {useRestorePurchases} from '../../hooks/billing/useRestorePurchases';
import {colors, spacing} from '../../themes/theme';
import type {Billing} from '../../types/billing';

function PlanCard({price}: {price: string | undefined}): ReactElement {
  const {t} = useTranslation('subscription');
  return (
    <View
      accessible
      style={[cardStyles.card, cardStyles.selected, styles.plan]}>
      <Icon name="check-circle" color="accent" />
      <View style={styles.planName}>
        <Text variant="heading">{t('plan.name')}</Text>
        <Text variant="caption" color="secondary">
          {t('plan.billing')}
        </Text>
      </View>
      {price === undefined ? (
        <ActivityIndicator
          color={colors.text.accent}
          aria-label={t('plan.loadingPrice')}
        />
      ) : (
        <View style={styles.price}>
          <Text variant="title">{price}</Text>
          <Text variant="caption" color="secondary">
            {t('plan.period')}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PurchasePanel({
  provider,
}: Pick<Billing, 'provider'>): ReactElement {
  const {t} = useTranslation(['subscription', 'common']);
  const {priceQuery, startPurchase, isPurchasing, outcome} = usePurchase();
  const {startRestore, isRestoring} = useRestorePurchases();
  useAnnouncement(outcome === 'pending' ? t('pending.title') : null);

  return (
    <View style={styles.panel}>
      {outcome === 'pending' && (
        <Notice
          status="info"
          title={t('pending.title')}
          message={t('pending.hint')}
        />
      )}
      {outcome === 'failed' && (
        <Notice
          status="error"
          title={t('failed.title')}
          message={t('failed.hint')}
        />
      )}
      {priceQuery.isError ? (
        <>
          <Notice
            status="error"
            title={t('plan.unavailable')}
            message={t(`${provider}.unreachable`)}
          />
          <Button
            label={t('common:actions.retry')}
            onPress={() => void priceQuery.refetch()}
          />
        </>
      ) : (
        <>
          <PlanCard price={priceQuery.data} />
          <Button
            label={t('subscribe')}
            isBusy={isPurchasing}
            isDisabled={priceQuery.isPending || isRestoring}
            onPress={startPurchase}
          />
        </>
      )}
      <Button
        variant="text"
        label={t('restore')}
        isBusy={isRestoring}
        isDisabled={isPurchasing}
        onPress={startRestore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.md},
  plan: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
  },
  planName: {flexGrow: 1},
  price: {alignItems: 'flex-end', marginLeft: 'auto'},
});
