import {z, type ZodType} from 'zod';
import {parseJson} from '../../storage/parseJson';
import {
  favoriteSchema,
  progressSchema,
  recentSchema,
  timestampSchema,
} from '../../storage/recordSchemas';
import type {UserRecord} from '../../types/records';
import type {SyncedStores} from '../../types/storeAccess';
import {listRecords, SYNCED_STORE_NAMES} from './syncedStores';

const SNAPSHOT_VERSION = 1;

/** iCloud key-value storage holds 1 MB for all snapshots together. */
export const MAX_SNAPSHOT_BYTES = 150_000;

/** A row has no contentKey, because that contains the title. */
type SnapshotRow = [hashedKey: string, updatedAt: number, value: object | null];

interface RowCandidate {
  storeName: keyof SyncedStores;
  record: UserRecord<object>;
}

function createRowsSchema<Value>(
  valueSchema: ZodType<Value>,
): ZodType<UserRecord<Value>[]> {
  return z
    .array(z.tuple([z.string(), timestampSchema, valueSchema.nullable()]))
    .transform(rows =>
      rows.map(([hashedKey, updatedAt, value]) => ({
        hashedKey,
        contentKey: null,
        updatedAt,
        value,
      })),
    );
}

const snapshotSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  favorites: createRowsSchema(favoriteSchema),
  recents: createRowsSchema(recentSchema),
  progress: createRowsSchema(progressSchema),
});

export type Snapshot = z.infer<typeof snapshotSchema>;

/** Returns undefined for a damaged snapshot or one of another version. */
export function parseSnapshot(text: string): Snapshot | undefined {
  return parseJson(text, snapshotSchema);
}

/** Favorites and their tombstones, then every other record; each newest first. */
function listRowCandidates(stores: SyncedStores): RowCandidate[] {
  return SYNCED_STORE_NAMES.flatMap(storeName =>
    listRecords(stores, storeName).map(record => ({storeName, record})),
  ).sort(
    (first, second) =>
      Number(second.storeName === 'favorites') -
        Number(first.storeName === 'favorites') ||
      second.record.updatedAt - first.record.updatedAt ||
      Number(first.record.hashedKey > second.record.hashedKey) -
        Number(first.record.hashedKey < second.record.hashedKey),
  );
}

/**
 * Returns ASCII text that is equal for equal records. Records that do not fit
 * in MAX_SNAPSHOT_BYTES are omitted and stay on the device.
 */
export function serializeSnapshot(stores: SyncedStores): string {
  const rows: Record<keyof SyncedStores, SnapshotRow[]> = {
    favorites: [],
    recents: [],
    progress: [],
  };
  const snapshot = {version: SNAPSHOT_VERSION, ...rows};
  let byteCount = JSON.stringify(snapshot).length;
  for (const {storeName, record} of listRowCandidates(stores)) {
    const row: SnapshotRow = [record.hashedKey, record.updatedAt, record.value];
    byteCount += `${JSON.stringify(row)},`.length;
    if (byteCount > MAX_SNAPSHOT_BYTES) {
      break;
    }
    snapshot[storeName].push(row);
  }
  return JSON.stringify(snapshot);
}

export function getLatestUpdatedAt(snapshot: Snapshot): number {
  return [
    ...snapshot.favorites,
    ...snapshot.recents,
    ...snapshot.progress,
  ].reduce((latest, record) => Math.max(latest, record.updatedAt), 0);
}
