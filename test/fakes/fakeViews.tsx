import {View} from 'react-native';
import type {CachedImageProps, GradientProps} from '../../src/types/views';

export function FakeGradient({style, children}: GradientProps) {
  return <View style={style}>{children}</View>;
}

/** Never loads by itself; a test fires `load` or `error` on it. */
export function FakeCachedImage(props: CachedImageProps) {
  return <View testID="cached-image" {...props} />;
}
