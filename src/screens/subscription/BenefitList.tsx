import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/base/Icon';
import {Text} from '../../components/base/Text';
import {spacing} from '../../themes/theme';
import type {Billing} from '../../types/billing';

function Benefit({icon, label}: {icon: IconName; label: string}): ReactElement {
  return (
    <View style={styles.benefit}>
      <Icon name={icon} color="accent" />
      <Text style={styles.label}>{label}</Text>
    </View>
  );
}

export function BenefitList({
  provider,
}: Pick<Billing, 'provider'>): ReactElement {
  const {t} = useTranslation('subscription');
  // Google Play has no family sharing for subscriptions.
  const hasFamilySharing = provider === 'appStore';
  return (
    <View style={styles.list}>
      <Benefit icon="play-circle" label={t('benefits.playlists')} />
      <Benefit icon="cast" label={t(`${provider}.outputs`)} />
      {hasFamilySharing && (
        <Benefit icon="account-group" label={t('benefits.family')} />
      )}
      <Benefit icon="shield-check" label={t('benefits.privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {alignSelf: 'center', maxWidth: '100%', gap: spacing.md},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flexShrink: 1},
});
