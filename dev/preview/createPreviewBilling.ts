import {subDays} from 'date-fns/subDays';
import {TRIAL_DAY_COUNT} from '../../src/services/billing/entitlement';
import type {Billing, Subscription} from '../../src/types/billing';

/**
 * Every purchase succeeds and lasts until the page reloads. The query
 * `?trial=expired` reports an install date that ends the trial.
 */
export function createPreviewBilling(): Billing {
  const isExpired =
    new URLSearchParams(location.search).get('trial') === 'expired';
  const firstInstallAt = isExpired
    ? subDays(Date.now(), TRIAL_DAY_COUNT + 1).getTime()
    : null;
  let subscription: Subscription | null = null;

  return {
    provider: 'appStore',
    getEntitlement: () => Promise.resolve({subscription, firstInstallAt}),
    getYearlyPrice: () => Promise.resolve('$14.99'),
    purchaseYearly: () => {
      subscription = {expiresAt: null, familyShared: false};
      return Promise.resolve('purchased');
    },
    restore: () => Promise.resolve('completed'),
    onChange: () => () => undefined,
  };
}
