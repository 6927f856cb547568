import {createContext} from 'react';
import type {Enricher} from '../../services/metadata/createEnricher';
import type {SummaryStore} from '../../stores/summaryStore';
import {useRequiredContext} from '../appContexts';

export interface Enrichment {
  enricher: Enricher;
  summaryStore: SummaryStore;
}

export const EnrichmentContext = createContext<Enrichment | null>(null);

export function useEnrichment(): Enrichment {
  return useRequiredContext(EnrichmentContext, 'EnrichmentContext');
}
