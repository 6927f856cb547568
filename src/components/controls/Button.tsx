import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {colors, radii, sizes, spacing} from '../../themes/theme';
import {Icon, type IconName} from '../base/Icon';
import {Text} from '../base/Text';
import {Touchable} from './Touchable';

const TEXT_COLORS = {
  primary: 'primary',
  secondary: 'primary',
  danger: 'error',
  text: 'accent',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactElement {
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}>
      {isBusy ? (
        <ActivityIndicator size={18} color={colors.text[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="label" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.accent.button},
  secondary: {
    backgroundColor: colors.surface.primary,
    borderWidth: 1,
    borderColor: colors.line.divider,
  },
  danger: {
    backgroundColor: colors.surface.error,
    borderWidth: 1,
    borderColor: colors.line.error,
  },
  text: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs},
});
