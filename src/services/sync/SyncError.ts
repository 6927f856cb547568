import type {SyncFailure} from '../../types/sync';

export class SyncError extends Error {
  override readonly name = 'SyncError';
  readonly failure: SyncFailure;

  constructor(failure: SyncFailure, message: string = failure) {
    super(message);
    this.failure = failure;
  }
}

export function getSyncFailure(error: unknown): SyncFailure {
  return error instanceof SyncError ? error.failure : 'unreachable';
}
