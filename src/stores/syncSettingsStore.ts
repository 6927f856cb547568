import {z} from 'zod';
import {timestampSchema} from '../storage/recordSchemas';
import type {SyncSettings} from '../types/sync';
import type {StoreContext} from './StoreContext';
import {loadValueStore, type ValueStore} from './valueStore';

export type SyncSettingsStore = ValueStore<SyncSettings>;

const syncSettingsSchema = z.object({
  syncEnabled: z.boolean(),
  lastSyncAt: timestampSchema.nullable(),
  lastFailure: z
    .enum(['signedOut', 'accountChanged', 'quotaExceeded', 'unreachable'])
    .nullable(),
  historyClearedAt: timestampSchema,
  lastSearch: z
    .object({libraryVersion: z.string(), missingKeys: z.array(z.string())})
    .nullable(),
});

export function loadSyncSettingsStore(
  context: StoreContext,
): Promise<SyncSettingsStore> {
  return loadValueStore<SyncSettings>(context, {
    name: 'sync',
    schema: syncSettingsSchema,
    defaultValue: {
      syncEnabled: false,
      lastSyncAt: null,
      lastFailure: null,
      historyClearedAt: 0,
      lastSearch: null,
    },
  });
}
