import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {colors, radii, spacing, typography} from '../../themes/theme';
import {Icon, type IconName} from '../base/Icon';
import {Field} from './Field';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  errorMessage?: string | null;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  errorMessage,
  accessory,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} errorMessage={errorMessage}>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
        ]}>
        {icon && <Icon name={icon} size={18} color="tertiary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.text.tertiary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.line.divider,
    backgroundColor: colors.surface.subtle,
  },
  focused: {borderColor: colors.accent.primary},
  invalid: {borderColor: colors.text.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text.primary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
