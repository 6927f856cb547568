import NativeSlider, {type SliderProps} from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, sizes} from '../../themes/theme';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface Props extends Omit<SliderProps, 'ref'> {
  label: string;
  valueText: string;
  /** Called for a screen reader's increment and decrement gestures. */
  onAdjust: (direction: 1 | -1) => void;
}

/** Screen readers use the wrapper, because the native slider drops its label on iOS. */
export function Slider({
  label,
  valueText,
  onAdjust,
  style,
  ...sliderProps
}: Props): ReactElement {
  return (
    <View
      accessible
      // React Native maps role="slider" to no trait on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        onAdjust(actionName === 'increment' ? 1 : -1)
      }
      style={style}>
      <NativeSlider
        importantForAccessibility="no-hide-descendants"
        tapToSeek
        minimumTrackTintColor={colors.accent.primary}
        maximumTrackTintColor={colors.line.border}
        thumbTintColor={colors.text.primary}
        style={styles.slider}
        {...sliderProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: sizes.touchTarget},
});
