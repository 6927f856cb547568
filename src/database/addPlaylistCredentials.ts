import {URL} from 'whatwg-url-minimum';

function hasCredentials({username, password}: URL): boolean {
  return username !== '' || password !== '';
}

/**
 * Adds the `user:password@` of sourceUrl to a `url` that is on the same origin
 * and has no credentials of its own. Any other `url` is returned unchanged.
 */
export function addPlaylistCredentials(
  url: string,
  sourceUrl: string | null,
): string {
  // Most playlists have no credentials, and the URL parser is slow.
  const source = sourceUrl?.includes('@') ? URL.parse(sourceUrl) : null;
  if (!source || !hasCredentials(source)) {
    return url;
  }
  const target = URL.parse(url);
  if (target?.origin !== source.origin || hasCredentials(target)) {
    return url;
  }
  target.username = source.username;
  target.password = source.password;
  return target.href;
}
