import {startLoopbackServer} from '../../test/support/startLoopbackServer';
import {startPlaylistServer} from '../../test/support/startPlaylistServer';
import {handleDownloadRequest, handleStreamRequest} from './proxyPlugin';

function requestDownload(proxyOrigin: string, url: string, referer: string) {
  return fetch(proxyOrigin, {
    method: 'POST',
    headers: {referer},
    body: JSON.stringify({url, headers: {}}),
  });
}

function requestStream(proxyOrigin: string, url: string, referer: string) {
  return fetch(`${proxyOrigin}/Basic%20YTpi/${url}`, {headers: {referer}});
}

describe.each([
  ['download', handleDownloadRequest, requestDownload],
  ['stream', handleStreamRequest, requestStream],
])('a %s request', (_, handleRequest, sendRequest) => {
  async function requestFromPage(foreignReferer?: string) {
    const upstream = await startPlaylistServer('#EXTM3U');
    const proxy = await startLoopbackServer(handleRequest);
    const response = await sendRequest(
      proxy.origin,
      upstream.url,
      foreignReferer ?? `${proxy.origin}/`,
    );
    return {upstream, response};
  }

  test('is forwarded for the preview page', async () => {
    const {response} = await requestFromPage();

    expect(await response.text()).toBe('#EXTM3U');
  });

  test.each(['https://other.test/', ''])(
    'is refused with the Referer "%s"',
    async referer => {
      const {upstream, response} = await requestFromPage(referer);

      expect(response.status).toBe(403);
      expect(upstream.requests).toEqual([]);
    },
  );
});
