import {readServerOptions} from './readServerOptions';

test('unset and empty variables give the defaults', () => {
  expect(readServerOptions({PORT: '', PUBLIC_URL: ''})).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    publicUrl: null,
  });
});

test('a trailing slash is removed from PUBLIC_URL', () => {
  const {publicUrl} = readServerOptions({PUBLIC_URL: 'https://api.invalid/'});
  expect(publicUrl).toBe('https://api.invalid');
});

test('IMAGE_HOSTS is normalized to a list of lowercase hosts', () => {
  const {imageHosts} = readServerOptions({
    IMAGE_HOSTS: 'A.invalid, b.invalid:8080,',
  });
  expect(imageHosts).toEqual(['a.invalid', 'b.invalid:8080']);
});

test('an empty IMAGE_HOSTS allows no host', () => {
  expect(readServerOptions({IMAGE_HOSTS: ''}).imageHosts).toEqual([]);
});

test.each([
  ['PORT', 'http'],
  ['PUBLIC_URL', 'api.invalid'],
  ['IMAGE_HOSTS', 'https://a.invalid'],
  ['IMAGE_TIMEOUT_MS', '9999999999'],
  ['TRUSTED_PROXIES', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readServerOptions({[name]: value})).toThrow(name);
});
