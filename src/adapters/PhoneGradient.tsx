import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../types/views';

const ENDPOINTS = {
  vertical: {start: {x: 0.5, y: 0}, end: {x: 0.5, y: 1}},
  diagonal: {start: {x: 0, y: 1}, end: {x: 1, y: 0}},
};

/**
 * LinearGradient is only a background. On iOS, the legacy view interop insets it
 * by its own padding, which offsets its children twice and clips them.
 */
export function PhoneGradient({
  colors,
  direction = 'vertical',
  style,
  children,
}: GradientProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <LinearGradient
        colors={[...colors]}
        {...ENDPOINTS[direction]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
});
