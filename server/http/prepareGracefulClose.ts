import type {Socket} from 'node:net';
import type {FastifyInstance} from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 50;
const SHUTDOWN_TIMEOUT_MS = 10_000;

/**
 * Returns a function that closes `app` once the requests in flight are answered.
 * app.close() alone also waits for the timeouts of connections that become idle
 * later or have not sent a request.
 */
export function prepareGracefulClose(
  app: FastifyInstance,
): () => Promise<void> {
  const sockets = new Set<Socket>();
  app.server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeUnusedConnections(): void {
    app.server.closeIdleConnections();
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
  }

  return async () => {
    const idleTimer = setInterval(
      closeUnusedConnections,
      IDLE_CHECK_INTERVAL_MS,
    );
    const shutdownTimer = setTimeout(
      () => app.server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    try {
      await app.close();
    } finally {
      clearInterval(idleTimer);
      clearTimeout(shutdownTimer);
    }
  };
}
