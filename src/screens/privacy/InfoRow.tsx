import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/base/Icon';
import {Text} from '../../components/base/Text';
import {spacing, type TextColor} from '../../themes/theme';

interface Props {
  icon: IconName;
  iconColor?: TextColor;
  title: string;
  detail: string;
}

/** A ListCard row that is not a control. */
export function InfoRow({
  icon,
  iconColor = 'accent',
  title,
  detail,
}: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="smallBody" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, padding: 14},
  texts: {flex: 1, gap: 2},
});
