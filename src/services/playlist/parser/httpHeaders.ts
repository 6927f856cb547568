import type {HttpHeaders} from '../../../types/playlist';
import {decodeIfEncoded} from '../../urls/urlSyntax';

const USER_AGENT_KEY = /^(?:http-)?user-agent$/i;
const REFERER_KEY = /^(?:http-)?referr?er$/i;
const QUOTED_VALUE = /^(["'])(.*)\1$/;
const NON_ASCII_TEXT = /[\u00a0-\ud7ff]+/g;
const PRINTABLE_ASCII = /^[ -~]+$/;
/** `|User-Agent=`, but not the bar in `?ids=1|2`. */
const HEADER_SUFFIX = /\|\s?[\w-]+=/;

export function getHeaderName(key: string): keyof HttpHeaders | null {
  if (USER_AGENT_KEY.test(key)) {
    return 'User-Agent';
  }
  return REFERER_KEY.test(key) ? 'Referer' : null;
}

/**
 * Returns `headers` unchanged when `key` names no supported header, or when
 * `value` has a control character, which could start a second header.
 */
export function addHeader(
  headers: HttpHeaders | null,
  key: string,
  value: string,
): HttpHeaders | null {
  const name = getHeaderName(key.trim());
  if (name === null) {
    return headers;
  }
  // Android's HTTP client throws on a header value that is not ASCII.
  const text = value
    .trim()
    .replace(QUOTED_VALUE, '$2')
    .replace(NON_ASCII_TEXT, encodeURI);
  return PRINTABLE_ASCII.test(text) ? {...headers, [name]: text} : headers;
}

/** Adds the header in `key=value`. */
export function addOptionHeader(
  headers: HttpHeaders | null,
  option: string,
): HttpHeaders | null {
  const index = option.indexOf('=');
  return index === -1
    ? headers
    : addHeader(headers, option.slice(0, index), option.slice(index + 1));
}

function parseJsonEntries(json: string): [string, unknown][] {
  try {
    const value: unknown = JSON.parse(json);
    return typeof value === 'object' && value ? Object.entries(value) : [];
  } catch {
    return [];
  }
}

/** Adds the headers of a JSON object. Malformed JSON adds none. */
export function addJsonHeaders(
  headers: HttpHeaders | null,
  json: string,
): HttpHeaders | null {
  return parseJsonEntries(json).reduce(
    (result, [key, value]) =>
      typeof value === 'string' ? addHeader(result, key, value) : result,
    headers,
  );
}

/** Adds the headers in `|Key=value&Key=value`. */
export function addSuffixHeaders(
  headers: HttpHeaders | null,
  suffix: string,
): HttpHeaders | null {
  return suffix
    .split(/[&|]/)
    .map(decodeIfEncoded)
    .reduce(addOptionHeader, headers);
}

/** Returns the URL in `URL|Key=value`. */
export function removeHeaderSuffix(line: string): string {
  const index = line.includes('|') ? line.search(HEADER_SUFFIX) : -1;
  return index === -1 ? line : line.slice(0, index).trimEnd();
}
