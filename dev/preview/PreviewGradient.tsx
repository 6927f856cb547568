import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import type {GradientProps} from '../../src/types/views';

export function PreviewGradient({
  colors,
  direction,
  style,
  children,
}: GradientProps): ReactElement {
  const side = direction === 'diagonal' ? 'top right' : 'bottom';
  // react-native-web passes CSS properties through.
  const background = {
    backgroundImage: `linear-gradient(to ${side}, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, background]}>{children}</View>;
}
