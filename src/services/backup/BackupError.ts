export type BackupFailure =
  | 'notBackup'
  | 'damaged'
  | 'newerVersion'
  | 'tooLarge'
  | 'unreadable'
  | 'storage';

export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, message: string = failure) {
    super(message);
    this.failure = failure;
  }
}

/** Reading and parsing reject with a BackupError, so any other is a failed write. */
export function getBackupFailure(error: unknown): BackupFailure {
  return error instanceof BackupError ? error.failure : 'storage';
}
