import {millisecondsInDay} from 'date-fns/constants';
import type {
  Billing,
  Entitlement,
  PurchaseOutcome,
  Subscription,
} from '../../src/types/billing';
import type {Clock} from '../../src/types/device';

/** An app store account. It starts in the trial and survives a reinstall. */
export class FakeBilling implements Billing {
  provider: Billing['provider'] = 'appStore';
  firstInstallAt: number | null;
  subscription: Subscription | null = null;
  /** A purchase that this device reports only after restore(). */
  restorableSubscription: Subscription | null = null;
  purchaseOutcome: PurchaseOutcome | 'refused' = 'purchased';
  /** Makes requests reject. With 'timeout', they never settle. */
  failure: 'unreachable' | 'timeout' | null = null;
  private readonly clock: Clock;
  private readonly listeners = new Set<() => void>();

  constructor(clock: Clock) {
    this.clock = clock;
    this.firstInstallAt = clock.now();
  }

  getEntitlement = async () => {
    await this.simulateRequest();
    return {
      subscription: this.subscription,
      firstInstallAt: this.firstInstallAt,
    };
  };

  getYearlyPrice = async () => {
    await this.simulateRequest();
    return '14,99 €';
  };

  purchaseYearly = async () => {
    await this.simulateRequest();
    if (this.purchaseOutcome === 'refused') {
      throw new Error('The app store refused the purchase');
    }
    if (this.purchaseOutcome === 'purchased') {
      this.subscription = this.createSubscription();
    }
    return this.purchaseOutcome;
  };

  restore: Billing['restore'] = async () => {
    await this.simulateRequest();
    this.subscription ??= this.restorableSubscription;
    return 'completed';
  };

  onChange = (listener: () => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  createSubscription(): Subscription {
    return {
      expiresAt: this.clock.now() + 365 * millisecondsInDay,
      familyShared: false,
    };
  }

  /** Sets the facts that result in `status`, and emits onChange. */
  setStatus(status: Entitlement['status']) {
    const installAgeMs = status === 'trial' ? 0 : 91 * millisecondsInDay;
    this.firstInstallAt = this.clock.now() - installAgeMs;
    this.subscription = status === 'active' ? this.createSubscription() : null;
    this.listeners.forEach(listener => listener());
  }

  private async simulateRequest() {
    if (this.failure === 'timeout') {
      await new Promise(() => undefined);
    } else if (this.failure) {
      throw new Error('The app store is unreachable');
    }
  }
}
