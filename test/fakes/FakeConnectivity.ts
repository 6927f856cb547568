import type {Connectivity} from '../../src/types/device';

export class FakeConnectivity implements Connectivity {
  private listeners = new Set<(isConnected: boolean) => void>();
  private hasConnection = true;

  isConnected = () => this.hasConnection;

  onChange = (listener: (isConnected: boolean) => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  setConnected(isConnected: boolean) {
    this.hasConnection = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }
}
