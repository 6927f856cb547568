import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../themes/theme';
import type {TitleFilter, TitleKind, TitleSort} from '../../../types/library';
import {FilterMenu} from '../filter/FilterMenu';
import {SortMenu} from './SortMenu';

interface Props {
  kind: TitleKind;
  filter: TitleFilter;
  sort: TitleSort;
  onFilterChange: (filter: TitleFilter) => void;
  onSortChange: (sort: TitleSort) => void;
}

export function GridToolbar({
  kind,
  filter,
  sort,
  onFilterChange,
  onSortChange,
}: Props): ReactElement {
  return (
    <View style={styles.toolbar}>
      <FilterMenu kind={kind} filter={filter} onChange={onFilterChange} />
      <SortMenu sort={sort} onChange={onSortChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
