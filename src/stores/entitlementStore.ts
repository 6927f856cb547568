import {z} from 'zod';
import {timestampSchema} from '../storage/recordSchemas';
import type {EntitlementRecord} from '../types/billing';
import type {StoreContext} from './StoreContext';
import {loadValueStore, type ValueStore} from './valueStore';

export type EntitlementStore = ValueStore<EntitlementRecord>;

const entitlementRecordSchema = z.object({
  subscription: z
    .object({expiresAt: timestampSchema.nullable(), familyShared: z.boolean()})
    .nullable(),
  firstInstallAt: timestampSchema.nullable(),
});

export function loadEntitlementStore(
  context: StoreContext,
): Promise<EntitlementStore> {
  return loadValueStore<EntitlementRecord>(context, {
    name: 'entitlement',
    schema: entitlementRecordSchema,
    defaultValue: {subscription: null, firstInstallAt: null},
  });
}
