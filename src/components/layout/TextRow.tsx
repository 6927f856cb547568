import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../base/Text';

interface Props {
  label: string;
  description: string;
}

/** A row of a ListCard that is not a control. */
export function TextRow({label, description}: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="smallLabel">{label}</Text>
      <Text variant="caption" color="tertiary">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 14, paddingVertical: 10},
});
