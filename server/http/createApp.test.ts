import {
  EXAMPLE_META_PATH,
  startTestBackend,
} from '../../test/support/startTestBackend';

async function startRateLimitedBackend(trustedProxies: string[] = []) {
  const backend = await startTestBackend({
    rateLimitPerMinute: 1,
    posterRateLimitPerMinute: 1,
    trustedProxies,
  });
  await backend.fetchRecord();
  return backend;
}

test('a request above the rate limit returns 429 with Retry-After', async () => {
  const backend = await startRateLimitedBackend();

  const response = await backend.fetchPath(EXAMPLE_META_PATH);

  expect(response.status).toBe(429);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'retry-after': expect.stringMatching(/^[1-9]\d?$/),
    'cache-control': 'no-store',
    'access-control-allow-origin': '*',
  });
});

test('the health route is exempt from the rate limit', async () => {
  const backend = await startRateLimitedBackend();
  const response = await backend.fetchPath('/health');
  expect(await response.json()).toEqual({
    status: 'ok',
    titleCount: backend.titleCount,
  });
});

test('posters have a separate rate limit', async () => {
  const backend = await startRateLimitedBackend();
  expect((await backend.fetchPath('/p/unknown')).status).toBe(404);
  expect((await backend.fetchPath('/p/unknown')).status).toBe(429);
});

test.each([
  [['127.0.0.1'], 200],
  [[], 429],
])(
  'with trustedProxies %j, another forwarded client gets %i',
  async (trustedProxies, expectedStatus) => {
    const backend = await startRateLimitedBackend(trustedProxies);
    const response = await backend.fetchPath(EXAMPLE_META_PATH, {
      'x-forwarded-for': '192.0.2.1',
    });
    expect(response.status).toBe(expectedStatus);
  },
);
