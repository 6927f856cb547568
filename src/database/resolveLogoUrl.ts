import {URL} from 'whatwg-url-minimum';

const HTTP_URL_PATTERN = /^https?:\/\/[^/\s]/;

/**
 * Returns an absolute http(s) URL or null. A relative logoUrl does not inherit
 * the `user:password@` of sourceUrl.
 */
export function resolveLogoUrl(
  logoUrl: string | null,
  sourceUrl: string | null,
): string | null {
  if (logoUrl === null || HTTP_URL_PATTERN.test(logoUrl)) {
    return logoUrl;
  }
  const source = sourceUrl === null ? null : URL.parse(sourceUrl);
  const baseUrl = source ? source.origin + source.pathname : undefined;
  const resolvedUrl = URL.parse(logoUrl, baseUrl)?.href ?? '';
  return HTTP_URL_PATTERN.test(resolvedUrl) ? resolvedUrl : null;
}
