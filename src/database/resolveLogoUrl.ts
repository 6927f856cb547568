import {URL} from 'whatwg-url-minimum';

const HTTP_URL_PATTERN = /^https?:\/\/[^/\s]/;

/**
 * Returns an absolute http(s) URL or null. A relative logoUrl does not inherit
 * the `user:password@` of baseUrl.
 */
export function resolveLogoUrl(
  logoUrl: string | null,
  baseUrl: string | null,
): string | null {
  if (logoUrl === null || HTTP_URL_PATTERN.test(logoUrl)) {
    return logoUrl;
  }
  const base = baseUrl === null ? null : URL.parse(baseUrl);
  const originAndPath = base ? base.origin + base.pathname : undefined;
  const resolvedUrl = URL.parse(logoUrl, originAndPath)?.href ?? '';
  return HTTP_URL_PATTERN.test(resolvedUrl) ? resolvedUrl : null;
}
