import {URL} from 'whatwg-url-minimum';
import type {BasicCredentials} from '../../types/library';

/**
 * Returns `url` as native players require it: a lowercase scheme, and spaces and
 * non-ASCII characters percent-encoded. `credentials` become its userinfo.
 */
export function formatPlayerUrl(
  url: string,
  credentials: BasicCredentials | null,
): string {
  // The parser would drop the significant "@" of udp://@239.0.0.1.
  const encodedUrl = url.includes('://@') ? url : URL.parse(url)?.href ?? url;
  if (credentials === null) {
    return encodedUrl;
  }
  const userinfo = [credentials.username, credentials.password]
    .map(encodeURIComponent)
    .join(':');
  return encodedUrl.replace('://', `://${userinfo}@`);
}
