import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createEnricher} from '../../services/metadata/createEnricher';
import {createMetadataCache} from '../../services/metadata/metadataCache';
import {createSummaryStore} from '../../stores/summaryStore';
import {
  useDatabase,
  useDependencies,
  useShowToast,
  useStores,
} from '../appContexts';
import {type Enrichment, EnrichmentContext} from './enrichmentContext';
import {useEnrichmentTriggers} from './useEnrichmentTriggers';

interface Props {
  children: ReactNode;
}

export function EnrichmentProvider({children}: Props): ReactElement {
  const {metadataClient, metadataCacheStorage, clock, connectivity} =
    useDependencies();
  const {preferences, corrections} = useStores();
  const database = useDatabase();
  const showToast = useShowToast();
  const {t} = useTranslation('titles');

  function createEnrichment(): Enrichment {
    const summaryStore = createSummaryStore();
    let hasReportedStorageError = false;
    const enricher = createEnricher({
      database,
      cache: createMetadataCache(metadataCacheStorage),
      metadataClient,
      clock,
      connectivity,
      isEnabled: () => preferences.getState().value.enrichEnabled,
      getCorrections: () => corrections.getState().activeRecords,
      onSummariesSaved: summaryStore.publishUpdates,
      onSummariesCleared: summaryStore.clearSummaries,
      // Once per launch, because every retry on a full disk fails again.
      onStorageError: () => {
        if (!hasReportedStorageError) {
          hasReportedStorageError = true;
          showToast({status: 'error', message: t('metadata.saveFailed')});
        }
      },
    });
    return {enricher, summaryStore};
  }

  const [enrichment] = useState(createEnrichment);
  useEnrichmentTriggers(enrichment.enricher);

  return <EnrichmentContext value={enrichment}>{children}</EnrichmentContext>;
}
