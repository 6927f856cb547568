import type {RawEntry} from '../entryTypes';
import {createRawEntry} from './createRawEntry';

const LINE_PREFIX = '#EXTINF:-1';
const ID_PREFIX = ' tvg-id="';
const NAME_PREFIX = ' tvg-name="';
const LOGO_PREFIX = ' tvg-logo="';
const GROUP_PREFIX = ' group-title="';

/** Returns `start` for an absent attribute, and 0 for an unclosed one. */
function findAttributeEnd(line: string, start: number, prefix: string): number {
  return line.startsWith(prefix, start)
    ? line.indexOf('"', start + prefix.length) + 1
    : start;
}

/**
 * The fast path of parseExtinf, for the attribute order that most large
 * playlists have. Returns null for any other line.
 */
export function parseUsualLayout(line: string): RawEntry | null {
  if (!line.startsWith(LINE_PREFIX)) {
    return null;
  }
  const idEnd = findAttributeEnd(line, LINE_PREFIX.length, ID_PREFIX);
  const nameEnd = findAttributeEnd(line, idEnd, NAME_PREFIX);
  const logoEnd = findAttributeEnd(line, nameEnd, LOGO_PREFIX);
  const groupEnd = findAttributeEnd(line, logoEnd, GROUP_PREFIX);
  const rawName = line.slice(groupEnd + 1).trim();
  // "=" can belong to an attribute after a stray comma.
  if (line[groupEnd] !== ',' || rawName === '' || rawName.includes('=')) {
    return null;
  }

  // The range of an absent attribute is reversed, so its slice is empty.
  const tvgId = line.slice(LINE_PREFIX.length + ID_PREFIX.length, idEnd - 1);
  const logoUrl = line.slice(nameEnd + LOGO_PREFIX.length, logoEnd - 1);
  const group = line.slice(logoEnd + GROUP_PREFIX.length, groupEnd - 1);
  const entry = createRawEntry(rawName);
  entry.tvgId = tvgId.trim() || null;
  entry.logoUrl = logoUrl.trim() || null;
  entry.group = group.trim();
  return entry;
}
