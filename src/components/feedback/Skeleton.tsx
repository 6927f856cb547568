import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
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

/** Screen readers announce the skeletons inside as one "Loading" element. */
export function SkeletonGroup(props: ViewProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} {...props} />
  );
}

export function SkeletonRows({style}: Pick<ViewProps, 'style'>): ReactElement {
  return (
    <SkeletonGroup style={[styles.rows, style]}>
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <Skeleton key={index} style={styles.row} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: {borderRadius: radii.sm, backgroundColor: colors.surface.raised},
  rows: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
  },
  row: {height: 68, borderRadius: radii.lg},
});
