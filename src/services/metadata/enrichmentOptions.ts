import type {Database} from '../../database/openDatabase';
import type {Clock, Connectivity} from '../../types/device';
import type {TitleSummaryUpdate} from '../../types/library';
import type {MetadataClient} from '../../types/metadata';
import type {MetadataCache} from './metadataCache';
import type {CorrectionMap} from './metadataQuery';

export interface EnrichmentOptions {
  database: Database;
  cache: MetadataCache;
  metadataClient: MetadataClient;
  clock: Clock;
  connectivity: Connectivity;
  /** The "Enrich Movies and Shows" preference. */
  isEnabled: () => boolean;
  getCorrections: () => CorrectionMap;
  onSummariesSaved: (updates: TitleSummaryUpdate[]) => void;
  onSummariesCleared: () => void;
  /** Reports a failure of the cache or the database that no caller awaits. */
  onStorageError: () => void;
}
