import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import type {BasicCredentials} from '../../types/library';
import {decodeIfEncoded} from './urlSyntax';

/** The userinfo ends at the authority's last "@", so a password can contain one. */
const USERINFO_PATTERN = /^([a-z][a-z\d+.-]*:\/\/)([^/?#]*)@/i;
const PERCENT_ENCODED_RUN = /(?:%[\da-f]{2})+/gi;

/** Removes `user:password@` from `url` and leaves the rest as written. */
export function splitCredentials(url: string): {
  url: string;
  credentials: BasicCredentials | null;
} {
  const [match = '', scheme = '', userinfo = ''] =
    USERINFO_PATTERN.exec(url) ?? [];
  // An empty userinfo is significant in multicast URLs such as udp://@239.0.0.1.
  if (userinfo === '') {
    return {url, credentials: null};
  }
  const [username = '', ...passwordParts] = userinfo.split(':');
  return {
    url: scheme + url.slice(match.length),
    credentials: {
      username: decodePercentEncoding(username),
      password: decodePercentEncoding(passwordParts.join(':')),
    },
  };
}

/** Returns the value of an Authorization header, with UTF-8 credentials. */
export function formatBasicAuthorization({
  username,
  password,
}: BasicCredentials): string {
  return `Basic ${toBase64(utf8fromStringLoose(`${username}:${password}`))}`;
}

/** Decodes each run separately, because a password can also have a literal "%". */
function decodePercentEncoding(text: string): string {
  return text.replace(PERCENT_ENCODED_RUN, decodeIfEncoded);
}
