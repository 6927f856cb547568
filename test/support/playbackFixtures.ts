import type {Entry} from '../../src/types/library';
import type {VideoSource} from '../../src/types/playback';

export function createEntry(overrides: Partial<Entry> = {}): Entry {
  return {
    id: 'entry',
    playlistId: 'playlist',
    playlistName: 'Library',
    quality: null,
    language: null,
    streamUrl: 'http://media.test/movie/1.mp4',
    httpHeaders: {},
    credentials: null,
    ...overrides,
  };
}

export function createVideoSource(
  overrides: Partial<VideoSource> = {},
): VideoSource {
  return {
    url: 'http://media.test/movie/1.mp4',
    httpHeaders: {},
    credentials: null,
    isLive: false,
    startPositionSec: 0,
    ...overrides,
  };
}
