import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../themes/theme';

/** Buttons side by side, stacked when their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  cell: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
