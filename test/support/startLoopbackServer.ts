import {once} from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {registerCleanup} from './registerCleanup';

/** An HTTP server on a free port that is closed after the current test. */
export async function startLoopbackServer(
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
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function setResponse(response: string | RequestListener) {
    currentResponse = response;
  }

  function closeServer() {
    server.closeAllConnections();
    server.close();
  }
  registerCleanup(closeServer);

  return {
    host,
    origin: `http://${host}`,
    requests,
    setResponse,
    /** Resolves to the response of the next request, for the test to end. */
    deferResponse: () =>
      new Promise<ServerResponse>(resolve =>
        setResponse((_, response) => resolve(response)),
      ),
    close: closeServer,
  };
}
