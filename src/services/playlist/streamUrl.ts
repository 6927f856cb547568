import {URL} from 'whatwg-url-minimum';

export const VIDEO_EXTENSION = /\.(?:mp4|mkv|avi|mov|m4v|webm)$/i;

// A scheme has at least two characters, and "Note: text" is not a URL.
const SCHEME = '[a-z][a-z\\d+.-]+:\\S';
// Windows drive and UNC paths are local files, like the file scheme.
const BLOCKED_PREFIX = '(?:file|content|data|javascript):|[a-z]:\\S|\\\\\\\\';
const ABSOLUTE_URL = new RegExp(`^(?!${BLOCKED_PREFIX})${SCHEME}`, 'i');
const BLOCKED_URL = new RegExp(`^(?:${BLOCKED_PREFIX})`, 'i');
const SLASH_OR_EXTENSION = /\/|\S\.(?:[a-z][a-z\d]{1,4}|3gp)(?:$|[?#])/i;
// A URL parser drops tabs and control characters, so it would find a scheme in
// "fi\tle:/a". The first segment of a relative URL has no colon (RFC 3986, 4.2).
const COLON_IN_FIRST_SEGMENT = /^[^/?#:]*:/;
const ORIGIN_AND_PATH = /^(?:[^/?#]*\/\/[^/?#]*)?([^?#]*)/;
const IMAGE_URL = /^(?:https?:\/\/|data:image\/)/i;

/** Uses no URL parser, which is too slow to call for each entry of an import. */
export function getUrlType(
  text: string,
): 'absolute' | 'relative' | 'blocked' | 'invalid' {
  if (ABSOLUTE_URL.test(text)) {
    return 'absolute';
  }
  if (BLOCKED_URL.test(text)) {
    return 'blocked';
  }
  return SLASH_OR_EXTENSION.test(text) && !COLON_IN_FIRST_SEGMENT.test(text)
    ? 'relative'
    : 'invalid';
}

/** Returns the URL without origin, query and fragment. */
export function getUrlPath(url: string): string {
  return ORIGIN_AND_PATH.exec(url)?.[1] ?? '';
}

/** A channel is live unless its URL names a video file. */
export function isVideoFileUrl(url: string): boolean {
  return VIDEO_EXTENSION.test(getUrlPath(url));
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
  // Only "//host/path" with an invalid host fails; the player reports it.
  return URL.parse(url, baseUrl.href)?.href ?? baseUrl.protocol + url;
}

/** Returns null unless the logo resolves to a web address or an inline image. */
export function resolveLogoUrl(
  url: string | null,
  sourceUrl: string | null,
): string | null {
  if (url === null) {
    return null;
  }
  const resolvedUrl = resolveStreamUrl(url, sourceUrl);
  return IMAGE_URL.test(resolvedUrl) ? resolvedUrl : null;
}
