import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {ListRow, type ListRowProps} from './ListRow';

interface Props
  extends Pick<
    ListRowProps,
    'label' | 'description' | 'icon' | 'iconColor' | 'disabled'
  > {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control; the switch only displays its state. */
export function SwitchRow({isOn, onChange, ...rowProps}: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.label}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
      accessory={
        <View aria-hidden>
          <Switch value={isOn} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {pointerEvents: 'box-only'},
});
