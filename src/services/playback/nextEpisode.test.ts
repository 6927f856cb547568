import type {Episode} from '../../types/library';
import type {Progress} from '../../types/records';
import {sortEpisodes} from '../titles/seasons';
import {
  isUpNextDue,
  selectFollowingEpisode,
  selectNextEpisode,
} from './nextEpisode';

const WATCHED = {positionSec: 95, durationSec: 100, isWatched: true};
const STARTED = {positionSec: 40, durationSec: 100, isWatched: false};

const EPISODES = [
  {contentKey: 'special', season: 0, episode: 1},
  {contentKey: 'unnumbered', season: null, episode: null},
  {contentKey: 'S2E1', season: 2, episode: 1},
  {contentKey: 'S1E10', season: 1, episode: 10},
  {contentKey: 'S1E2', season: 1, episode: 2},
] as Episode[];

function describeNextEpisode(progressByKey: Record<string, Progress>) {
  const next = selectNextEpisode(EPISODES, key => progressByKey[key]);
  return `${next?.action} ${next?.episode.contentKey}`;
}

test('sorts by season and episode, with specials last', () => {
  expect(sortEpisodes(EPISODES).map(episode => episode.contentKey)).toEqual([
    'S1E2',
    'S1E10',
    'S2E1',
    'unnumbered',
    'special',
  ]);
});

describe('selectNextEpisode', () => {
  test('skips watched episodes', () => {
    expect(describeNextEpisode({S1E2: WATCHED, S1E10: WATCHED})).toBe(
      'play S2E1',
    );
  });

  test('resumes an episode in progress', () => {
    expect(describeNextEpisode({S1E2: STARTED})).toBe('resume S1E2');
  });

  test('prefers an earlier unwatched episode to a later one in progress', () => {
    expect(describeNextEpisode({S2E1: STARTED})).toBe('play S1E2');
  });

  test('rewatches from the first episode when all are watched', () => {
    expect(selectNextEpisode(EPISODES, () => WATCHED)).toMatchObject({
      action: 'rewatch',
      episode: {contentKey: 'S1E2'},
    });
  });

  test('returns null without episodes', () => {
    expect(selectNextEpisode([], () => undefined)).toBeNull();
  });
});

test.each([
  ['S1E10', 'S2E1'],
  ['special', undefined],
  ['removed', undefined],
])('the episode after %s is %s', (contentKey, expectedKey) => {
  expect(selectFollowingEpisode(EPISODES, contentKey)?.contentKey).toBe(
    expectedKey,
  );
});

test.each([
  [979, 1000, false],
  [980, 1000, true],
  [45, 60, false],
  [0, 0, false],
])(
  'at %i s of %i s, isUpNextDue is %s',
  (positionSec, durationSec, expected) => {
    expect(isUpNextDue({positionSec, durationSec})).toBe(expected);
  },
);
