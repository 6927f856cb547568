import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {colors, type TextColor, typography} from '../../themes/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  isCentered?: boolean;
}

/** Large text grows less than body text, as on both platforms. */
const MAX_SCALED_FONT_SIZE = 44;

export function Text({
  variant = 'body',
  color = 'primary',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  const font = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / font.fontSize)}
      style={[
        font,
        // An explicit alignment keeps right-to-left names beside their icons.
        {color: colors.text[color], textAlign: isCentered ? 'center' : 'left'},
        style,
      ]}
      {...textProps}
    />
  );
}
