import {getUrlPath} from '../../urls/urlSyntax';

type UrlKind = 'movie' | 'episode' | null;

function getPathKind(path: string): UrlKind {
  if (path.includes('/movie/')) {
    return 'movie';
  }
  return path.includes('/series/') ? 'episode' : null;
}

/**
 * Returns a function that reads the kind from a URL's directories. It caches the
 * last directory, which consecutive entries usually share.
 */
export function createUrlKindReader(
  basePath: string,
): (url: string) => UrlKind {
  let lastDirectory: string | null = null;
  let lastKind: UrlKind = null;
  return url => {
    const directory = url.slice(0, url.lastIndexOf('/') + 1);
    if (directory !== lastDirectory) {
      lastDirectory = directory;
      lastKind = getPathKind(getUrlPath(directory, basePath));
    }
    return lastKind;
  };
}
