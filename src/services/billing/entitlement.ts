import {millisecondsInDay} from 'date-fns/constants';
import type {Entitlement, EntitlementRecord} from '../../types/billing';

export const TRIAL_DAY_COUNT = 90;
const TRIAL_DURATION_MS = TRIAL_DAY_COUNT * millisecondsInDay;

/** An earlier install date predates the app, so it comes from an unset clock. */
const MIN_INSTALL_AT = Date.UTC(2026, 0, 1);

/**
 * A clock value this soon after trialEndsAt ends the trial permanently. A later
 * value can be a clock error, so it blocks playback only while it lasts.
 */
const TRIAL_END_WINDOW_MS = 14 * millisecondsInDay;

/** Returns the earliest valid timestamp, or null when none is valid. */
export function selectFirstInstallAt(
  ...timestamps: (number | null)[]
): number | null {
  const validTimestamps = timestamps
    .filter(timestamp => timestamp !== null)
    .filter(timestamp => timestamp >= MIN_INSTALL_AT);
  return validTimestamps.length > 0 ? Math.min(...validTimestamps) : null;
}

function getTrialEndsAt(firstInstallAt: number | null, now: number): number {
  return (firstInstallAt ?? now) + TRIAL_DURATION_MS;
}

/** Starts the trial at the first clock value, and records its end. */
export function updateTrial(
  record: EntitlementRecord,
  now: number,
): EntitlementRecord {
  const firstInstallAt = record.firstInstallAt ?? selectFirstInstallAt(now);
  const overdueMs = now - getTrialEndsAt(firstInstallAt, now);
  const isInEndWindow = overdueMs >= 0 && overdueMs < TRIAL_END_WINDOW_MS;
  return {
    ...record,
    firstInstallAt,
    hasTrialEnded: record.hasTrialEnded || isInEndWindow,
  };
}

export function computeEntitlement(
  {subscription, firstInstallAt, hasTrialEnded}: EntitlementRecord,
  now: number,
): Entitlement {
  const trialEndsAt = getTrialEndsAt(firstInstallAt, now);
  if (subscription) {
    return {status: 'active', trialEndsAt, ...subscription};
  }
  const status = now < trialEndsAt && !hasTrialEnded ? 'trial' : 'expired';
  return {status, trialEndsAt, expiresAt: null, familyShared: false};
}

/** A partial day counts as one. */
export function countTrialDaysLeft(trialEndsAt: number, now: number): number {
  const dayCount = Math.ceil((trialEndsAt - now) / millisecondsInDay);
  return Math.min(dayCount, TRIAL_DAY_COUNT);
}
