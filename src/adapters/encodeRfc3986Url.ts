/** "http://user@host:80". */
const AUTHORITY_PREFIX = /^[^/]*\/\/[^/?#]*/;
/** For example " ", "[" and "é", or a "%" that starts no escape sequence. */
const INVALID_CHARACTERS = /[^\w.~!$&'()*+,;=:@/?#%-]+|%(?![\da-f]{2})/gi;

/**
 * Percent-encodes what RFC 3986 forbids after the authority, such as the brackets
 * that WHATWG serialization keeps. Given such a character, NSURL can return nil
 * on iOS 16, and encodes every "%" a second time from iOS 17.
 */
export function encodeRfc3986Url(url: string): string {
  const prefix = AUTHORITY_PREFIX.exec(url)?.[0] ?? '';
  const remainder = url.slice(prefix.length);
  return prefix + remainder.replace(INVALID_CHARACTERS, encodeURIComponent);
}
