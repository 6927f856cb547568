/** The user's state for one channel, movie, show or episode. */
export interface UserRecord<Value> {
  /** `hashContentKey(contentKey)`. */
  hashedKey: string;
  /** Null in a tombstone, and in a synced record not yet matched to content. */
  contentKey: string | null;
  updatedAt: number;
  /** Null in a tombstone. */
  value: Value | null;
}

/** A record that is neither a tombstone nor unmatched. */
export interface ActiveRecord<Value> extends UserRecord<Value> {
  contentKey: string;
  value: Value;
}

/** Records by hashedKey. */
export type RecordMap<Value> = ReadonlyMap<string, UserRecord<Value>>;

export interface Favorite {
  addedAt: number;
}

export interface Recent {
  playedAt: number;
}

export interface Progress {
  positionSec: number;
  /** Zero when the item was marked watched without being played. */
  durationSec: number;
  isWatched: boolean;
}

export type MatchCorrection =
  | {type: 'replaced'; title: string; year: number | null}
  | {type: 'removed'};

/** The variant last played. entryId changes with the URL; the rest does not. */
export interface VariantChoice {
  entryId: string;
  playlistId: string;
  quality: string | null;
  language: string | null;
}

/** Content whose contentKey changed in a refresh while its URL did not. */
export interface ContentKeyChange {
  oldKey: string;
  newKey: string;
}

export interface SearchHistory {
  query: string;
  at: number;
}
