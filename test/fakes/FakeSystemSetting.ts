import {createStore} from 'zustand/vanilla';
import type {SystemSetting} from '../../src/types/device';

export class FakeSystemSetting implements SystemSetting {
  private store = createStore(() => false);

  isEnabled = this.store.getState;

  onChange = this.store.subscribe;

  setEnabled(isEnabled: boolean) {
    this.store.setState(isEnabled);
  }
}
