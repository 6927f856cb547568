import type {PlaylistFailure} from '../../types/playlist';

/** An expected import or refresh failure. `message` must not contain a URL. */
export class PlaylistError extends Error {
  override readonly name = 'PlaylistError';
  readonly failure: PlaylistFailure;

  constructor(failure: PlaylistFailure, message: string = failure.code) {
    super(message);
    this.failure = failure;
  }
}

export function throwIfCanceled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new PlaylistError({code: 'canceled'});
  }
}

/**
 * Download and parse failures are PlaylistErrors already, so any other error
 * comes from a file, the database or the user's records.
 */
export function toPlaylistError(error: unknown): PlaylistError {
  return error instanceof PlaylistError
    ? error
    : new PlaylistError({code: 'storage'}, String(error));
}
