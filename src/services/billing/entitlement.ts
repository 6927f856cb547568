import {millisecondsInDay} from 'date-fns/constants';
import type {Entitlement, EntitlementRecord} from '../../types/billing';

export const TRIAL_DAY_COUNT = 90;
const TRIAL_DURATION_MS = TRIAL_DAY_COUNT * millisecondsInDay;

/** An earlier install date predates the app, so it comes from an unset clock. */
const MIN_INSTALL_AT = Date.UTC(2026, 0, 1);

function isValidInstallAt(timestamp: number | null): timestamp is number {
  return timestamp !== null && timestamp >= MIN_INSTALL_AT;
}

/** Returns the earlier valid timestamp, or null when neither is valid. */
export function selectFirstInstallAt(
  localAt: number | null,
  platformAt: number | null,
): number | null {
  if (!isValidInstallAt(platformAt)) {
    return isValidInstallAt(localAt) ? localAt : null;
  }
  // A trial that ends before platformAt started on a wrong clock.
  return isValidInstallAt(localAt) && localAt + TRIAL_DURATION_MS > platformAt
    ? Math.min(localAt, platformAt)
    : platformAt;
}

/** The trial's end is not stored, so a wrong clock blocks only while it is wrong. */
export function computeEntitlement(
  {subscription, firstInstallAt}: EntitlementRecord,
  now: number,
): Entitlement {
  const trialEndsAt = (firstInstallAt ?? now) + TRIAL_DURATION_MS;
  if (subscription) {
    return {status: 'active', trialEndsAt, ...subscription};
  }
  const status = now < trialEndsAt ? 'trial' : 'expired';
  return {status, trialEndsAt, expiresAt: null, familyShared: false};
}

/** A partial day counts as one. */
export function countRemainingTrialDays(
  trialEndsAt: number,
  now: number,
): number {
  const dayCount = Math.ceil((trialEndsAt - now) / millisecondsInDay);
  return Math.min(dayCount, TRIAL_DAY_COUNT);
}
