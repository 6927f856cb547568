import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/base/Icon';
import {Text} from '../../components/base/Text';
import {ChannelLogo} from '../../components/media/ChannelLogo';
import {colors, radii, sizes, spacing} from '../../themes/theme';

export function LiveIndicator({
  logoUrl,
}: {
  logoUrl: string | null;
}): ReactElement {
  const {t} = useTranslation('player');
  return (
    <View style={styles.row}>
      <ChannelLogo url={logoUrl} size={sizes.touchTarget} isCacheOnly />
      <View style={styles.badge}>
        <Icon name="circle" size={8} />
        <Text variant="badge">{t('controls.live')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.accent.danger,
  },
});
