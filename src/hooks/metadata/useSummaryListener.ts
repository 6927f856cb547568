import {useEffect, useEffectEvent} from 'react';
import type {SummaryListener} from '../../stores/summaryStore';
import {useEnrichment} from './enrichmentContext';

/** Calls `listener` whenever the metadata of some titles changes. */
export function useSummaryListener(listener: SummaryListener): void {
  const {summaryStore} = useEnrichment();
  const onChange = useEffectEvent(listener);
  useEffect(
    () => summaryStore.subscribe(changes => onChange(changes)),
    [summaryStore],
  );
}
