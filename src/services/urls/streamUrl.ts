import {URL} from 'whatwg-url-minimum';
import {getUrlPath, getUrlType, hasVideoExtension} from './urlSyntax';

/** A channel is live unless its URL names a video file. */
export function isVideoFileUrl(url: string): boolean {
  return hasVideoExtension(getUrlPath(url));
}

/**
 * Resolves a relative URL against the playlist's URL, without its
 * `user:password@`. Any other URL is returned unchanged.
 */
export function resolveStreamUrl(
  url: string,
  sourceUrl: string | null,
): string {
  if (sourceUrl === null || getUrlType(url) !== 'relative') {
    return url;
  }
  const baseUrl = new URL(sourceUrl);
  baseUrl.username = '';
  baseUrl.password = '';
  // "./" keeps a colon in a file name from being read as a scheme.
  const reference = /^[/\\]/.test(url) ? url : `./${url}`;
  // Only "//host/path" with an invalid host fails; the player reports it.
  return URL.parse(reference, baseUrl.href)?.href ?? baseUrl.protocol + url;
}
