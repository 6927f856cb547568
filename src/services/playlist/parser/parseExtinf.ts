import type {RawEntry} from '../entryTypes';
import {addHeader} from './httpHeaders';

const TAG_AND_DURATION = /#EXTINF[\s:]*([-+]?[\d.]*)/iy;
const ATTRIBUTE_KEY =
  /[^,=]*=\s*|[\s,]*[\w-]+=(?=["'])|[\s,]*(?:tvg|group)-\w+=/iy;
const VALUE_END = /\s*(?:,|$|[\w-]+\s*=)/y;
const UNQUOTED = /[^\s,]*/y;

export function parseExtinf(line: string): RawEntry {
  TAG_AND_DURATION.lastIndex = 0;
  const entry: RawEntry = {
    rawName: '',
    group: '',
    streamUrl: '',
    logoUrl: null,
    tvgId: null,
    httpHeaders: null,
    hasDuration: Number(TAG_AND_DURATION.exec(line)?.[1]) > 0,
  };
  let index = TAG_AND_DURATION.lastIndex;
  for (;;) {
    ATTRIBUTE_KEY.lastIndex = index;
    if (!ATTRIBUTE_KEY.test(line)) {
      break;
    }
    let start = ATTRIBUTE_KEY.lastIndex;
    const key =
      line
        .slice(index, start)
        .replace('=', '')
        .trim()
        .split(/[\s,]/)
        .pop()
        ?.toLowerCase() ?? '';
    const quote = line[start];
    let end = -1;
    if (quote === '"' || quote === "'") {
      end = start++;
      do {
        end = line.indexOf(quote, end + 1);
        VALUE_END.lastIndex = index = end + 1;
      } while (end !== -1 && !VALUE_END.test(line));
    }
    if (end === -1) {
      UNQUOTED.lastIndex = start;
      UNQUOTED.test(line);
      index = end = UNQUOTED.lastIndex;
    }
    const value = line.slice(start, end).trim();
    if (key === 'tvg-id') {
      entry.tvgId = value || null;
    } else if (key === 'tvg-name') {
      entry.rawName = value;
    } else if (key === 'tvg-logo') {
      entry.logoUrl = value || null;
    } else if (key === 'group-title') {
      entry.group = value;
    } else {
      entry.httpHeaders = addHeader(entry.httpHeaders, key, value);
    }
  }
  const commaIndex = line.indexOf(',', index);
  if (commaIndex !== -1) {
    entry.rawName = line.slice(commaIndex + 1).trim() || entry.rawName;
  }
  return entry;
}
