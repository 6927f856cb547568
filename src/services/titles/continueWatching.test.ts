import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {createTestLibrary} from '../../../test/support/createTestLibrary';
import type {TitleKind} from '../../types/library';
import type {Progress} from '../../types/records';
import {listContinueWatching} from './continueWatching';

const STARTED = {positionSec: 300, durationSec: 1000, isWatched: false};
const WATCHED = {positionSec: 950, durationSec: 1000, isWatched: true};
const HEAT = 'movie:1:heat:1995:';
const RONIN = 'movie:1:ronin:1998:';
const [SPECIAL, S1E1, S1E2, S2E1] = ['0:1', '1:1', '1:2', '2:1'].map(
  numbers => `episode:1:harbor:::${numbers}`,
);

/** progressByKey is ordered from oldest to newest. */
function createRecords(progressByKey: Record<string, Progress>) {
  return new Map(
    Object.entries(progressByKey).map(([contentKey, value], updatedAt) => [
      contentKey,
      {contentKey, hashedKey: '', updatedAt, value},
    ]),
  );
}

async function listShelfKeys(
  kind: TitleKind,
  progressByKey: Record<string, Progress>,
) {
  const library = await createTestLibrary();
  await library.addPlaylistText(
    buildPlaylist({
      movies: ['Heat (1995)', 'Ronin (1998)'],
      episodes: ['S00E01', 'S01E01', 'S01E02', 'S02E01'].map(
        numbers => `Harbor ${numbers}`,
      ),
    }),
  );
  const records = createRecords(progressByKey);
  const items = await listContinueWatching(
    library.context.database,
    records,
    kind,
  );
  return items.map(item => item.contentKey);
}

test('lists resumable movies, newest first', async () => {
  expect(
    await listShelfKeys('movie', {
      [HEAT]: STARTED,
      [RONIN]: STARTED,
      [S1E1]: STARTED,
    }),
  ).toEqual([RONIN, HEAT]);
});

test('omits movies that cannot be resumed', async () => {
  expect(
    await listShelfKeys('movie', {
      [HEAT]: WATCHED,
      [RONIN]: {...STARTED, positionSec: 30},
    }),
  ).toEqual([]);
});

test('omits content that is not in the library', async () => {
  expect(
    await listShelfKeys('movie', {
      'movie:1:gone:2000:': STARTED,
      'unknown:2': STARTED,
    }),
  ).toEqual([]);
});

test('lists only the latest episode of a show', async () => {
  expect(
    await listShelfKeys('show', {[S2E1]: STARTED, [S1E1]: STARTED}),
  ).toEqual([S1E1]);
});

test('offers the episode after a finished one', async () => {
  expect(await listShelfKeys('show', {[S1E2]: WATCHED})).toEqual([S2E1]);
});

test('omits a finished show', async () => {
  expect(
    await listShelfKeys('show', {[SPECIAL]: WATCHED, [S2E1]: WATCHED}),
  ).toEqual([]);
});

test('returns to the regular seasons after a special', async () => {
  expect(
    await listShelfKeys('show', {[S1E1]: WATCHED, [SPECIAL]: WATCHED}),
  ).toEqual([S1E2]);
});

test('lists 20 shows when newer ones are finished', async () => {
  const library = await createTestLibrary();
  const indexes = Array.from({length: 30}, (_, index) => index);
  await library.addPlaylistText(
    buildPlaylist({
      episodes: [
        ...indexes.map(index => `Show${index} S01E01`),
        ...indexes.slice(0, 25).map(index => `Show${index} S01E02`),
      ],
    }),
  );
  const records = createRecords(
    Object.fromEntries(
      indexes.map(index => [`episode:1:show${index}:::1:1`, WATCHED]),
    ),
  );

  const items = await listContinueWatching(
    library.context.database,
    records,
    'show',
  );

  expect(items.map(item => item.contentKey)).toEqual(
    indexes
      .slice(5, 25)
      .reverse()
      .map(index => `episode:1:show${index}:::1:2`),
  );
});

test('offers a special after the last regular episode', async () => {
  expect(await listShelfKeys('show', {[S2E1]: WATCHED})).toEqual([SPECIAL]);
});

test('skips a later episode that is already watched', async () => {
  expect(
    await listShelfKeys('show', {[S1E2]: WATCHED, [S1E1]: WATCHED}),
  ).toEqual([S2E1]);
});
