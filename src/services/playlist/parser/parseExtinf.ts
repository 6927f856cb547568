import type {RawEntry} from '../entryTypes';
import {
  findQuotedValueEnd,
  findUnquotedValueEnd,
  isQuote,
  readKey,
} from './attributeSyntax';
import {createRawEntry} from './createRawEntry';
import {addHeader} from './httpHeaders';
import {parseUsualLayout} from './parseUsualLayout';

/** Captures "-1" in "#EXTINF:-1". */
const TAG_AND_DURATION = /^#EXTINF[\s:]*([-+]?[\d.]*)/i;
/** Text editors substitute these quotes during typing. */
const CURLY_QUOTED_VALUE = /=“([^“”"]*)[“”"]/g;

function setAttribute(entry: RawEntry, key: string, value: string): void {
  switch (key) {
    case 'tvg-id':
      entry.tvgId = value || null;
      break;
    case 'tvg-name':
      entry.rawName = value;
      break;
    case 'tvg-logo':
      entry.logoUrl = value || null;
      break;
    case 'group-title':
      entry.group = value;
      break;
    default:
      entry.httpHeaders = addHeader(entry.httpHeaders, key, value);
  }
}

/** Sets the attributes that follow `start`; returns the index after the last. */
function readAttributes(entry: RawEntry, line: string, start: number): number {
  let index = start;
  for (;;) {
    const equalsIndex = line.indexOf('=', index);
    const key = equalsIndex === -1 ? null : readKey(line, index, equalsIndex);
    if (key === null) {
      return index;
    }
    let valueStart = equalsIndex + 1;
    let firstCharacter: string | undefined;
    do {
      firstCharacter = line[valueStart++];
    } while (firstCharacter === ' ');

    let valueEnd: number;
    if (isQuote(firstCharacter)) {
      valueEnd = findQuotedValueEnd(line, valueStart, firstCharacter);
      index = line[valueEnd] === firstCharacter ? valueEnd + 1 : valueEnd;
    } else {
      valueStart = equalsIndex + 1;
      valueEnd = findUnquotedValueEnd(line, valueStart);
      index = valueEnd;
    }
    setAttribute(entry, key, line.slice(valueStart, valueEnd).trim());
  }
}

function parseAnyLayout(text: string): RawEntry {
  const line = text.includes('=“')
    ? text.replace(CURLY_QUOTED_VALUE, '="$1"')
    : text;
  const [prefix = '', duration] = TAG_AND_DURATION.exec(line) ?? [];
  const entry = createRawEntry('');
  entry.hasDuration = Number(duration) > 0;
  const remainder = line.slice(readAttributes(entry, line, prefix.length));
  const commaIndex = remainder.indexOf(',');
  const name = remainder.slice(commaIndex + 1).trim();
  // Without a comma, tvg-name is more reliable than the remaining text.
  entry.rawName =
    commaIndex === -1 ? entry.rawName || name : name || entry.rawName;
  return entry;
}

/** Parses a trimmed `#EXTINF` line. The result has no streamUrl yet. */
export function parseExtinf(line: string): RawEntry {
  return parseUsualLayout(line) ?? parseAnyLayout(line);
}
