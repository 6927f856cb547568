import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/base/Text';
import {IconButton} from '../../components/controls/IconButton';
import {ScrollScreen} from '../../components/layout/Screen';
import {useDependencies} from '../../hooks/appContexts';
import {useEntitlement} from '../../hooks/billing/useEntitlement';
import {useIsWindowShort} from '../../hooks/useIsWindowShort';
import {TRIAL_DAY_COUNT} from '../../services/billing/entitlement';
import {spacing} from '../../themes/theme';
import type {RootScreenProps} from '../../types/navigation';
import {BenefitList} from './BenefitList';
import {LegalFooter} from './LegalFooter';
import {PaywallArtwork} from './PaywallArtwork';
import {PurchasePanel} from './PurchasePanel';

export function PaywallScreen({
  navigation,
  route,
}: RootScreenProps<'Paywall'>): ReactElement {
  const {t} = useTranslation(['subscription', 'common']);
  const {provider} = useDependencies().billing;
  const {status, remainingTrialDayCount} = useEntitlement();
  const isFocused = useIsFocused();
  const hasArtwork = !useIsWindowShort();
  const {pendingRequest} = route.params;

  // A purchase, a restore and a late approval all arrive as this status.
  useEffect(() => {
    if (status !== 'active' || !isFocused) {
      return;
    }
    if (pendingRequest) {
      navigation.replace('Player', pendingRequest);
    } else {
      navigation.goBack();
    }
  }, [status, isFocused, navigation, pendingRequest]);

  return (
    <ScrollScreen
      background="highlight"
      header={
        <View style={styles.header}>
          <IconButton
            icon="close"
            label={t('common:actions.close')}
            onPress={() => navigation.goBack()}
          />
        </View>
      }>
      <View style={styles.summary}>
        {hasArtwork && <PaywallArtwork />}
        <View style={styles.titles}>
          <Text
            variant={hasArtwork ? 'largeTitle' : 'title'}
            role="heading"
            isCentered>
            {t('paywall.title')}
          </Text>
          <Text variant="smallBody" color="secondary" isCentered>
            {status === 'trial'
              ? t('paywall.trial', {count: remainingTrialDayCount})
              : t(`paywall.${status}`, {dayCount: TRIAL_DAY_COUNT})}
          </Text>
        </View>
        <BenefitList provider={provider} />
      </View>
      <View style={styles.actions}>
        <PurchasePanel provider={provider} />
        <LegalFooter provider={provider} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  summary: {flexGrow: 1, justifyContent: 'center', gap: spacing.xl},
  titles: {gap: spacing.sm, maxWidth: 320, alignSelf: 'center'},
  actions: {width: '100%', maxWidth: 480, alignSelf: 'center'},
});
