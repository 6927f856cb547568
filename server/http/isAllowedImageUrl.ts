export function isAllowedImageUrl(
  imageUrl: string,
  imageHosts: string[],
): boolean {
  const {protocol, host} = new URL(imageUrl);
  return /^https?:$/.test(protocol) && imageHosts.includes(host);
}
