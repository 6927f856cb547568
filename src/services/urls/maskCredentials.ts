import {URL} from 'whatwg-url-minimum';
import {isAmbiguousSourceUrl} from './sourceUrl';
import {VIDEO_EXTENSION_PATTERN} from './urlSyntax';

const MASK = '•••';

/**
 * Providers put user names, passwords and tokens anywhere in a path, so only
 * segments that are known to be harmless stay visible.
 */
const GENERIC_NAME =
  /^(?:|api|channels|get|hls|index|iptv|lists?|live|m3u8?|m3u_plus|master|movies?|playlists?|series|streams?|timeshift|tv)$/i;
const FILE_EXTENSION = new RegExp(
  `\\.(?:m3u8?|php|txt|ts|${VIDEO_EXTENSION_PATTERN})$`,
  'i',
);

/** Hides userinfo, query values and path segments. Drops the fragment. */
export function maskCredentials(url: string): string {
  const parsedUrl = URL.parse(url);
  if (!parsedUrl?.host || isAmbiguousSourceUrl(url)) {
    return MASK;
  }
  const {protocol, username, password, host, pathname, search} = parsedUrl;
  const userinfo = username || password ? `${MASK}@` : '';
  const path = pathname.split('/').map(maskSegment).join('/');
  return `${protocol}//${userinfo}${host}${path}${maskQuery(search)}`;
}

function maskSegment(segment: string): string {
  const name = segment.replace(FILE_EXTENSION, '');
  return GENERIC_NAME.test(name) ? segment : MASK + segment.slice(name.length);
}

/** A parameter without a name, or with only base64 padding after it, is a token. */
function maskQuery(search: string): string {
  return search.replace(/[^?&]+/g, parameter => {
    const [namePrefix = ''] = /^[\w.-]+=(?=[^=])/.exec(parameter) ?? [];
    return namePrefix + MASK;
  });
}
