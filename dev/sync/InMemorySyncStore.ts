import {SyncError} from '../../src/services/sync/SyncError';
import type {
  SyncFailure,
  SyncStore,
  SyncStoreEvent,
} from '../../src/types/sync';

/** Instances that share one `snapshots` map act as devices on one account. */
export class InMemorySyncStore implements SyncStore {
  readonly provider = 'iCloud';
  readonly snapshots: Map<string, string>;
  /** Makes requests reject. With 'timeout', they never settle. */
  failure: SyncFailure | 'timeout' | null = null;
  /** Counts the calls of every SyncStore method. */
  callCount = 0;
  private readonly listeners = new Set<(event: SyncStoreEvent) => void>();

  constructor(snapshots = new Map<string, string>()) {
    this.snapshots = snapshots;
  }

  requestAccess: SyncStore['requestAccess'] = async () => {
    await this.simulateRequest();
    return 'granted';
  };

  readSnapshots: SyncStore['readSnapshots'] = async () => {
    await this.simulateRequest();
    return new Map(this.snapshots);
  };

  writeSnapshot: SyncStore['writeSnapshot'] = async (installationId, text) => {
    await this.simulateRequest({usesQuota: true});
    this.snapshots.set(installationId, text);
  };

  deleteSnapshot: SyncStore['deleteSnapshot'] = async installationId => {
    await this.simulateRequest();
    this.snapshots.delete(installationId);
  };

  onChange: SyncStore['onChange'] = listener => {
    this.callCount += 1;
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emitEvent(event: SyncStoreEvent): void {
    this.listeners.forEach(listener => listener(event));
  }

  private async simulateRequest({usesQuota = false} = {}): Promise<void> {
    this.callCount += 1;
    if (this.failure === 'timeout') {
      await new Promise(() => undefined);
    } else if (
      this.failure &&
      (usesQuota || this.failure !== 'quotaExceeded')
    ) {
      throw new SyncError(this.failure);
    }
  }
}
