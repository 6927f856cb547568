import type {IncomingMessage, RequestListener, ServerResponse} from 'node:http';
import {json} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import type {Plugin} from 'vite';
import {z} from 'zod';

const downloadRequestSchema = z.object({
  url: z.url({protocol: /^https?$/}),
  headers: z.record(z.string(), z.string()),
});

const STREAM_HEADER_NAMES = [
  'Accept-Ranges',
  'Content-Length',
  'Content-Range',
  'Content-Type',
];

/** The upstream request ends when the browser closes `response`. */
function fetchUpstream(
  url: string,
  headers: Record<string, string>,
  response: ServerResponse,
): Promise<Response> {
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  return fetch(url, {headers, signal: controller.signal});
}

async function forwardDownload(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const {url, headers} = downloadRequestSchema.parse(await json(request));
  const upstream = await fetchUpstream(url, headers, response);

  const contentLength = upstream.headers.get('Content-Length');
  if (contentLength !== null && !upstream.headers.has('Content-Encoding')) {
    response.setHeader('X-Expected-Bytes', contentLength);
  }
  response.setHeader('X-Final-Url', upstream.url);
  response.statusCode = upstream.status;
  await pipeline(upstream.body ?? [], response);
}

/** request.url is /AUTHORIZATION/URL, so relative HLS segments resolve here too. */
async function forwardStream(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const [, authorization = '', ...urlParts] = (request.url ?? '').split('/');
  const {range} = request.headers;
  const headers = {
    Authorization: decodeURIComponent(authorization),
    // fetch decompresses the body, which would invalidate Content-Length.
    'Accept-Encoding': 'identity',
    ...(range && {Range: range}),
  };
  const upstream = await fetchUpstream(urlParts.join('/'), headers, response);

  for (const name of STREAM_HEADER_NAMES) {
    const value = upstream.headers.get(name);
    if (value !== null) {
      response.setHeader(name, value);
    }
  }
  response.statusCode = upstream.status;
  await pipeline(upstream.body ?? [], response);
}

/** Serves the preview page only; other sites cannot use it as a proxy. */
function createProxyHandler(
  forwardRequest: (
    request: IncomingMessage,
    response: ServerResponse,
  ) => Promise<void>,
): RequestListener {
  return (request, response) => {
    const port = request.socket.localPort ?? 0;
    const pageUrls = [`http://127.0.0.1:${port}/`, `http://localhost:${port}/`];
    // A video element sends Referer and no Origin.
    if (!pageUrls.some(url => request.headers.referer?.startsWith(url))) {
      response.writeHead(403).end('Referer must be the preview page');
      return;
    }
    // A destroyed connection reaches the app as a network error.
    forwardRequest(request, response).catch(() => response.destroy());
  };
}

export const handleDownloadRequest = createProxyHandler(forwardDownload);
export const handleStreamRequest = createProxyHandler(forwardStream);

export function createProxyPlugin(): Plugin {
  return {
    name: 'proxy',
    configureServer: server => {
      server.middlewares.use('/download', handleDownloadRequest);
      server.middlewares.use('/stream', handleStreamRequest);
    },
  };
}
