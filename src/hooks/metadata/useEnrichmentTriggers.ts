import {useEffect} from 'react';
import {combineSubscriptions} from '../../services/combineSubscriptions';
import type {Enricher} from '../../services/metadata/createEnricher';
import {useDependencies, useStores} from '../appContexts';
import {usePlaylists} from '../playlists/usePlaylists';

/** Passes library, preference, correction and network changes to `enricher`. */
export function useEnrichmentTriggers(enricher: Enricher): void {
  const {preferences, corrections} = useStores();
  const {connectivity} = useDependencies();
  const {isSuccess, dataUpdatedAt} = usePlaylists();

  useEffect(() => {
    if (isSuccess) {
      enricher.restartScan();
    }
  }, [enricher, isSuccess, dataUpdatedAt]);

  useEffect(() => {
    // Store listeners run synchronously, so Enrich off aborts before a render.
    return combineSubscriptions([
      preferences.subscribe((state, previous) => {
        if (state.value.enrichEnabled !== previous.value.enrichEnabled) {
          enricher.restartScan();
        }
      }),
      corrections.subscribe(enricher.restartScan),
      connectivity.onChange(enricher.skipBackoff),
      enricher.stopEnrichment,
    ]);
  }, [enricher, preferences, corrections, connectivity]);
}
