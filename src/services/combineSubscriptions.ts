import type {Unsubscribe} from '../types/device';

export function combineSubscriptions(
  subscriptions: Unsubscribe[],
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
