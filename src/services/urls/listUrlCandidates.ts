/** Two candidates already make an address ambiguous. */
const MAX_CANDIDATE_COUNT = 2;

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
  return hostIndexes
    .filter(
      index =>
        HOST_PREFIX.test(text.slice(index)) &&
        canBeUserinfo(text.slice(0, index)),
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(index => {
      const userinfo = text
        .slice(0, index)
        .replace(DELIMITERS, encodeURIComponent);
      return scheme + userinfo + text.slice(index);
    });
}

/** False when `text` can only be a host with a path or query. */
function canBeUserinfo(text: string): boolean {
  return (
    text.search(DELIMITERS) === -1 ||
    (USERNAME_PREFIX.test(text) && text.search(CREDENTIAL_PARAMETER) === -1)
  );
}
