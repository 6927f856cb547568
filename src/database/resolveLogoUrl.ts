import {URL} from 'whatwg-url-minimum';
import {addPlaylistCredentials} from './addPlaylistCredentials';
import type {StoredPlaylist} from './playlists';

const HTTP_URL_PATTERN = /^https?:\/\/[^/\s]/;

/**
 * Returns an absolute http(s) URL or null. On the playlist's own origin it has
 * the playlist's `user:password@`, so pass it to CachedImage only.
 */
export function resolveLogoUrl(
  logoUrl: string | null,
  {sourceUrl, baseUrl}: Pick<StoredPlaylist, 'sourceUrl' | 'baseUrl'>,
): string | null {
  const url = logoUrl === null ? null : toHttpUrl(logoUrl, baseUrl);
  return url === null ? null : addPlaylistCredentials(url, sourceUrl);
}

function toHttpUrl(url: string, baseUrl: string | null): string | null {
  if (HTTP_URL_PATTERN.test(url)) {
    return url;
  }
  const base = baseUrl === null ? null : URL.parse(baseUrl);
  const originAndPath = base ? base.origin + base.pathname : undefined;
  const resolvedUrl = URL.parse(url, originAndPath)?.href ?? '';
  return HTTP_URL_PATTERN.test(resolvedUrl) ? resolvedUrl : null;
}
