import {act, screen, waitFor} from '@testing-library/react-native';
import {Keyboard, Linking} from 'react-native';
import {advanceClock} from '../../../test/support/deviceActions';
import {
  closePlayer,
  playToPosition,
  waitForPlayer,
} from '../../../test/support/playerActions';
import {restartApp} from '../../../test/support/renderApp';
import {listImages, renderMovieGrid} from '../../../test/support/titleActions';
import {
  enterText,
  pressButton,
  pressLink,
  selectTab,
} from '../../../test/support/userActions';
import type {MetadataRecord} from '../../types/metadata';

const HEAT = {title: 'Heat', year: 1995, plot: 'A detective pursues a thief.'};
const THE_HEAT = {title: 'The Heat', plot: 'Two officers team up.'};
const POSTER_URL = 'https://backend.test/p/heat';

async function openMovie(fields: Partial<MetadataRecord> = {}) {
  const dependencies = await renderMovieGrid({
    movies: ['Heat (1995)'],
    records: [{...HEAT, ...fields}, THE_HEAT],
  });
  await pressButton(/^Heat, 1995/);
  await screen.findByText(HEAT.plot);
  return dependencies;
}

async function playFiveMinutes() {
  await pressButton('Play');
  await playToPosition({positionSec: 300, durationSec: 4620});
  await closePlayer();
}

function countNetworkImages() {
  return listImages().filter(image => !image.isCacheOnly).length;
}

