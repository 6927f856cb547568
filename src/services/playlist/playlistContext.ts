import type {Database} from '../../database/openDatabase';
import type {Clock, Connectivity, Files} from '../../types/device';
import type {ImportProgress} from '../../types/playlist';

export interface StorageContext {
  database: Database;
  files: Files;
}

export interface PlaylistContext extends StorageContext {
  clock: Clock;
  connectivity: Connectivity;
  generateId: () => string;
}

export interface ImportControls {
  /** Aborting before the commit fails the import with the code 'canceled'. */
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}
