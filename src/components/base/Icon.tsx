import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ReactElement} from 'react';
import {colors, type TextColor} from '../../themes/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: TextColor;
}

export function Icon({
  name,
  size = 22,
  color = 'primary',
}: Props): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors.text[color]}
    />
  );
}
