import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useRef} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useVisiblePagePriority} from '../../../hooks/metadata/useVisiblePagePriority';
import type {Title} from '../../../types/library';
import {getColumnCount, GRID_PADDING_DP} from './gridLayout';
import {PosterCard} from './PosterCard';

/** In multiples of the visible height. */
const NEXT_PAGE_THRESHOLD = 2;

interface Props {
  titles: Title[];
  /** Scrolls with the cards and spans the full width. */
  header: ReactElement;
  emptyContent: ReactElement;
  onEndReached: () => void;
}

function renderCard({item}: {item: Title}): ReactElement {
  return <PosterCard title={item} />;
}

export function PosterGrid({
  titles,
  header,
  emptyContent,
  onEndReached,
}: Props): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const onViewableItemsChanged = useVisiblePagePriority(titles);
  const listRef = useRef<FlashListRef<Title>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={titles}
      numColumns={getColumnCount(width, fontScale)}
      renderItem={renderCard}
      keyExtractor={title => title.contentKey}
      // The default follows the first visible card when the order changes.
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyContent}
      onViewableItemsChanged={onViewableItemsChanged}
      onEndReached={onEndReached}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GRID_PADDING_DP},
  header: {marginHorizontal: -GRID_PADDING_DP},
});
