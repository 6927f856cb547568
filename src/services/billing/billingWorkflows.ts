import type {
  Billing,
  EntitlementRecord,
  PurchaseOutcome,
} from '../../types/billing';
import type {Clock} from '../../types/device';
import type {ValueAccess} from '../../types/storeAccess';
import {computeEntitlement, selectFirstInstallAt} from './entitlement';

export interface BillingContext {
  billing: Billing;
  clock: Clock;
  entitlement: ValueAccess<EntitlementRecord>;
}

export type RestoreOutcome = 'restored' | 'notFound' | 'canceled';

/** Applies `changes` and starts the trial. An unchanged record is not written. */
function updateRecord(
  {entitlement, clock}: BillingContext,
  changes?: Partial<EntitlementRecord>,
): EntitlementRecord {
  const {value, setValue} = entitlement.getState();
  const record = {...value, ...changes};
  record.firstInstallAt ??= selectFirstInstallAt(clock.now(), null);
  if (JSON.stringify(record) !== JSON.stringify(value)) {
    setValue(record);
  }
  return record;
}

/** Decides from the stored record, so playback never waits for the app store. */
export function checkPlaybackAccess(context: BillingContext): boolean {
  const record = updateRecord(context);
  return computeEntitlement(record, context.clock.now()).status !== 'expired';
}

async function refreshEntitlement(
  context: BillingContext,
): Promise<EntitlementRecord> {
  const recordAtRequest = updateRecord(context);
  const response = await context.billing.getEntitlement();
  const {subscription, firstInstallAt} = context.entitlement.getState().value;
  // A purchase that completed during the request is newer than the response.
  const isResponseStale = subscription !== recordAtRequest.subscription;
  return updateRecord(context, {
    subscription: isResponseStale ? subscription : response.subscription,
    firstInstallAt: selectFirstInstallAt(
      firstInstallAt,
      response.firstInstallAt,
    ),
  });
}

/** A slow or unreachable app store leaves the last known record in effect. */
export function refreshEntitlementInBackground(context: BillingContext): void {
  refreshEntitlement(context).catch(() => undefined);
}

export async function purchaseSubscription(
  context: BillingContext,
): Promise<PurchaseOutcome> {
  const outcome = await context.billing.purchaseYearly();
  if (outcome === 'purchased') {
    // Access does not wait for the second request, which adds expiresAt.
    updateRecord(context, {
      subscription: {expiresAt: null, familyShared: false},
    });
    refreshEntitlementInBackground(context);
  }
  return outcome;
}

export async function restorePurchases(
  context: BillingContext,
): Promise<RestoreOutcome> {
  if ((await context.billing.restore()) === 'canceled') {
    return 'canceled';
  }
  const {subscription} = await refreshEntitlement(context);
  return subscription ? 'restored' : 'notFound';
}
