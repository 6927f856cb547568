import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {createTestDependencies} from '../../../test/support/createTestDependencies';
import {advanceClock} from '../../../test/support/deviceActions';
import {
  renderAppWithPlaylist,
  restartApp,
} from '../../../test/support/renderApp';
import {
  listCardLabels,
  listImages,
  renderMovieGrid,
  selectSort,
  setMinRating,
} from '../../../test/support/titleActions';
import {
  pressButton,
  selectTab,
  toggleSwitch,
} from '../../../test/support/userActions';

const POSTER_URL = 'https://backend.test/p/birch';
const LIBRARY = {
  movies: ['Alder (2001)', 'Birch (2002)'],
  records: [
    {title: 'Birch', rating: 8, genres: ['Drama'], posterUrl: POSTER_URL},
  ],
};
const ALDER = 'Alder, 2001';
const BIRCH = 'Birch, 2002, Rated 8.0';

function expectCards(labels: string[]) {
  return waitFor(() => expect(listCardLabels()).toEqual(labels));
}

test('a library without movies offers Add Playlist', async () => {
  await renderAppWithPlaylist(buildPlaylist({channels: ['News']}));

  await selectTab('Movies');

  await screen.findByText('No movies yet');
  expect(screen.getByRole('button', {name: 'Add Playlist'})).toBeOnTheScreen();
});

test('the sort order survives a restart', async () => {
  const dependencies = await renderMovieGrid(LIBRARY);
  await selectSort('Recently added');

  await restartApp(dependencies);
  await selectTab('Movies');

  await expectCards([BIRCH, ALDER]);
});

describe('the filter', () => {
  beforeEach(async () => {
    await renderMovieGrid(LIBRARY);
    await pressButton('Filter');
  });

  test('by genre excludes titles without details', async () => {
    await pressButton('Drama');
    await pressButton('Show 1 movie');

    await expectCards([BIRCH]);
  });

  test('by year uses the year in the entry name', async () => {
    await pressButton('To, Any');
    await fireEventAsync.press(await screen.findByLabelText('2001'));
    await pressButton('Show 1 movie');

    await expectCards([ALDER]);
  });

  test('without a match offers a reset', async () => {
    await setMinRating(9);
    await pressButton('No movies match');
    await pressButton('Reset filter');

    await expectCards([ALDER, BIRCH]);
  });
});

test('the filter selects a playlist group', async () => {
  await renderAppWithPlaylist(
    buildPlaylist(LIBRARY).replace('Films', 'Classics'),
  );
  await selectTab('Movies');

  await pressButton('Filter');
  await pressButton('Playlist group, All');
  await pressButton('Classics');
  await pressButton('Show 1 movie');

  await expectCards([ALDER]);
});

describe('an arriving record', () => {
  test('reorders the grid only when the user asks', async () => {
    const {metadataClient} = await renderMovieGrid({
      ...LIBRARY,
      isUnresponsive: true,
    });
    await selectSort('Rating');
    await expectCards([ALDER, 'Birch, 2002']);

    metadataClient.respondTo('Birch');
    await expectCards([ALDER, BIRCH]);

    await pressButton('New details · Update');
    await expectCards([BIRCH, ALDER]);
  });

  test('joins the grid when an unchanged filter is applied again', async () => {
    const {metadataClient, clock} = await renderMovieGrid({
      ...LIBRARY,
      isUnresponsive: true,
    });
    await pressButton('Filter');
    await setMinRating(7);
    await pressButton('No movies match');
    await screen.findByText('Nothing matches this filter');
    await act(async () => metadataClient.respondTo('Birch'));
    await advanceClock(clock, 1000);

    await pressButton(/^Filter/);
    await pressButton('Show 1 movie');

    await expectCards([BIRCH]);
    expect(screen.queryByText('New details · Update')).toBeNull();
  });

  test('updates the open filter sheet', async () => {
    const {metadataClient, clock} = await renderMovieGrid({
      ...LIBRARY,
      isUnresponsive: true,
    });
    await pressButton('Filter');
    await screen.findByText('Details loaded for 0 of 2');

    await act(async () => metadataClient.respondTo('Birch'));
    await advanceClock(clock, 1000);

    expect(
      await screen.findByText('Details loaded for 1 of 2'),
    ).toBeOnTheScreen();
  });
});

test('a grid sorted by rating offers an update after Remove details', async () => {
  await renderMovieGrid(LIBRARY);
  await selectSort('Rating');
  await expectCards([BIRCH, ALDER]);
  await pressButton(BIRCH);
  await pressButton('Wrong match?');
  await pressButton('Remove details');
  await pressButton('Back');

  await pressButton('New details · Update');

  await expectCards([ALDER, 'Birch, 2002']);
});

describe('enrichment', () => {
  test('waits for the connection to return', async () => {
    const dependencies = createTestDependencies();
    const {connectivity, metadataClient} = dependencies;
    metadataClient.addRecord(LIBRARY.records[0]);
    connectivity.setConnected(false);
    await renderAppWithPlaylist(buildPlaylist(LIBRARY), dependencies);
    await expectCards([ALDER, 'Birch, 2002']);
    expect(metadataClient.queries).toEqual([]);

    connectivity.setConnected(true);

    await expectCards([ALDER, BIRCH]);
  });

  test('continues after a restart with the pending titles only', async () => {
    const dependencies = await renderMovieGrid({
      ...LIBRARY,
      isUnresponsive: true,
    });
    const {metadataClient} = dependencies;
    await act(async () => metadataClient.respondTo('Alder'));
    metadataClient.isUnresponsive = false;

    await restartApp(dependencies);

    await expectCards([ALDER, BIRCH]);
    expect(metadataClient.queries.slice(2)).toMatchObject([{title: 'Birch'}]);
  });

  test('turned off keeps the details and reads posters from the cache only', async () => {
    await renderMovieGrid(LIBRARY);

    await selectTab('Settings');
    await toggleSwitch('Enrich Movies and Shows');
    await selectTab('Movies');

    await expectCards([ALDER, BIRCH]);
    expect(listImages()).toMatchObject([{url: POSTER_URL, isCacheOnly: true}]);
  });
});

test('Clear cache removes the details and the images', async () => {
  const {imageCache, metadataCacheStorage} = await renderMovieGrid(LIBRARY);
  await selectTab('Settings');
  await toggleSwitch('Enrich Movies and Shows');

  await pressButton(/^Clear cache/);
  await pressButton('Clear');
  await screen.findByText('Cache cleared');
  await selectTab('Movies');

  await expectCards([ALDER, 'Birch, 2002']);
  expect(metadataCacheStorage.values.size).toBe(0);
  expect(imageCache.clear).toHaveBeenCalled();
});
