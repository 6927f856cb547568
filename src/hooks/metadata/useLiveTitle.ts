import {useEffect, useSyncExternalStore} from 'react';
import type {Title} from '../../types/library';
import {useEnrichment} from './enrichmentContext';

/** Adds the metadata that arrived after `title` was read from the database. */
export function useLiveTitle(title: Title): Title {
  const {summaryStore} = useEnrichment();
  const {contentKey} = title;
  useEffect(
    () => summaryStore.trackTitles([contentKey]),
    [summaryStore, contentKey],
  );
  const summary = useSyncExternalStore(summaryStore.subscribe, () =>
    summaryStore.getSummary(contentKey),
  );
  return summary ? {...title, ...summary} : title;
}
