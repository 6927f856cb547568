import type {ValueAccess} from '../../types/storeAccess';
import type {SyncFailure, SyncSettings, SyncStore} from '../../types/sync';
import {getSyncFailure} from './SyncError';

export function updateSyncSettings(
  settings: ValueAccess<SyncSettings>,
  changes: Partial<SyncSettings>,
): void {
  const {value, setValue} = settings.getState();
  setValue({...value, ...changes});
}

/** These turn sync off, so records never reach an account without consent. */
export function isAccountFailure(failure: SyncFailure): boolean {
  return failure === 'signedOut' || failure === 'accountChanged';
}

/** Sync stays off when access is refused; lastFailure then holds the cause. */
export async function enableSync(
  settings: ValueAccess<SyncSettings>,
  syncStore: SyncStore,
): Promise<void> {
  try {
    const syncEnabled = (await syncStore.requestAccess()) === 'granted';
    updateSyncSettings(settings, {syncEnabled, lastFailure: null});
  } catch (error) {
    updateSyncSettings(settings, {lastFailure: getSyncFailure(error)});
  }
}

export function disableSync(settings: ValueAccess<SyncSettings>): void {
  updateSyncSettings(settings, {syncEnabled: false, lastFailure: null});
}
