import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {joinLabels} from '../../i18n/formatText';
import {spacing, type TextColor, type TileColor} from '../../themes/theme';
import {Icon, type IconName} from '../base/Icon';
import {IconTile} from '../base/IconTile';
import {Text} from '../base/Text';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Partial<TouchableProps> {
  label: string;
  description?: string;
  icon?: IconName;
  iconColor?: TileColor;
  labelColor?: TextColor;
  value?: string;
  /** Defaults to a chevron; pass null for a row that opens no screen. */
  accessory?: ReactNode;
}

export function ListRow({
  label,
  description,
  icon,
  iconColor = 'gray',
  labelColor,
  value,
  accessory = <Icon name="chevron-right" color="tertiary" />,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      aria-label={joinLabels(label, description, value)}
      style={[styles.row, style]}
      {...touchableProps}>
      {icon && !isTextLarge && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <Text variant="rowLabel" color={labelColor}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="tertiary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="smallBody" color="tertiary">
          {value}
        </Text>
      )}
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});
