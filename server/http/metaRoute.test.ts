import {once} from 'node:events';
import {get} from 'node:http';
import {json} from 'node:stream/consumers';
import {
  EXAMPLE_META_PATH,
  startTestBackend,
} from '../../test/support/startTestBackend';

const MEDIA_FIELDS = {
  posterUrl: 'https://images.invalid/example.jpg',
  trailerUrl: 'https://videos.invalid/example',
};
const FORWARDED_HEADERS = {
  'x-forwarded-host': 'proxy.invalid',
  'x-forwarded-proto': 'https',
};

test("a match returns the record with media URLs on the backend's host", async () => {
  const fields = {rating: 7.4, plot: 'A short plot.', cast: ['A. Actor']};
  const backend = await startTestBackend(
    {extraImageHosts: ['images.invalid']},
    {...fields, ...MEDIA_FIELDS, genres: ['Drama']},
  );

  const response = await backend.fetchPath(EXAMPLE_META_PATH);

  expect(await response.json()).toEqual({
    ...fields,
    title: 'Example Film',
    year: 2019,
    genres: ['Drama'],
    posterUrl: expect.stringContaining(`${backend.url}/p/`),
    trailerUrl: expect.stringContaining(`${backend.url}/t/`),
    sources: [{name: 'Cueshelf', url: null, license: null}],
  });
});

test('unknown values are null or empty', async () => {
  const backend = await startTestBackend();
  expect(await backend.fetchRecord()).toMatchObject({
    rating: null,
    plot: null,
    genres: [],
    cast: [],
    posterUrl: null,
    trailerUrl: null,
  });
});

test('a poster on a host that is not allowed is null', async () => {
  const backend = await startTestBackend({}, MEDIA_FIELDS);
  expect(await backend.fetchRecord()).toMatchObject({posterUrl: null});
});

test.each(['', '&year='])(
  'the curated catalog answers without a year ("%s")',
  async yearParameter => {
    const backend = await startTestBackend();
    const record = await backend.fetchRecord(
      `/meta?title=la+casa+de+papel&kind=show${yearParameter}`,
    );
    expect(record).toMatchObject({title: 'Money Heist', year: 2017});
  },
);

test('no match returns a cacheable 404', async () => {
  const backend = await startTestBackend();
  const response = await backend.fetchPath('/meta?title=Example&kind=movie');
  expect(response.status).toBe(404);
  expect(response.headers.get('cache-control')).toBe('public, max-age=3600');
});

test.each([
  ['a missing title', 'kind=movie', /^title: /],
  ['a blank title', 'title=+&kind=movie', /^title: /],
  ['a repeated title', 'title=a&title=b&kind=movie', /^title: /],
  ['a long title', `title=${'a'.repeat(301)}&kind=movie`, /^title: .*300/],
  ['an oversized URL', `title=${'a'.repeat(20_000)}&kind=movie`, /exceed/],
  ['a hexadecimal year', 'title=a&year=0x7e3&kind=movie', /^year: /],
  ['a year out of range', 'title=a&year=19&kind=movie', /^year: .*1800/],
  ['an unknown kind', 'title=a&kind=channel', /^kind: .*movie.*show/],
])('%s returns 400 with the cause', async (_name, query, expectedMessage) => {
  const backend = await startTestBackend();
  const response = await backend.fetchPath(`/meta?${query}`);
  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    message: expect.stringMatching(expectedMessage),
  });
});

test.each([
  ['https://api.invalid/v1', 'https://api.invalid/v1/t/', 'public'],
  [null, 'http://other.invalid/t/', 'private'],
])(
  'with publicUrl %s, URLs start with %s and caching is %s',
  async (publicUrl, expectedPrefix, expectedScope) => {
    const backend = await startTestBackend({publicUrl}, MEDIA_FIELDS);

    // fetch does not send a custom Host header.
    const request = get(backend.url + EXAMPLE_META_PATH, {
      headers: {host: 'other.invalid'},
    });
    const [response] = await once(request, 'response');

    expect(response.headers['cache-control']).toBe(
      `${expectedScope}, max-age=86400`,
    );
    expect(await json(response)).toMatchObject({
      trailerUrl: expect.stringContaining(expectedPrefix),
    });
  },
);

test('forwarded headers are ignored by default', async () => {
  const backend = await startTestBackend({}, MEDIA_FIELDS);
  const record = await backend.fetchRecord(
    EXAMPLE_META_PATH,
    FORWARDED_HEADERS,
  );
  expect(record.trailerUrl).toContain(backend.url);
});

test("a trusted proxy's forwarded headers give the origin", async () => {
  const backend = await startTestBackend(
    {trustedProxies: ['127.0.0.1']},
    MEDIA_FIELDS,
  );
  const record = await backend.fetchRecord(
    EXAMPLE_META_PATH,
    FORWARDED_HEADERS,
  );
  expect(record.trailerUrl).toContain('https://proxy.invalid/t/');
});
