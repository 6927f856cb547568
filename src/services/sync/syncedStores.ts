import type {Unsubscribe} from '../../types/device';
import type {UserRecord} from '../../types/records';
import type {SyncedStores} from '../../types/storeAccess';
import {combineSubscriptions} from '../combineSubscriptions';

export const SYNCED_STORE_NAMES = ['favorites', 'recents', 'progress'] as const;

export function listRecords(
  stores: SyncedStores,
  name: keyof SyncedStores,
): UserRecord<object>[] {
  return [...stores[name].getState().records.values()];
}

export function subscribeToRecords(
  stores: SyncedStores,
  listener: () => void,
): Unsubscribe {
  return combineSubscriptions(
    SYNCED_STORE_NAMES.map(name => stores[name].subscribe(listener)),
  );
}
