import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn, ReduceMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {
  useAnnouncement,
  useIsScreenReaderEnabled,
} from '../../hooks/accessibility';
import {useDependencies, useToastStore} from '../../hooks/appContexts';
import {
  FADE_DURATION_MS,
  radii,
  spacing,
  toastGradients,
} from '../../themes/theme';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {Touchable} from '../controls/Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** A screen reader user needs time to move the focus to the action. */
const SCREEN_READER_DURATION_MS = 20_000;

const STATUS_ICONS = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information',
} as const;

const FADE_IN = FadeIn.duration(FADE_DURATION_MS).reduceMotion(
  ReduceMotion.Never,
);

/** Touches pass through the toast, except on its action. */
export function ToastOverlay(): ReactElement | null {
  const {Gradient, clock} = useDependencies();
  const {toast, hideToast} = useStore(useToastStore());
  const {top} = useSafeAreaInsets();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const longDurationMs = isScreenReaderEnabled
      ? SCREEN_READER_DURATION_MS
      : LONG_DURATION_MS;
    const isLong = toast.status === 'error' || toast.action !== undefined;
    return clock.startTimer(
      hideToast,
      isLong ? longDurationMs : SHORT_DURATION_MS,
    );
  }, [toast, clock, hideToast, isScreenReaderEnabled]);

  if (!toast) {
    return null;
  }
  const {status, message, action} = toast;
  return (
    <Animated.View
      entering={FADE_IN}
      style={[styles.toast, {top: top + spacing.sm}]}>
      <Gradient
        colors={toastGradients[status]}
        direction="diagonal"
        style={[StyleSheet.absoluteFill, styles.background]}
      />
      <View style={styles.content}>
        <Icon name={STATUS_ICONS[status]} />
        <Text variant="smallLabel" role="alert" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}>
          <Text variant="label" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 420,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  background: {borderRadius: radii.lg, pointerEvents: 'none'},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  message: {flex: 1},
  action: {justifyContent: 'center', paddingRight: spacing.lg},
  actionLabel: {textDecorationLine: 'underline'},
});
