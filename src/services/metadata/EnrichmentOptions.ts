import type {Database} from '../../database/openDatabase';
import type {Clock, Connectivity} from '../../types/device';
import type {TitleSummaryUpdate} from '../../types/library';
import type {MetadataClient} from '../../types/metadata';
import type {MatchCorrection} from '../../types/records';
import type {MetadataCache} from './metadataCache';

export interface EnrichmentOptions {
  database: Database;
  cache: MetadataCache;
  metadataClient: MetadataClient;
  clock: Clock;
  connectivity: Connectivity;
  /** The "Enrich Movies and Shows" preference. */
  isEnabled: () => boolean;
  getCorrection: (contentKey: string) => MatchCorrection | undefined;
  onSummariesSaved: (updates: TitleSummaryUpdate[]) => void;
  onSummariesCleared: () => void;
  /** Reports a failure of the cache or the database that no caller awaits. */
  onStorageError: () => void;
}
