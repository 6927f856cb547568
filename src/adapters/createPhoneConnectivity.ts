import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand';
import type {Connectivity} from '../types/device';

export function createPhoneConnectivity(): Connectivity {
  // On iOS, the reachability probe requests a Google URL every 60 s. configure
  // must precede addEventListener, because it removes existing listeners.
  NetInfo.configure({reachabilityShouldRun: () => false});

  // An unknown state counts as connected, so that requests are attempted.
  const store = createStore<boolean>(() => true);
  NetInfo.addEventListener(state => store.setState(state.isConnected ?? true));

  return {
    isConnected: store.getState,
    onChange: listener => store.subscribe(isConnected => listener(isConnected)),
  };
}
