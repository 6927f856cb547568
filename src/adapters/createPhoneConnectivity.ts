import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../types/device';

export function createPhoneConnectivity(): Connectivity {
  // On iOS, the reachability probe requests a Google URL every 60 s. configure
  // must precede addEventListener, because it removes existing listeners.
  NetInfo.configure({reachabilityShouldRun: () => false});

  const listeners = new Set<(isConnected: boolean) => void>();
  // An unknown state counts as connected, so that requests are attempted.
  let isConnected = true;
  NetInfo.addEventListener(state => {
    const wasConnected = isConnected;
    isConnected = state.isConnected ?? true;
    if (isConnected !== wasConnected) {
      listeners.forEach(listener => listener(isConnected));
    }
  });

  return {
    isConnected: () => isConnected,
    onChange: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
