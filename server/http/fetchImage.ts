import {Readable} from 'node:stream';
import {USER_AGENT} from '../userAgent';
import {HttpError} from './httpError';
import type {HttpSettings} from './httpSettings';
import {isAllowedImageUrl} from './isAllowedImageUrl';

const MAX_REDIRECT_COUNT = 3;
const REDIRECT_STATUS_CODES = [301, 302, 303, 307, 308];
/** SVG is absent because it can contain scripts and references to other hosts. */
const RASTER_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
  'image/avif',
];

interface Image {
  contentType: string;
  body: Readable;
}

async function followRedirects(
  imageUrl: string,
  imageHosts: string[],
  signal: AbortSignal,
): Promise<Response> {
  let url = new URL(imageUrl);
  for (
    let redirectCount = 0;
    redirectCount <= MAX_REDIRECT_COUNT;
    redirectCount++
  ) {
    if (!isAllowedImageUrl(url.href, imageHosts)) {
      throw new HttpError(502, `Image host ${url.host} is not in IMAGE_HOSTS`);
    }
    const response = await fetch(url, {
      headers: {'user-agent': USER_AGENT, accept: RASTER_TYPES.join(', ')},
      redirect: 'manual',
      signal,
    });
    const location = response.headers.get('location');
    if (!location || !REDIRECT_STATUS_CODES.includes(response.status)) {
      return response;
    }
    await response.body?.cancel();
    url = new URL(location, url);
  }
  throw new HttpError(
    502,
    `Image host exceeded MAX_REDIRECT_COUNT (${MAX_REDIRECT_COUNT})`,
  );
}

function checkByteCount(byteCount: number, maxImageBytes: number): void {
  if (byteCount > maxImageBytes) {
    throw new HttpError(
      502,
      `Image exceeds MAX_IMAGE_BYTES (${maxImageBytes})`,
    );
  }
}

function getRasterType({headers}: Response): string {
  const mediaType = headers
    .get('content-type')
    ?.split(';')[0]
    ?.trim()
    .toLowerCase();
  if (!mediaType || !RASTER_TYPES.includes(mediaType)) {
    throw new HttpError(502, 'Content-Type is not a raster image type');
  }
  return mediaType;
}

/** Drops the message of a network error, which can contain the image URL. */
function convertError(error: unknown): HttpError {
  return error instanceof HttpError
    ? error
    : new HttpError(502, 'Connection to the image host failed');
}

async function* limitBody(
  chunks: AsyncIterable<Uint8Array>,
  maxImageBytes: number,
): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  try {
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      checkByteCount(byteCount, maxImageBytes);
      yield chunk;
    }
  } catch (error) {
    throw convertError(error);
  }
  if (byteCount === 0) {
    throw new HttpError(502, 'Image host returned an empty body');
  }
}

/**
 * Requests an image without any of the client's headers. The timeout covers the
 * redirects and the body. The promise and the body fail only with HttpError.
 * Aborting closeSignal releases the timer and the upstream connection.
 */
export async function fetchImage(
  imageUrl: string,
  {imageHosts, imageTimeoutMs, maxImageBytes}: HttpSettings,
  closeSignal: AbortSignal,
): Promise<Image> {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    const message = `Image host exceeded IMAGE_TIMEOUT_MS (${imageTimeoutMs})`;
    controller.abort(new HttpError(504, message));
  }, imageTimeoutMs);
  closeSignal.addEventListener('abort', () => {
    clearTimeout(timer);
    // A status below 500 keeps a client's disconnect out of the error log.
    controller.abort(new HttpError(499, 'Client closed the request'));
  });

  try {
    const response = await followRedirects(
      imageUrl,
      imageHosts,
      controller.signal,
    );
    const {status, headers, body} = response;
    if (status !== 200 || !body) {
      const message = `Image host returned status ${status}`;
      throw new HttpError(status === 404 ? 404 : 502, message);
    }
    checkByteCount(Number(headers.get('content-length')), maxImageBytes);
    return {
      contentType: getRasterType(response),
      body: Readable.from(limitBody(body, maxImageBytes)),
    };
  } catch (error) {
    throw convertError(error);
  }
}
