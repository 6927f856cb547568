import type {ComponentProps, ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Text} from './Text';

interface Props extends ComponentProps<typeof Text> {
  /** The limit at fontScale 1. */
  numberOfLines: number;
}

/** The line limit grows with fontScale, so large text is not truncated sooner. */
export function ClampedText({numberOfLines, ...props}: Props): ReactElement {
  const {fontScale} = useWindowDimensions();
  return (
    <Text {...props} numberOfLines={Math.ceil(numberOfLines * fontScale)} />
  );
}
