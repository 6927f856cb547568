import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Chip} from '../../../components/controls/Chip';

/** A chip that grows to fill its row. */
export function ActionChip(props: ComponentProps<typeof Chip>): ReactElement {
  return <Chip {...props} style={styles.chip} />;
}

const styles = StyleSheet.create({
  chip: {flexGrow: 1, paddingHorizontal: 10},
});
