import type {IncomingMessage, ServerResponse} from 'node:http';
import {json} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import type {Plugin} from 'vite';
import {z} from 'zod';

const downloadRequestSchema = z.object({
  url: z.url({protocol: /^https?$/}),
  headers: z.record(z.string(), z.string()),
});

async function forwardDownload(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const {url, headers} = downloadRequestSchema.parse(await json(request));
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  const upstream = await fetch(url, {headers, signal: controller.signal});

  const contentLength = upstream.headers.get('Content-Length');
  if (contentLength !== null && !upstream.headers.has('Content-Encoding')) {
    response.setHeader('X-Expected-Bytes', contentLength);
  }
  response.setHeader('X-Final-Url', upstream.url);
  response.statusCode = upstream.status;
  await pipeline(upstream.body ?? [], response);
}

/** Serves the preview page only; other sites cannot use it as a proxy. */
export function handleDownloadRequest(
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const port = request.socket.localPort ?? 0;
  const ownOrigins = [`http://127.0.0.1:${port}`, `http://localhost:${port}`];
  if (!ownOrigins.includes(request.headers.origin ?? '')) {
    response.writeHead(403).end('Origin must be the preview server');
    return;
  }
  // A destroyed connection reaches the app as a network error.
  forwardDownload(request, response).catch(() => response.destroy());
}

export function createDownloadProxyPlugin(): Plugin {
  return {
    name: 'download-proxy',
    configureServer: server => {
      server.middlewares.use('/download', handleDownloadRequest);
    },
  };
}
