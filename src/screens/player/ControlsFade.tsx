import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {FADE_DURATION_MS} from '../../themes/theme';

const FADE_TIMING = {
  duration: FADE_DURATION_MS,
  reduceMotion: ReduceMotion.Never,
};

interface Props {
  isVisible: boolean;
  onInteraction: () => void;
  children: ReactNode;
}

/** Hidden children stay mounted, so that the receiver buttons keep detecting. */
export function ControlsFade({
  isVisible,
  onInteraction,
  children,
}: Props): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, FADE_TIMING),
  }));
  return (
    <View
      aria-hidden={!isVisible}
      onStartShouldSetResponderCapture={() => {
        onInteraction();
        return false;
      }}
      style={!isVisible && styles.hidden}>
      <Animated.View style={fadeStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {pointerEvents: 'none'},
});
