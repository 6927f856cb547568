import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {sizes, spacing} from '../../themes/theme';
import {Text} from '../base/Text';
import {useIsTextLarge} from '../base/useIsTextLarge';
import {IconButton} from '../controls/IconButton';

export function BackButton({
  background,
}: {
  background?: 'surface' | 'overlay';
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('actions.back')}
      background={background}
      onPress={() => navigation.goBack()}
    />
  );
}

interface Props {
  title: string;
  /** Short text after the title, such as a count. */
  detail?: string;
  action?: ReactNode;
}

export function StackHeader({title, detail, action}: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={[styles.titles, isTextLarge && styles.stacked]}>
        <Text
          variant="heading"
          role="heading"
          isCentered
          numberOfLines={2}
          style={styles.title}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="smallBody" color="tertiary">
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  stacked: {flexDirection: 'column', gap: 0},
  title: {flexShrink: 1, minWidth: 0},
  action: {minWidth: sizes.touchTarget},
});
