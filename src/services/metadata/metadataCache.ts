import {millisecondsInDay} from 'date-fns/constants';
import {z, type ZodType} from 'zod';
import {
  type Collection,
  createCollection,
} from '../../storage/createCollection';
import {timestampSchema} from '../../storage/recordSchemas';
import type {KeyValueStorage} from '../../types/device';
import type {MetadataRecord} from '../../types/metadata';
import {metadataRecordSchema} from './metadataRecord';

export const CACHE_LIFETIME_MS = 30 * millisecondsInDay;

export interface CacheEntry {
  /** Null when the backend has no match. */
  record: MetadataRecord | null;
  /** An expired entry is displayed until a response replaces it. */
  expiresAt: number;
}

/** Entries by `createCacheKey(query)`. */
export type MetadataCache = Collection<CacheEntry>;

const cacheEntrySchema: ZodType<CacheEntry> = z.object({
  record: metadataRecordSchema.nullable(),
  expiresAt: timestampSchema,
});

export function createMetadataCache(storage: KeyValueStorage): MetadataCache {
  return createCollection(storage, 'metadata', cacheEntrySchema);
}
