import {formatBasicAuthorization} from '../../src/services/urls/credentials';
import type {BasicCredentials} from '../../src/types/library';

/** Video and img elements ignore URL credentials, so the preview server sends them. */
export function createProxyUrl(
  url: string,
  credentials: BasicCredentials,
): string {
  const authorization = encodeURIComponent(
    formatBasicAuthorization(credentials),
  );
  return `${location.origin}/stream/${authorization}/${url}`;
}
