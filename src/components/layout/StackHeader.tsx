import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {sizes, spacing} from '../../themes/theme';
import {Text} from '../base/Text';
import {BackButton} from '../controls/BackButton';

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
