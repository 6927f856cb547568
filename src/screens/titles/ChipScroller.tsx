import type {ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../themes/theme';

interface Props {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** One row of chips that scrolls through the side padding of the screen. */
export function ChipScroller({ref, children}: Props): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, marginHorizontal: -spacing.lg},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
