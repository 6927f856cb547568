import {AppState, type AppStateStatus} from 'react-native';
import type {Unsubscribe} from '../types/device';

export function subscribeToAppState(
  listener: (state: AppStateStatus) => void,
): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
