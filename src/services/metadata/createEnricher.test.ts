import {millisecondsInDay} from 'date-fns/constants';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {
  createMovieNames,
  createTestEnricher,
} from '../../../test/support/createTestEnricher';
import {flushPromises} from '../../../test/support/flushPromises';
import {deletePlaylist} from '../playlist/managePlaylists';

const THIRTY_DAYS_MS = 30 * millisecondsInDay;

describe('requests', () => {
  test('hold only the title, year and kind', async () => {
    const {client, library, restartScan} = await createTestEnricher([
      'EN - Heat (1995) FHD',
    ]);
    await library.addPlaylistText(
      buildPlaylist({
        channels: ['News'],
        episodes: ['Harbor S01E01', 'Harbor S01E02'],
      }),
    );

    await restartScan();

    expect(client.queries).toEqual([
      {title: 'Heat', year: 1995, kind: 'movie'},
      {title: 'Harbor', kind: 'show'},
    ]);
  });

  test.each([
    'http://media.test/movie/viewer/secret/1.mp4',
    'rtsp://viewer:secret@media.test/1',
    'Heat http://media.test/1.mp4?token=secret',
  ])('never hold the stream URL in the entry name %s', async name => {
    const {client, restartScan} = await createTestEnricher([name]);

    await restartScan();

    expect(JSON.stringify(client.queries)).not.toContain('secret');
  });

  test('follow the import order across scan batches', async () => {
    const names = createMovieNames(250).reverse();
    const {restartScan, listRequestedTitles} = await createTestEnricher(names);

    await restartScan();

    expect(listRequestedTitles()).toEqual(names);
  });

  test('start with the visible titles, shuffled', async () => {
    const names = createMovieNames(60);
    const {
      enricher,
      connectivity,
      restartScan,
      listMovies,
      listRequestedTitles,
    } = await createTestEnricher(names);
    connectivity.setConnected(false);
    await restartScan();

    enricher.prioritizeTitles(
      (await listMovies()).slice(30).map(title => title.contentKey),
    );
    await flushPromises();
    connectivity.setConnected(true);
    enricher.skipBackoff();
    await flushPromises();

    const firstTitles = listRequestedTitles().slice(0, 30);
    expect([...firstTitles].sort()).toEqual(names.slice(30));
    expect(firstTitles).not.toEqual(names.slice(30));
    expect(firstTitles).not.toEqual(names.slice(30).reverse());
    expect(listRequestedTitles().slice(30)).toEqual(names.slice(0, 30));
  });

  test('for a visible title that failed are repeated after the current batch', async () => {
    const {
      enricher,
      client,
      restartScan,
      advanceTime,
      listMovies,
      listRequestedTitles,
    } = await createTestEnricher(createMovieNames(250).reverse());
    client.setResponse('Film000', {status: 'unavailable', retryAfterMs: null});
    const [visibleTitle] = await listMovies();
    enricher.prioritizeTitles([visibleTitle.contentKey]);

    await restartScan();
    await advanceTime(2000);

    expect(listRequestedTitles().lastIndexOf('Film000')).toBe(101);
  });

  test('are aborted at once when Enrich is turned off', async () => {
    const {client, restartScan, setEnabled, advanceTime} =
      await createTestEnricher(createMovieNames(9));
    client.isUnresponsive = true;
    await restartScan();

    void setEnabled(false);
    expect(client.openRequests.size).toBe(0);

    await advanceTime(THIRTY_DAYS_MS);
    expect(client.queries).toHaveLength(4);
  });

  test('stop for the titles of a deleted playlist', async () => {
    const {client, library, playlist, restartScan} = await createTestEnricher(
      createMovieNames(9),
    );
    client.isUnresponsive = true;
    await restartScan();

    await deletePlaylist(library.context, playlist.id);
    await restartScan();
    client.respondTo('Film000');
    await flushPromises();

    expect(client.queries).toHaveLength(4);
  });
});

test('records that arrive during a transaction are saved together', async () => {
  const {enricher, library, listMovies} = await createTestEnricher(
    createMovieNames(60),
  );
  const {database} = library.context;
  const contentKeys = (await listMovies()).map(title => title.contentKey);
  const runTransaction = jest.spyOn(database, 'runTransaction');

  enricher.prioritizeTitles(contentKeys);
  await database.runTransaction(flushPromises);
  await flushPromises();

  expect(
    (await listMovies()).filter(title => title.metaStatus === 'pending'),
  ).toEqual([]);
  // The blocking transaction, the first records, and all later records.
  expect(runTransaction).toHaveBeenCalledTimes(3);
});

