import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type TextColor} from '../../themes/theme';
import {Icon, type IconName} from '../base/Icon';
import {Text} from '../base/Text';

interface Props {
  icon: IconName;
  iconColor?: TextColor;
  title: string;
  detail?: string;
  role?: 'alert';
}

/** An icon beside a title and its explanation. */
export function InfoRow({
  icon,
  iconColor = 'accent',
  title,
  detail,
  role,
}: Props): ReactElement {
  return (
    <View accessible role={role} style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {detail !== undefined && (
          <Text variant="smallBody" color="secondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, padding: 14},
  texts: {flex: 1, gap: 2},
});
