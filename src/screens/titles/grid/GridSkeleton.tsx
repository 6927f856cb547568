import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Skeleton, SkeletonGroup} from '../../../components/feedback/Skeleton';
import {POSTER_ASPECT_RATIO} from '../../../components/media/Poster';
import {spacing} from '../../../themes/theme';
import {CELL_PADDING_DP, getColumnCount} from './gridLayout';

const ROW_COUNT = 3;

export function GridSkeleton(): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const cells = Array.from(
    {length: getColumnCount(width, fontScale)},
    (_, index) => (
      <View key={index} style={styles.cell}>
        <Skeleton style={styles.poster} />
        <Skeleton style={styles.name} />
      </View>
    ),
  );
  return (
    <SkeletonGroup>
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <View key={index} style={styles.row}>
          {cells}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingBottom: spacing.xxl},
  cell: {flex: 1, gap: spacing.sm, paddingHorizontal: CELL_PADDING_DP},
  poster: {aspectRatio: POSTER_ASPECT_RATIO},
  name: {width: '75%', height: 14},
});
