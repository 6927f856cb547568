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