test('a record is saved within 1 s while its batch is incomplete', async () => {
  const {client, restartScan, advanceTime, listMovies} =
    await createTestEnricher(['Heat', 'Ronin']);
  client.addRecord({title: 'Heat', rating: 8.3});
  client.isUnresponsive = true;
  await restartScan();

  client.respondTo('Heat');
  await flushPromises();
  await advanceTime(1000);

  expect(await listMovies()).toMatchObject([
    {rating: 8.3},
    {metaStatus: 'pending'},
  ]);
});

describe('the cache', () => {
  test('keeps found and notFound results for 30 days', async () => {
    const {client, restartScan, advanceTime} = await createTestEnricher([
      'Heat',
      'Unknown',
    ]);
    client.addRecord({title: 'Heat'});
    await restartScan();

    await advanceTime(THIRTY_DAYS_MS - 1);
    await restartScan();
    expect(client.queries).toHaveLength(2);

    await advanceTime(1);
    await restartScan();
    expect(client.queries).toHaveLength(4);
  });

  test('keeps an expired record visible until it is replaced', async () => {
    const {client, restartScan, advanceTime, listMovies} =
      await createTestEnricher(['Heat']);
    client.addRecord({title: 'Heat', rating: 7});
    await restartScan();
    client.addRecord({title: 'Heat', rating: 8});
    client.isUnresponsive = true;

    await advanceTime(THIRTY_DAYS_MS);
    await restartScan();
    expect(await listMovies()).toMatchObject([{rating: 7}]);

    client.respondTo('Heat');
    await flushPromises();
    expect(await listMovies()).toMatchObject([{rating: 8}]);
  });

  test('applies to a newly imported title while Enrich is off', async () => {
    const {client, library, playlist, restartScan, setEnabled, listMovies} =
      await createTestEnricher(['Heat (1995)']);
    client.addRecord({title: 'Heat', rating: 8.3});
    await restartScan();
    await setEnabled(false);
    await deletePlaylist(library.context, playlist.id);

    await library.addPlaylistText(buildPlaylist({movies: ['HEAT (1995)']}));
    await restartScan();

    expect(await listMovies()).toMatchObject([{rating: 8.3}]);
    expect(client.queries).toHaveLength(1);
  });

  test('is cleared together with the grid columns', async () => {
    const {client, enricher, storage, restartScan, setEnabled, listMovies} =
      await createTestEnricher(['Heat']);
    client.addRecord({title: 'Heat', rating: 8.3});
    await restartScan();
    await setEnabled(false);

    await enricher.clearCache();

    expect(storage.values.size).toBe(0);
    expect(await listMovies()).toMatchObject([
      {metaStatus: 'pending', rating: null},
    ]);
  });
});

describe('a match correction', () => {
  const REPLACEMENT = {
    type: 'replaced',
    title: 'The Heat',
    year: 2013,
  } as const;

  async function createEnrichedLibrary() {
    const testEnricher = await createTestEnricher(['Heat']);
    testEnricher.client.addRecord({title: 'Heat', rating: 8.3});
    testEnricher.client.addRecord({title: 'The Heat', rating: 6.6});
    await testEnricher.restartScan();
    return testEnricher;
  }

  test.each([
    [REPLACEMENT, 6.6],
    [{type: 'removed'} as const, null],
  ])('%j survives clearing the cache', async (correction, rating) => {
    const {enricher, setCorrection, listMovies} = await createEnrichedLibrary();
    await setCorrection(correction);

    await enricher.clearCache();
    await flushPromises();

    expect(await listMovies()).toMatchObject([{rating}]);
  });

  test('removes the wrong details before the new ones arrive', async () => {
    const {client, setCorrection, listMovies} = await createEnrichedLibrary();
    client.isUnresponsive = true;

    await setCorrection(REPLACEMENT);

    expect(await listMovies()).toMatchObject([
      {metaStatus: 'pending', rating: null},
    ]);
  });

  test('reverts to the automatic match when it is deleted', async () => {
    const {setCorrection, listMovies} = await createEnrichedLibrary();
    await setCorrection({type: 'removed'});

    await setCorrection(null);

    expect(await listMovies()).toMatchObject([{rating: 8.3}]);
  });
});
