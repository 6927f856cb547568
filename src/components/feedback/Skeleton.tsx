import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useIsMotionReduced} from '../../hooks/accessibility';
import {colors, radii, spacing} from '../../themes/theme';

const PULSE_DURATION_MS = 700;
const ROW_COUNT = 6;

/** A loading block. It pulses unless motion is reduced. */
export function Skeleton({style}: {style: StyleProp<ViewStyle>}): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      isMotionReduced
        ? 1
        : withRepeat(withTiming(0.4, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [isMotionReduced, opacity]);

  return <Animated.View style={[styles.block, style, animatedStyle]} />;
}

export function SkeletonRows(): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.rows}>
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <Skeleton key={index} style={styles.row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {borderRadius: radii.sm, backgroundColor: colors.surface.subtle},
  rows: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
  },
  row: {height: 68, borderRadius: radii.lg},
});
