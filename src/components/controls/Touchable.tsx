import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {sizes} from '../../themes/theme';

export interface TouchableProps
  extends Omit<PressableProps, 'style' | 'children'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a label, a role, a minimum size, press feedback. */
export function Touchable({style, ...props}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.5},
});
