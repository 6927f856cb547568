import {once} from 'node:events';
import type {RequestListener, ServerResponse} from 'node:http';
import {startLoopbackServer} from '../../test/support/startLoopbackServer';
import {startTestBackend} from '../../test/support/startTestBackend';
import type {ServerOptions} from '../startServer';

const PNG_HEADERS = {'content-type': 'image/png'};

function createListener(
  statusCode: number,
  headers = {},
  body = 'pixels',
): RequestListener {
  return (_request, response) =>
    response.writeHead(statusCode, headers).end(body);
}

async function startPosterBackend(
  listener: RequestListener,
  options: Partial<ServerOptions> = {},
) {
  const imageServer = await startLoopbackServer(listener);
  const backend = await startTestBackend(
    {extraImageHosts: [imageServer.host], ...options},
    {posterUrl: `${imageServer.origin}/example.png`},
  );
  const posterPath = new URL(String((await backend.fetchRecord()).posterUrl))
    .pathname;
  return {
    backend,
    imageServer,
    fetchPoster: (headers = {}) => backend.fetchPath(posterPath, headers),
  };
}

/** The image host has sent "pix" and keeps its response open. */
async function fetchPartialPoster(options: Partial<ServerOptions> = {}) {
  const upstreamResponses: ServerResponse[] = [];
  const {backend, fetchPoster} = await startPosterBackend(
    (_request, response) => {
      response.writeHead(200, PNG_HEADERS).write('pix');
      upstreamResponses.push(response);
    },
    options,
  );
  const response = await fetchPoster();
  return {
    backend,
    response,
    upstreamResponse: upstreamResponses[0] as ServerResponse,
  };
}

describe('/p/:id', () => {
  test('returns the image with its type and cache headers', async () => {
    const {fetchPoster} = await startPosterBackend(
      createListener(200, PNG_HEADERS),
    );

    const response = await fetchPoster();

    expect(await response.text()).toBe('pixels');
    expect(Object.fromEntries(response.headers)).toMatchObject({
      ...PNG_HEADERS,
      'cache-control': 'public, max-age=2592000',
      'x-content-type-options': 'nosniff',
    });
  });

  test("does not forward the image host's cookie", async () => {
    const {fetchPoster} = await startPosterBackend(
      createListener(200, {...PNG_HEADERS, 'set-cookie': 'id=1'}),
    );

    expect((await fetchPoster()).headers.get('set-cookie')).toBeNull();
  });

  test("sends none of the client's headers to the image host", async () => {
    const {fetchPoster, imageServer} = await startPosterBackend(
      createListener(200, PNG_HEADERS),
    );

    await fetchPoster({
      'user-agent': 'client-value',
      cookie: 'client-value',
      'x-forwarded-for': 'client-value',
    });

    expect(imageServer.requests).toHaveLength(1);
    expect(imageServer.requests[0]?.rawHeaders).not.toContain('client-value');
  });

  test.each([
    [true, 200, 1],
    [false, 502, 0],
  ])(
    'a redirect with isAllowed=%s returns %i',
    async (isAllowed, expectedStatus, expectedRequestCount) => {
      const target = await startLoopbackServer(
        createListener(200, PNG_HEADERS),
      );
      const {fetchPoster} = await startPosterBackend(
        createListener(302, {location: target.origin}),
        {
          imageHosts: isAllowed ? [target.host] : [],
        },
      );

      expect((await fetchPoster()).status).toBe(expectedStatus);
      expect(target.requests).toHaveLength(expectedRequestCount);
    },
  );

  test.each<[string, number, RequestListener]>([
    ['SVG', 502, createListener(200, {'content-type': 'image/svg+xml'})],
    ['HTML', 502, createListener(200, {'content-type': 'text/html'})],
    ['a redirect loop', 502, createListener(302, {location: '/again'})],
    ['a server error', 502, createListener(500, PNG_HEADERS)],
    ['a deleted image', 404, createListener(404)],
    ['an empty image', 502, createListener(200, PNG_HEADERS, '')],
    [
      'a declared size above maxImageBytes',
      502,
      createListener(200, {...PNG_HEADERS, 'content-length': 11}),
    ],
    [
      'a first chunk above maxImageBytes',
      502,
      createListener(200, PNG_HEADERS, 'x'.repeat(11)),
    ],
    ['a reset connection', 502, request => request.socket.destroy()],
  ])(
    '%s returns an uncacheable %i',
    async (_name, expectedStatus, listener) => {
      const {fetchPoster} = await startPosterBackend(listener, {
        maxImageBytes: 10,
      });

      const response = await fetchPoster();

      expect(response.status).toBe(expectedStatus);
      expect(response.headers.get('cache-control')).toBe('no-store');
    },
  );

  test('a timeout returns 504', async () => {
    const {fetchPoster} = await startPosterBackend(jest.fn(), {
      imageTimeoutMs: 50,
    });

    expect((await fetchPoster()).status).toBe(504);
  });

  test('the error log has no title, id or address', async () => {
    const {fetchPoster, backend} = await startPosterBackend(jest.fn(), {
      imageTimeoutMs: 50,
    });

    await fetchPoster();

    expect(backend.logLines).toEqual([
      '504 /p/:id: Image host exceeded IMAGE_TIMEOUT_MS (50)',
    ]);
  });

  test('a body that exceeds maxImageBytes is aborted, not completed', async () => {
    const {response, upstreamResponse} = await fetchPartialPoster({
      maxImageBytes: 5,
    });

    upstreamResponse.end('els');

    await expect(response.text()).rejects.toMatchObject({
      message: 'terminated',
    });
  });

  test('a client that disconnects ends the upstream request', async () => {
    const {response, upstreamResponse} = await fetchPartialPoster({
      imageTimeoutMs: 600_000,
    });

    await Promise.all([
      once(upstreamResponse, 'close'),
      response.body?.cancel(),
    ]);

    expect(upstreamResponse.destroyed).toBe(true);
  });

  test('shutdown lets an image in flight finish', async () => {
    const {backend, response, upstreamResponse} = await fetchPartialPoster();

    const closePromise = backend.close();
    upstreamResponse.end('els');

    expect(await response.text()).toBe('pixels');
    await closePromise;
  });
});

describe('/t/:id', () => {
  test('redirects to the trailer', async () => {
    const backend = await startTestBackend(
      {},
      {trailerUrl: 'https://videos.invalid/予告?v=1'},
    );
    const {trailerUrl} = await backend.fetchRecord();

    const response = await backend.fetchPath(
      new URL(String(trailerUrl)).pathname,
    );

    expect(response.status).toBe(302);
    expect(response.headers.get('location')).toBe(
      'https://videos.invalid/%E4%BA%88%E5%91%8A?v=1',
    );
  });
});

test.each(['/p/unknown', '/t/unknown', '/unknown'])(
  '%s returns 404',
  async urlPath => {
    const backend = await startTestBackend();
    expect((await backend.fetchPath(urlPath)).status).toBe(404);
  },
);
