/** Captures the host with its port, and with any userinfo, which is refused. */
const HTTP_AUTHORITY = /^https?:\/\/([^/]+)\//;

/** imageUrl must be normalized, as `URL.href` and the catalog's addresses are. */
export function isAllowedImageUrl(
  imageUrl: string,
  imageHosts: string[],
): boolean {
  const authority = HTTP_AUTHORITY.exec(imageUrl)?.[1];
  return authority !== undefined && imageHosts.includes(authority);
}
