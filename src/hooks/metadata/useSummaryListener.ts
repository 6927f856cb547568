import {useEffect, useEffectEvent} from 'react';
import {useEnrichment} from './enrichmentContext';

/** Calls `listener` with the keys of the titles whose metadata has changed. */
export function useSummaryListener(
  listener: (changedKeys: string[]) => void,
): void {
  const {summaryStore} = useEnrichment();
  const onChange = useEffectEvent(listener);
  useEffect(
    () => summaryStore.subscribe(changedKeys => onChange(changedKeys)),
    [summaryStore],
  );
}
