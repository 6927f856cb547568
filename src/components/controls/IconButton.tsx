import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, sizes, type TextColor} from '../../themes/theme';
import {Icon, type IconName} from '../base/Icon';
import {Touchable} from './Touchable';

const BACKGROUND_COLORS = {
  surface: colors.surface.primary,
  overlay: colors.surface.overlay,
  none: 'transparent',
};

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Use 'overlay' above video and artwork. */
  background?: keyof typeof BACKGROUND_COLORS;
  color?: TextColor;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  background = 'surface',
  color,
  size = sizes.touchTarget,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: BACKGROUND_COLORS[background],
        },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
