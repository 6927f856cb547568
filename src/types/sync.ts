import type {Unsubscribe} from './device';

export type SyncFailure =
  | 'signedOut'
  | 'accountChanged'
  | 'quotaExceeded'
  | 'unreachable';

export type SyncStoreEvent =
  | 'snapshotsChanged'
  | 'accountChanged'
  | 'quotaExceeded';

/**
 * One snapshot for each installation, in the user's own cloud account. Creating
 * a SyncStore calls no cloud API. A rejection that is not a SyncError counts as
 * 'unreachable'.
 */
export interface SyncStore {
  provider: 'iCloud' | 'googleDrive';
  /** The only call that can display an account or consent screen. */
  requestAccess: () => Promise<'granted' | 'canceled'>;
  /** Snapshot text by installationId. */
  readSnapshots: () => Promise<Map<string, string>>;
  /** `text` must be ASCII. */
  writeSnapshot: (installationId: string, text: string) => Promise<void>;
  deleteSnapshot: (installationId: string) => Promise<void>;
  onChange: (listener: (event: SyncStoreEvent) => void) => Unsubscribe;
}

export interface SyncSettings {
  syncEnabled: boolean;
  lastSyncAt: number | null;
  /** Null when the last attempt succeeded. */
  lastFailure: SyncFailure | null;
  /** Zero until watch history is cleared on a device that has synced. */
  historyClearedAt: number;
  /** The hashedKeys of synced records whose content the library lacks. */
  lastSearch: {libraryVersion: string; missingKeys: string[]} | null;
}
