import {
  createMovieNames,
  createTestEnricher,
} from '../../../test/support/createTestEnricher';
import {flushPromises} from '../../../test/support/flushPromises';

const UNAVAILABLE = {status: 'unavailable', retryAfterMs: null} as const;

test('keeps 4 requests in flight', async () => {
  const {client, restartScan} = await createTestEnricher(createMovieNames(9));
  client.isUnresponsive = true;

  await restartScan();
  expect(client.queries).toHaveLength(4);

  client.respondTo('Film001');
  await flushPromises();
  expect(client.queries).toHaveLength(5);
  expect(client.openRequests.size).toBe(4);
});

test('aborts a request after 10 s and leaves its title pending', async () => {
  const {client, restartScan, advanceTime, listMovies} =
    await createTestEnricher(['Heat']);
  client.isUnresponsive = true;
  await restartScan();

  await advanceTime(9999);
  expect(client.openRequests.size).toBe(1);
  await advanceTime(1);

  expect(client.openRequests.size).toBe(0);
  expect(await listMovies()).toMatchObject([{metaStatus: 'pending'}]);
});

test('retries with a delay that doubles from 2 s to at most 5 min', async () => {
  const {client, restartScan, advanceTime} = await createTestEnricher(['Heat']);
  client.setResponse('Heat', UNAVAILABLE);
  await restartScan();

  for (const delaySec of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]) {
    const requestCount = client.queries.length;
    await advanceTime(delaySec * 1000 - 1);
    expect(client.queries).toHaveLength(requestCount);
    await advanceTime(1);
    expect(client.queries).toHaveLength(requestCount + 1);
  }
});

test('continues past titles that always fail', async () => {
  const names = createMovieNames(6);
  const {client, restartScan, advanceTime, listMovies} =
    await createTestEnricher(names);
  names.slice(0, 4).forEach(name => client.setResponse(name, UNAVAILABLE));

  await restartScan();
  await advanceTime(2000);

  expect((await listMovies()).slice(4)).toMatchObject([
    {metaStatus: 'notFound'},
    {metaStatus: 'notFound'},
  ]);
});

test('honors Retry-After, also when the backoff is skipped', async () => {
  const {client, enricher, restartScan, advanceTime} = await createTestEnricher(
    ['Heat'],
  );
  client.setResponse('Heat', {status: 'unavailable', retryAfterMs: 60_000});
  await restartScan();

  enricher.skipBackoff();
  await advanceTime(59_999);
  expect(client.queries).toHaveLength(1);

  await advanceTime(1);
  expect(client.queries).toHaveLength(2);
});

test('retries at once when the backoff is skipped', async () => {
  const {client, enricher, restartScan} = await createTestEnricher(['Heat']);
  client.setResponse('Heat', UNAVAILABLE);
  await restartScan();

  enricher.skipBackoff();
  await flushPromises();

  expect(client.queries).toHaveLength(2);
});

test('does not repeat a running request when the scan restarts', async () => {
  const {client, restartScan, listMovies} = await createTestEnricher(['Heat']);
  client.isUnresponsive = true;
  await restartScan();

  await restartScan();
  client.respondTo('Heat');
  await flushPromises();

  expect(client.queries).toHaveLength(1);
  expect(await listMovies()).toMatchObject([{metaStatus: 'notFound'}]);
});

test('reports a full cache and recovers when storage is free', async () => {
  const {storage, onStorageError, restartScan, advanceTime, listMovies} =
    await createTestEnricher(['Heat']);
  storage.isFull = true;
  await restartScan();
  expect(onStorageError).toHaveBeenCalledTimes(1);
  expect(await listMovies()).toMatchObject([{metaStatus: 'pending'}]);

  storage.isFull = false;
  await advanceTime(2000);

  expect(await listMovies()).toMatchObject([{metaStatus: 'notFound'}]);
});
