import type {Unsubscribe} from './device';

export interface Subscription {
  /**
   * For display only: it is in the past during a grace period, and null on
   * Google Play, which does not report it to the device.
   */
  expiresAt: number | null;
  familyShared: boolean;
}

/** The facts that the app store reports. The device stores the last known ones. */
export interface EntitlementRecord {
  /** Null unless the subscription is active. */
  subscription: Subscription | null;
  /** Survives a reinstall. Null when unknown. */
  firstInstallAt: number | null;
}

export interface Entitlement extends Subscription {
  status: 'trial' | 'active' | 'expired';
  trialEndsAt: number;
}

/** 'pending' awaits approval or payment; onChange reports the result. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'canceled';

/** Every promise rejects when the app store is unreachable or refuses. */
export interface Billing {
  provider: 'appStore' | 'googlePlay';
  getEntitlement: () => Promise<EntitlementRecord>;
  /** Formatted for the user's storefront, with its currency. */
  getYearlyPrice: () => Promise<string>;
  purchaseYearly: () => Promise<PurchaseOutcome>;
  /** Updates what getEntitlement reports. It can display a sign-in prompt. */
  restore: () => Promise<'completed' | 'canceled'>;
  onChange: (listener: () => void) => Unsubscribe;
}
