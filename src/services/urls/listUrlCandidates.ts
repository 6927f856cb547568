const SCHEME_PREFIX = /^https?:[/\\]*/i;
const DELIMITERS = /[/?#\\]/g;
/** A "#" with a later "@" is literal, because a playlist has no fragments. */
const HOST_PREFIX =
  /^(?:\[[\da-f:.]+\]|[\p{L}\p{M}\d_.-]+(?<!\.m3u8?))(?::\d{1,5})?(?:[/?\\]|(?:#[^@]*)?$)/iu;
/** "ann:" or "HOME\ann:", but not an IP address before its port. */
const USERNAME_PREFIX = /^(?!\[|(?:\d+\.){3}\d+:)[^/?:]*:/;
const CREDENTIAL_PARAMETER =
  /[?&](?:user(?:name)?|pass(?:word)?|pwd|e?mail|login)=[^&]*/gi;

/**
 * Lists one URL for each host that a typed http(s) `address` can name, with the
 * delimiters in its credentials escaped. "http://ann:p@ss/1@nas/a.m3u" has two:
 * the host "ss" with the password "p", and "nas" with "p@ss/1".
 */
export function listUrlCandidates(address: string): string[] {
  const [scheme = ''] = SCHEME_PREFIX.exec(address) ?? [];
  const text = address
    .slice(scheme.length)
    .replace(/[\t\r\n]/g, '')
    .replace(CREDENTIAL_PARAMETER, parameter =>
      parameter.replaceAll('#', '%23'),
    );
  const hostIndexes = [
    0,
    ...Array.from(text.matchAll(/@/g), match => match.index + 1),
  ];
  return hostIndexes.flatMap(hostIndex => {
    const remainder = text.slice(hostIndex);
    const userinfo = HOST_PREFIX.test(remainder)
      ? escapeUserinfo(text.slice(0, hostIndex))
      : null;
    return userinfo === null ? [] : [scheme + userinfo + remainder];
  });
}

/** Returns null when `text` can only be a host with a path or query. */
function escapeUserinfo(text: string): string | null {
  if (text.search(DELIMITERS) === -1) {
    return text;
  }
  return USERNAME_PREFIX.test(text) && text.search(CREDENTIAL_PARAMETER) === -1
    ? text.replace(DELIMITERS, encodeURIComponent)
    : null;
}
