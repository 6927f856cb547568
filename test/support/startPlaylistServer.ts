import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {registerCleanup} from './registerCleanup';

/** A loopback server that answers every path with a body or a handler. */
export async function startPlaylistServer(
  initialResponse: string | RequestListener,
) {
  let currentResponse = initialResponse;
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    if (typeof currentResponse === 'string') {
      response.end(currentResponse);
    } else {
      currentResponse(request, response);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function closeServer() {
    server.closeAllConnections();
    server.close();
  }
  registerCleanup(closeServer);

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/list.m3u`,
    requests,
    setResponse: (response: string | RequestListener) => {
      currentResponse = response;
    },
    close: closeServer,
  };
}
