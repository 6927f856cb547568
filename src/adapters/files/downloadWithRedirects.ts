import {URL} from 'whatwg-url-minimum';
import {hasHttpScheme} from '../../services/urls/urlSyntax';
import type {DownloadResponse} from '../../types/device';
import {encodeRfc3986Url} from '../encodeRfc3986Url';
import {type DownloadJob, runDownloadJob} from './runDownloadJob';

const MAX_REDIRECT_COUNT = 20;
const REDIRECT_STATUS_CODES = [301, 302, 303, 307, 308];

function serializeUrl(url: URL): string {
  if (!hasHttpScheme(url.href)) {
    throw new Error('The URL scheme must be http or https');
  }
  return encodeRfc3986Url(url.origin + url.pathname + url.search);
}

/** Follows redirects, and sends job.headers only to the origin of job.url. */
export async function downloadWithRedirects(
  job: DownloadJob,
): Promise<DownloadResponse> {
  let url = new URL(job.url);
  const initialOrigin = url.origin;
  for (let count = 0; count <= MAX_REDIRECT_COUNT; count += 1) {
    const {statusCode, expectedBytes, location} = await runDownloadJob({
      ...job,
      url: serializeUrl(url),
      headers: url.origin === initialOrigin ? job.headers : {},
    });
    if (!REDIRECT_STATUS_CODES.includes(statusCode) || !location) {
      return {statusCode, expectedBytes, finalUrl: url.href};
    }
    url = new URL(location, url.href);
  }
  throw new Error(
    `The redirect count exceeds MAX_REDIRECT_COUNT (${MAX_REDIRECT_COUNT})`,
  );
}
