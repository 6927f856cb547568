import {startPlaylistServer} from '../../test/support/startPlaylistServer';
import {handleDownloadRequest} from './downloadProxyPlugin';

async function requestDownload(foreignOrigin?: string) {
  const upstream = await startPlaylistServer('#EXTM3U');
  const proxy = await startPlaylistServer(handleDownloadRequest);
  const response = await fetch(proxy.url, {
    method: 'POST',
    headers: {Origin: foreignOrigin ?? new URL(proxy.url).origin},
    body: JSON.stringify({url: upstream.url, headers: {}}),
  });
  return {upstream, response};
}

test('downloads for the preview page', async () => {
  const {response} = await requestDownload();

  expect(await response.text()).toBe('#EXTM3U');
});

test('refuses a request from another origin', async () => {
  const {upstream, response} = await requestDownload('https://other.test');

  expect(response.status).toBe(403);
  expect(upstream.requests).toEqual([]);
});
