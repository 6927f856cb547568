import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../../../components/base/Text';
import {BackButton} from '../../../components/controls/BackButton';
import {colors, spacing} from '../../../themes/theme';

interface Props {
  title: string;
  /** Hides the content that scrolls under the status bar. */
  isOpaque: boolean;
}

export function DetailTopBar({title, isOpaque}: Props): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        isOpaque && styles.opaque,
        {paddingTop: top + spacing.sm},
      ]}>
      <BackButton background={isOpaque ? 'surface' : 'overlay'} />
      {isOpaque && (
        <Text
          aria-hidden
          variant="heading"
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  opaque: {backgroundColor: colors.background.primary, pointerEvents: 'auto'},
  title: {flex: 1},
});
