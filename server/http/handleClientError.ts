import {maxHeaderSize} from 'node:http';
import type {Socket} from 'node:net';
import type {ConnectionError} from 'fastify';

/**
 * Answers a request that Node's HTTP parser rejects before routing. A parameter
 * above the parser's size limit thereby gets 400 like any oversized parameter.
 */
export function handleClientError(
  {code}: ConnectionError,
  socket: Socket,
): void {
  const body = JSON.stringify({
    message:
      code === 'HPE_HEADER_OVERFLOW'
        ? `URL and headers exceed ${maxHeaderSize} bytes`
        : `Invalid HTTP request (${code})`,
  });
  if (socket.writable) {
    socket.write(
      [
        'HTTP/1.1 400 Bad Request',
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${Buffer.byteLength(body)}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
