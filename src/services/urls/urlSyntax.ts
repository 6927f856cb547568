/** URL helpers without a URL parser, which is too slow to run for each entry. */

/** Regular expression source, without the dot. */
export const VIDEO_EXTENSION_PATTERN = 'mp4|mkv|avi|mov|m4v|webm';

const VIDEO_EXTENSION = new RegExp(`^\\.(?:${VIDEO_EXTENSION_PATTERN})$`, 'i');
const HTTP_SCHEME = /^https?:/i;

// Windows drive and UNC paths are local files, like the file scheme.
const BLOCKED_PREFIX = /^(?:(?:file|content|data|javascript):|[a-z]:\S|\\\\)/i;
// "Alien: Covenant.mkv" has no scheme.
const SCHEME = /^[a-z][a-z\d+.-]*:\S/i;
/** "live/1" or "heat.mkv", but not "Note: moved". */
const SLASH_OR_EXTENSION = /\/|\S\.(?:[a-z][a-z\d]{1,4}|3gp)(?:$|[?#])/i;
// A URL parser drops tabs and leading control characters, so it finds a scheme
// in "fi\tle:/a".
const CONTROL_CHARACTER = /[^ -\uffff]/;
/** "?", "#", or a "%" that starts no escape sequence. */
const LITERAL_DELIMITER = /[?#]|%(?![\da-f]{2})/gi;

export function getUrlType(
  text: string,
): 'absolute' | 'relative' | 'blocked' | 'invalid' {
  if (text.startsWith('http://') || text.startsWith('https://')) {
    return 'absolute';
  }
  if (BLOCKED_PREFIX.test(text)) {
    return 'blocked';
  }
  if (SCHEME.test(text)) {
    return 'absolute';
  }
  return SLASH_OR_EXTENSION.test(text) && !CONTROL_CHARACTER.test(text)
    ? 'relative'
    : 'invalid';
}

export function hasHttpScheme(url: string): boolean {
  return HTTP_SCHEME.test(url);
}

/** Returns the index of the dot before a final video extension, or -1. */
function findVideoExtension(text: string): number {
  const index = text.lastIndexOf('.');
  return index !== -1 && VIDEO_EXTENSION.test(text.slice(index)) ? index : -1;
}

export function hasVideoExtension(path: string): boolean {
  return findVideoExtension(path) !== -1;
}

export function removeVideoExtension(name: string): string {
  const index = findVideoExtension(name);
  return index === -1 ? name : name.slice(0, index);
}

/** Scripts write file paths unescaped, as in "#Alive.mkv" and "100% Wolf.mkv". */
export function escapeFilePath(relativeUrl: string): string {
  return hasVideoExtension(relativeUrl) && !relativeUrl.includes('=')
    ? relativeUrl.replace(LITERAL_DELIMITER, encodeURIComponent)
    : relativeUrl;
}

function sliceBefore(text: string, delimiter: string): string {
  const index = text.indexOf(delimiter);
  return index === -1 ? text : text.slice(0, index);
}

/** Returns the URL's path. A relative path is resolved against `basePath`. */
export function getUrlPath(url: string, basePath = '/'): string {
  const text = sliceBefore(sliceBefore(url, '?'), '#');
  const slashIndex = text.indexOf('/');
  if (slashIndex !== -1 && text[slashIndex + 1] === '/') {
    const pathIndex = text.indexOf('/', slashIndex + 2);
    return pathIndex === -1 ? '/' : text.slice(pathIndex);
  }
  if (slashIndex === 0) {
    return text;
  }
  const segments = basePath.split('/').slice(1, -1);
  for (const segment of text.split(/[/\\]/)) {
    if (segment === '..') {
      segments.pop();
    } else {
      segments.push(segment);
    }
  }
  return `/${segments.join('/')}`;
}

/** Returns `text` unchanged when it has a literal "%", as in "100%sure". */
export function decodeIfEncoded(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
