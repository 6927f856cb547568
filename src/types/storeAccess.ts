import type {Unsubscribe} from './device';
import type {
  Favorite,
  MatchCorrection,
  Progress,
  Recent,
  RecordMap,
  UserRecord,
} from './records';
import type {Preferences} from './settings';
import type {SyncSettings} from './sync';

/** The part of a ValueStore that services use. */
export interface ValueAccess<Value> {
  getState: () => {value: Value; setValue: (value: Value) => void};
}

/** The part of a RecordStore that services use. */
export interface RecordAccess<Value> {
  getState: () => {
    records: RecordMap<Value>;
    importRecords: (records: UserRecord<Value>[]) => Promise<void>;
  };
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface SyncedStores {
  favorites: RecordAccess<Favorite>;
  recents: RecordAccess<Recent>;
  progress: RecordAccess<Progress>;
}

export interface CloudSyncStores extends SyncedStores {
  syncSettings: ValueAccess<SyncSettings>;
}

export interface BackupStores extends SyncedStores {
  corrections: RecordAccess<MatchCorrection>;
  preferences: ValueAccess<Preferences>;
}
