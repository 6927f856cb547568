import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../themes/theme';
import {ClampedText} from '../base/ClampedText';
import {Icon, type IconName} from '../base/Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Partial<TouchableProps> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  style,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={18} />}
      <ClampedText variant="smallLabel" numberOfLines={2} style={styles.label}>
        {label}
      </ClampedText>
      {trailingIcon && <Icon name={trailingIcon} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line.divider,
    backgroundColor: colors.surface.subtle,
  },
  selected: {
    borderColor: colors.accent.button,
    backgroundColor: colors.accent.button,
  },
  label: {flexShrink: 1},
});
