import {
  createEpisodeKey,
  createItemKey,
  getContentKind,
  getEpisodeNumber,
  getShowKey,
} from './contentKey';

const EMPTY_FIELDS = {group: '', year: null, language: null};

// Keys are stored and synced. A changed expectation here needs a migration.
describe('createItemKey', () => {
  test.each([
    [
      'channel:1:uk | sport:arena +1',
      {kind: 'channel', baseName: 'Arena  +1', group: 'UK | SPORT'},
    ],
    [
      'channel:1::uk%3A télé 100%25',
      {kind: 'channel', baseName: 'UK: Télé 100%'},
    ],
    [
      'movie:1:amelie:2001:',
      {
        kind: 'movie',
        baseName: 'Amélie',
        year: 2001,
        group: 'Comedy',
        language: 'FR',
      },
    ],
    [
      'movie:1:intro::course a',
      {kind: 'movie', baseName: 'Intro', group: 'Course: A'},
    ],
    ['movie:1:heat::1995', {kind: 'movie', baseName: 'Heat', group: '1995'}],
    ['movie:1:%3A)::', {kind: 'movie', baseName: ':)'}],
    [
      'show:1:dark:2017:',
      {kind: 'episode', baseName: 'Dark', year: 2017, language: 'DE'},
    ],
    [
      'show:1:dark::de',
      {kind: 'episode', baseName: 'Dark', language: 'DE', group: 'Drama'},
    ],
  ] as const)('creates %s', (expectedKey, fields) => {
    expect(createItemKey({...EMPTY_FIELDS, ...fields})).toBe(expectedKey);
  });
});

describe.each([
  ['episode:1:dark::de:2:8', {season: 2, episode: 8, episodeTitle: 'Endings'}],
  [
    'episode:1:dark::de:2:8a',
    {season: 2, episode: 8, episodeSuffix: 'a', episodeTitle: null},
  ],
  [
    'episode:1:dark::de:2:0 recap',
    {season: 2, episode: 0, episodeTitle: 'Recap'},
  ],
  ['episode:1:dark::de:0:0', {season: 0, episode: 0, episodeTitle: null}],
  [
    'episode:1:dark::de::dark the reunion',
    {season: null, episode: null, episodeTitle: 'Dark: The Reunion'},
  ],
])('episode key %s', (episodeKey, fields) => {
  test('is created from the show key', () => {
    expect(
      createEpisodeKey('show:1:dark::de', {episodeSuffix: '', ...fields}),
    ).toBe(episodeKey);
  });

  test('maps to the show key', () => {
    expect(getShowKey(episodeKey)).toBe('show:1:dark::de');
  });
});

describe('getEpisodeNumber', () => {
  test.each([
    ['episode:1:dark:::1:5', 5, '5'],
    ['episode:1:dark:::1:5a', 5, '5a'],
    ['episode:1:dark:::1:5-6 part 2', 5, '5-6'],
    ['episode:1:dark::::5 years later', null, null],
  ])('reads %s', (contentKey, episode, expected) => {
    expect(getEpisodeNumber({contentKey, episode})).toBe(expected);
  });
});

describe('getContentKind', () => {
  test.each(['channel', 'movie', 'show', 'episode'])(
    'recognizes a %s key',
    kind => {
      expect(getContentKind(`${kind}:1:a:b`)).toBe(kind);
    },
  );

  test('rejects text that is not a key', () => {
    expect(() => getContentKind('movies')).toThrow('contentKey must start');
  });
});
