import {updateSyncSettings} from '../services/sync/syncSettings';
import {type AppStores, RECORD_STORE_NAMES} from './appStores';

/** Writes tombstones, so that sync clears the user's other devices too. */
export async function clearWatchHistory(
  stores: AppStores,
  now: number,
): Promise<void> {
  if (stores.syncSettings.getState().value.lastSyncAt !== null) {
    updateSyncSettings(stores.syncSettings, {historyClearedAt: now});
  }
  await stores.recents.getState().removeAllValues();
  await stores.progress.getState().removeAllValues();
  await stores.variantChoices.getState().eraseRecords();
  await stores.searchHistory.getState().eraseValue();
}

/**
 * Writes no tombstones, so other devices keep their records. The entitlement
 * stays, because erasing must not restart the trial.
 */
export async function eraseUserData(stores: AppStores): Promise<void> {
  for (const name of RECORD_STORE_NAMES) {
    await stores[name].getState().eraseRecords();
  }
  await stores.searchHistory.getState().eraseValue();
  await stores.preferences.getState().eraseValue();
  await stores.syncSettings.getState().eraseValue();
}
