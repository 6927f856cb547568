import {URL} from 'whatwg-url-minimum';
import {formatBasicAuthorization, splitCredentials} from './credentials';
import {listUrlCandidates} from './listUrlCandidates';
import {hasHttpScheme} from './urlSyntax';

const MAX_SOURCE_URL_LENGTH = 8192;

/** Zero-width and direction marks that messaging apps insert around links. */
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
/** An address in quotes or brackets: <http://tv.test/a.m3u>. */
const ENCLOSED_TEXT = /^["'“‘«<(](.*)["'”’»>)]$/s;
/** "host:port" or "host.domain/" after optional userinfo, but not "12:30". */
const SCHEMELESS_ADDRESS =
  /^(?:[^\s/?#]*@)?(?=[\d.-]*\p{L}|(?:\d+\.){3})[^\s/@:.]+(?:(?:\.[^\s/@:]+)?:\d+(?:[/?]|$)|\.[^\s/@:]+\/)/u;
/** The URL parser would join two addresses, and send the second to the first. */
const SECOND_ADDRESS = /\shttps?:\/\//i;
const HOSTNAME = /^[\w.:[\]-]+$/;

export interface SourceUrl {
  /** Normalized, with its userinfo. A playlist stores this form. */
  url: string;
  /** Without userinfo and fragment. */
  requestUrl: string;
  /** Holds Authorization when `url` has userinfo. */
  headers: Record<string, string>;
  hostname: string;
}

/**
 * Parses a pasted or typed address. Returns null unless it is http or https and
 * has exactly one possible host.
 */
export function parseSourceUrl(text: string): SourceUrl | null {
  const [url, ...otherUrls] = listSourceUrlCandidates(text);
  const parsedUrl = url && otherUrls.length === 0 ? URL.parse(url) : null;
  if (!parsedUrl || !HOSTNAME.test(parsedUrl.hostname)) {
    return null;
  }
  parsedUrl.hash = '';
  const {url: requestUrl, credentials} = splitCredentials(parsedUrl.href);
  return {
    url: parsedUrl.href,
    requestUrl,
    headers: credentials
      ? {Authorization: formatBasicAuthorization(credentials)}
      : {},
    hostname: parsedUrl.hostname,
  };
}

/** True when a part of an unescaped password in `text` could be the host. */
export function isAmbiguousSourceUrl(text: string): boolean {
  return listSourceUrlCandidates(text).length > 1;
}

function listSourceUrlCandidates(text: string): string[] {
  if (text.length > MAX_SOURCE_URL_LENGTH) {
    return [];
  }
  const address = addMissingScheme(cleanPastedText(text));
  return hasHttpScheme(address) && !SECOND_ADDRESS.test(address)
    ? listUrlCandidates(address)
    : [];
}

function cleanPastedText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(ENCLOSED_TEXT, '$1')
    .trim()
    .replaceAll('&amp;', '&');
}

/** http, because providers and home servers often have no certificate. */
function addMissingScheme(address: string): string {
  return SCHEMELESS_ADDRESS.test(address) ? `http://${address}` : address;
}
