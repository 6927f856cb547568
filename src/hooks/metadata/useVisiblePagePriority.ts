import {useFocusEffect} from '@react-navigation/native';
import type {ViewToken} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {PAGE_SIZE} from '../../database/sql';
import type {Title} from '../../types/library';
import {useEnrichment} from './enrichmentContext';

type ViewabilityListener = (event: {viewableItems: ViewToken<Title>[]}) => void;

/**
 * Returns the grid's onViewableItemsChanged. Whole pages move forward, so the
 * order of requests does not reveal which card the user is looking at.
 */
export function useVisiblePagePriority(titles: Title[]): ViewabilityListener {
  const {enricher} = useEnrichment();
  const [firstPageIndex, setFirstPageIndex] = useState(0);
  const [lastPageIndex, setLastPageIndex] = useState(0);

  useFocusEffect(
    useCallback(() => {
      enricher.prioritizeTitles(
        titles
          .slice(firstPageIndex * PAGE_SIZE, (lastPageIndex + 1) * PAGE_SIZE)
          .filter(title => title.metaStatus === 'pending')
          .map(title => title.contentKey),
      );
    }, [enricher, titles, firstPageIndex, lastPageIndex]),
  );

  return useCallback(({viewableItems}) => {
    const pageIndexes = viewableItems.map(({index}) =>
      Math.floor((index ?? 0) / PAGE_SIZE),
    );
    if (pageIndexes.length > 0) {
      setFirstPageIndex(Math.min(...pageIndexes));
      setLastPageIndex(Math.max(...pageIndexes));
    }
  }, []);
}
