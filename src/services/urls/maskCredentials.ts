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
/** A path such as "/family.m3u", but not "/k3Xb91Qz.m3u". */
const WORD_FILE_PATH = /^\/[a-z_-]{1,16}\.m3u8?$/;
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
  const pathAndQuery = maskPath(pathname) + maskQuery(search);
  return `${protocol}//${userinfo}${host}${pathAndQuery}`;
}

function maskPath(pathname: string): string {
  return WORD_FILE_PATH.test(pathname)
    ? pathname
    : pathname.split('/').map(maskSegment).join('/');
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
