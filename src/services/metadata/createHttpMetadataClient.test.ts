import {createMetadataRecord} from '../../../test/fakes/FakeMetadataClient';
import {startLoopbackServer} from '../../../test/support/startLoopbackServer';
import type {MetadataQuery} from '../../types/metadata';
import {createHttpMetadataClient} from './createHttpMetadataClient';

const QUERY: MetadataQuery = {title: 'Heat', kind: 'movie'};
const RECORD = createMetadataRecord({title: 'Heat', rating: 8.3});

async function startBackend(statusCode: number, body = '', headers = {}) {
  const server = await startLoopbackServer((_, response) =>
    response.writeHead(statusCode, headers).end(body),
  );
  const client = createHttpMetadataClient(server.origin);
  return {
    server,
    fetchMetadata: (query = QUERY, signal = new AbortController().signal) =>
      client.fetchMetadata(query, signal),
  };
}

test('returns a valid record', async () => {
  const {fetchMetadata} = await startBackend(200, JSON.stringify(RECORD));

  expect(await fetchMetadata()).toEqual({status: 'found', record: RECORD});
});

test.each<[MetadataQuery, string]>([
  [QUERY, '/meta?title=Heat&kind=movie'],
  [
    {title: 'A&B+é #1', year: 2001, kind: 'show'},
    '/meta?title=A%26B%2B%C3%A9%20%231&year=2001&kind=show',
  ],
])('encodes %j', async (query, expectedPath) => {
  const {server, fetchMetadata} = await startBackend(404);

  await fetchMetadata(query);

  expect(server.requests.map(request => request.url)).toEqual([expectedPath]);
});

test.each([400, 404])('treats status %i as notFound', async statusCode => {
  const {fetchMetadata} = await startBackend(statusCode);

  expect(await fetchMetadata()).toEqual({status: 'notFound'});
});

test.each([
  ['a server error', 503, JSON.stringify(RECORD)],
  ['a captive portal page', 200, '<html>Sign in</html>'],
  ['a rating out of range', 200, JSON.stringify({...RECORD, rating: 83})],
  [
    'a script URL',
    200,
    JSON.stringify({...RECORD, trailerUrl: 'javascript:void(0)'}),
  ],
])('treats %s as unavailable', async (_, statusCode, body) => {
  const {fetchMetadata} = await startBackend(statusCode, body);

  expect(await fetchMetadata()).toEqual({
    status: 'unavailable',
    retryAfterMs: null,
  });
});

test.each([
  ['30', 30_000],
  ['Fri, 01 Jan 2100 00:00:00 GMT', expect.any(Number)],
  ['soon', null],
])('reads Retry-After: %s', async (header, retryAfterMs) => {
  const {fetchMetadata} = await startBackend(429, '', {'Retry-After': header});

  expect(await fetchMetadata()).toEqual({status: 'unavailable', retryAfterMs});
});

test('rejects when aborted', async () => {
  const {server, fetchMetadata} = await startBackend(200);
  const controller = new AbortController();
  server.setResponse(() => controller.abort());

  await expect(fetchMetadata(QUERY, controller.signal)).rejects.toMatchObject({
    name: 'AbortError',
  });
});
