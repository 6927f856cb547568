import {URL} from 'whatwg-url-minimum';
import {formatBasicAuthorization, splitCredentials} from './credentials';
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
/** Unlike a URL parser, this reads past delimiters, up to the first "@host/". */
const RAW_USERINFO = /(?<=^https?:\/\/)[^/?#:[]*:.*?(?=@[\w.:-]+\/)/i;
/** "http://ann:/ss@tv.test", which a URL parser reads as the host "ann". */
const EMPTY_PORT = /^https?:\/\/[^/?#:]*:[/?\\]/i;
const URL_DELIMITERS = /[/?#\\]/g;
const CREDENTIAL_PARAMETER = /[?&](?:username|password)=[^&]*/gi;

export interface SourceUrl {
  /** Normalized, with its userinfo. A playlist stores this form. */
  url: string;
  /** Without userinfo and fragment. */
  requestUrl: string;
  /** Holds Authorization when `url` has userinfo. */
  headers: Record<string, string>;
  hostname: string;
}

/** Parses a pasted or typed address. Returns null unless it is http or https. */
export function parseSourceUrl(text: string): SourceUrl | null {
  if (text.length > MAX_SOURCE_URL_LENGTH) {
    return null;
  }
  const address = addMissingScheme(cleanPastedText(text));
  const isOneHttpUrl = hasHttpScheme(address) && !SECOND_ADDRESS.test(address);
  const parsedUrl = isOneHttpUrl ? URL.parse(escapeCredentials(address)) : null;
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

function cleanPastedText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(ENCLOSED_TEXT, '$1')
    .trim()
    .replaceAll('&amp;', '&');
}

/**
 * Escapes the delimiters in a password. "#" is always literal there, because a
 * playlist has no fragments; "/" and "?" only when the URL is otherwise invalid.
 */
function escapeCredentials(address: string): string {
  const escapeHashes = (text: string): string => text.replaceAll('#', '%23');
  const escapedAddress = address
    .replace(RAW_USERINFO, escapeHashes)
    .replace(CREDENTIAL_PARAMETER, escapeHashes);
  return URL.parse(escapedAddress) && !EMPTY_PORT.test(address)
    ? escapedAddress
    : escapedAddress.replace(RAW_USERINFO, userinfo =>
        userinfo.replace(URL_DELIMITERS, encodeURIComponent),
      );
}

/** http, because providers and home servers often have no certificate. */
function addMissingScheme(address: string): string {
  return SCHEMELESS_ADDRESS.test(address) ? `http://${address}` : address;
}
