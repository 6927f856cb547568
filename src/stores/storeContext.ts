import type {Clock, KeyValueStorage} from '../types/device';

export interface StoreContext {
  storage: KeyValueStorage;
  clock: Clock;
  /** Reports the failure of a write that no caller awaits. */
  onWriteError: () => void;
}
