import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/controls/Chip';
import {radii, sizes, spacing} from '../../../themes/theme';

const ROW_HEIGHT_DP = sizes.touchTarget + 2 * spacing.xs;
/** The partial row indicates that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 3.5;

interface Props<Value> {
  options: Value[];
  selectedOption: Value;
  columnCount: number;
  formatOption: (option: Value) => string;
  onSelect: (option: Value) => void;
}

/** Virtualized, because a playlist can have thousands of groups. */
export function OptionList<Value>({
  options,
  selectedOption,
  columnCount,
  formatOption,
  onSelect,
}: Props<Value>): ReactElement {
  const rowCount = Math.ceil(options.length / columnCount);
  const height = Math.min(rowCount, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT_DP;
  return (
    <View style={[styles.list, {height}]}>
      <FlashList
        data={options}
        numColumns={columnCount}
        nestedScrollEnabled
        renderItem={({item}) => (
          <Chip
            label={formatOption(item)}
            isSelected={item === selectedOption}
            onPress={() => onSelect(item)}
            style={styles.option}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -spacing.xs},
  option: {
    margin: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
});