describe('details', () => {
  test('of a movie also serve its parts', async () => {
    await renderMovieGrid({movies: ['Heat (1995) CD2'], records: [HEAT]});

    await pressButton(/^Heat - CD 2, 1995/);

    expect(await screen.findByText(HEAT.plot)).toBeOnTheScreen();
  });

  test('list the first 10 cast members', async () => {
    await openMovie({
      cast: Array.from({length: 12}, (_, index) => `Actor ${index + 1}`),
    });

    expect(screen.getByText('Actor 10')).toBeOnTheScreen();
    expect(screen.queryByText('Actor 11')).toBeNull();
  });

  test.each([
    [
      'Trailer',
      {trailerUrl: 'https://backend.test/t/1'},
      'https://backend.test/t/1',
    ],
    [
      'Search for trailer',
      {},
      'https://www.youtube.com/results?search_query=Heat%201995%20trailer',
    ],
    [
      'Source: Wiki · CC BY',
      {sources: [{name: 'Wiki', license: 'CC BY', url: 'https://wiki.test/1'}]},
      'https://wiki.test/1',
    ],
  ])('open "%s" outside the app', async (label, fields, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openMovie(fields);

    await pressLink(label);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('of a pending title load only on Get details', async () => {
    const {metadataClient, clock} = await renderMovieGrid({
      movies: ['Heat (1995)'],
      records: [HEAT],
      isUnresponsive: true,
    });
    await advanceClock(clock, 10_000);
    metadataClient.isUnresponsive = false;
    await pressButton('Heat, 1995');
    await screen.findByText('Details have not loaded yet');
    expect(metadataClient.queries).toHaveLength(1);

    await pressButton('Get details');

    expect(await screen.findByText(HEAT.plot)).toBeOnTheScreen();
  });
});

describe('Get details during a Retry-After delay', () => {
  const RETRY_AFTER_MS = 600_000;

  async function requestRateLimitedDetails() {
    const dependencies = await renderMovieGrid({
      movies: ['Heat (1995)'],
      isUnresponsive: true,
    });
    const {metadataClient, clock} = dependencies;
    metadataClient.setResponse('Heat', {
      status: 'unavailable',
      retryAfterMs: RETRY_AFTER_MS,
    });
    await act(async () => metadataClient.respondTo('Heat'));
    await pressButton('Heat, 1995');
    await pressButton('Get details');
    await screen.findByRole('button', {name: 'Get details', busy: true});
    await advanceClock(clock, 10_000);
    return dependencies;
  }

  test('reports a failure after 10 s', async () => {
    await requestRateLimitedDetails();

    expect(
      await screen.findByText(/^Details could not be loaded/),
    ).toBeOnTheScreen();
  });

  test('loads the details when the delay ends', async () => {
    const {metadataClient, clock} = await requestRateLimitedDetails();
    metadataClient.addRecord(HEAT);
    metadataClient.isUnresponsive = false;

    await advanceClock(clock, RETRY_AFTER_MS);

    expect(await screen.findByText(HEAT.plot)).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  test('opening, favoriting and playing request no record and no image', async () => {
    const {metadataClient} = await openMovie({posterUrl: POSTER_URL});

    await pressButton('Favorite');
    await playFiveMinutes();
    await screen.findByText('Continue watching', {includeHiddenElements: true});

    expect(metadataClient.queries).toHaveLength(1);
    // The one that remains is the card in the grid.
    expect(countNetworkImages()).toBe(1);
  });

  test('a poster that is not cached loads on Load poster', async () => {
    await openMovie({posterUrl: POSTER_URL});
    await act(async () => listImages().forEach(image => image.onError?.()));

    await pressButton('Load poster');

    expect(countNetworkImages()).toBe(listImages().length);
  });
});

describe('playback', () => {
  beforeEach(async () => {
    await openMovie();
    await playFiveMinutes();
  });

  test('Start over ignores the saved position', async () => {
    await pressButton('Start over');

    expect((await waitForPlayer()).source.startPositionSec).toBe(0);
  });

  test('Continue watching resumes', async () => {
    await pressButton('Back');
    await pressButton('Continue watching Heat, 1 h 12 min left');

    expect((await waitForPlayer()).source.startPositionSec).toBe(300);
  });

  test('Mark watched marks the card and empties Continue watching', async () => {
    await pressButton('Mark watched');
    await pressButton('Back');

    await screen.findByRole('button', {name: 'Heat, 1995, Watched'});
    await waitFor(() =>
      expect(screen.queryByText('Continue watching')).toBeNull(),
    );
  });

  test('Undo after Mark watched restores the position', async () => {
    await pressButton('Mark watched');
    await pressButton('Undo');

    expect(
      await screen.findByText('Resume · 1 h 12 min left'),
    ).toBeOnTheScreen();
  });

  test('Mark unwatched starts the movie from the beginning', async () => {
    await pressButton('Mark watched');
    await pressButton('Mark unwatched');
    await pressButton('Play');

    expect((await waitForPlayer()).source.startPositionSec).toBe(0);
  });
});

test('a movie in two qualities is one card, and plays the selected version', async () => {
  await renderMovieGrid({movies: ['Heat (1995) FHD', 'Heat (1995) SD']});
  await pressButton('Heat, 1995');

  await pressButton('2 versions');
  await pressButton(/^SD,/);

  expect((await waitForPlayer()).source.url).toBe(
    'http://media.test/movie/1.mp4',
  );
});

test('Favorite adds the movie to Favorites', async () => {
  await openMovie();

  await pressButton('Favorite');
  await pressButton('Back');
  await selectTab('Favorites');

  expect(
    await screen.findByRole('button', {name: /^Heat, Movie/}),
  ).toBeOnTheScreen();
});

describe('Wrong match?', () => {
  test('loads the corrected title, and keeps it after a restart', async () => {
    const dependencies = await openMovie();
    await pressButton('Wrong match?');
    await enterText('Title', 'The Heat');
    await enterText('Year (optional)', '2013');
    await pressButton('Find details');
    await screen.findByText(THE_HEAT.plot);

    await restartApp(dependencies);
    await pressButton(/^Heat,/);

    await screen.findByText(THE_HEAT.plot);
    expect(dependencies.metadataClient.queries.slice(1)).toEqual([
      {title: 'The Heat', year: 2013, kind: 'movie'},
    ]);
  });

  test('explains an invalid year', async () => {
    await openMovie();
    await pressButton('Wrong match?');

    await enterText('Year (optional)', '95');
    await pressButton('Find details');

    expect(
      await screen.findByText(/^Enter a year from 1800/),
    ).toBeOnTheScreen();
  });

  test('dismisses the keyboard, which can cover an error', async () => {
    await openMovie();
    await pressButton('Wrong match?');
    await enterText('Year (optional)', '95');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Find details');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('resets its fields with the automatic match', async () => {
    await openMovie();
    await pressButton('Wrong match?');
    await enterText('Title', 'The Heat');
    await pressButton('Find details');
    await screen.findByText(THE_HEAT.plot);

    await pressButton('Wrong match?');
    await pressButton('Restore automatic match');
    await screen.findByText(HEAT.plot);
    await pressButton('Wrong match?');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Heat');
  });

  test('removes the details and restores them', async () => {
    await openMovie();

    await pressButton('Wrong match?');
    await pressButton('Remove details');
    await screen.findByText('Details removed');
    expect(screen.queryByText(HEAT.plot)).toBeNull();

    await pressButton('Wrong match?');
    await pressButton('Restore automatic match');
    expect(await screen.findByText(HEAT.plot)).toBeOnTheScreen();
  });
});
