import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Skeleton, SkeletonGroup} from '../../../components/feedback/Skeleton';
import {POSTER_ASPECT_RATIO} from '../../../components/media/Poster';
import {radii, sizes, spacing} from '../../../themes/theme';

/** The outline of the poster, facts, controls and plot. */
export function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.content}>
      <View style={styles.hero}>
        <Skeleton style={styles.poster} />
        <View style={styles.facts}>
          <Skeleton style={styles.title} />
          <Skeleton style={[styles.line, styles.shortLine]} />
        </View>
      </View>
      <Skeleton style={styles.button} />
      <Skeleton style={styles.chips} />
      <Skeleton style={styles.line} />
      <Skeleton style={styles.line} />
      <Skeleton style={[styles.line, styles.shortLine]} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: 40},
  hero: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg},
  poster: {width: '33%', maxWidth: 180, aspectRatio: POSTER_ASPECT_RATIO},
  facts: {flex: 1, gap: spacing.md},
  title: {height: 28},
  button: {height: 52, borderRadius: radii.pill},
  chips: {height: sizes.touchTarget, borderRadius: radii.pill},
  line: {height: 14},
  shortLine: {width: '50%'},
});
