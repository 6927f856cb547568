import type {ReactElement} from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../types/views';

const ENDPOINTS = {
  vertical: {start: {x: 0.5, y: 0}, end: {x: 0.5, y: 1}},
  diagonal: {start: {x: 0, y: 1}, end: {x: 1, y: 0}},
};

export function PhoneGradient({
  colors,
  direction = 'vertical',
  style,
  children,
}: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={[...colors]}
      {...ENDPOINTS[direction]}
      style={style}>
      {children}
    </LinearGradient>
  );
}
