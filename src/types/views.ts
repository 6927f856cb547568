import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface GradientProps {
  colors: readonly string[];
  /** Defaults to 'vertical'. 'diagonal' runs from bottom left to top right. */
  direction?: 'vertical' | 'diagonal';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A decorative image that fills its parent. */
export interface CachedImageProps {
  /** Its `user:password@` is sent as Basic credentials, to its origin only. */
  url: string;
  resizeMode: 'cover' | 'contain';
  /** Reads the image cache only and sends no request. */
  isCacheOnly?: boolean;
  onLoad?: () => void;
  onError?: () => void;
}
