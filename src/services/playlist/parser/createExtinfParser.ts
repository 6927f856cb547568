import type {RawEntry} from '../entryTypes';
import {createLayout, readWithLayout} from './attributeLayout';
import {findAttributeSetter} from './attributeSetters';
import {
  findQuotedValueEnd,
  findUnquotedValueEnd,
  isQuote,
  readKey,
} from './attributeSyntax';
import {createRawEntry} from './createRawEntry';

/** The usual start of a line, which needs no regular expression. */
const LIVE_PREFIX = '#EXTINF:-1 ';
/** Captures "-1" in "#EXTINF:-1". */
const TAG_AND_DURATION = /^#EXTINF[\s:]*([-+]?[\d.]*)/i;
/** Text editors substitute these quotes during typing. */
const CURLY_QUOTED_VALUE = /=“([^“”"]*)[“”"]/g;

/** Sets the attributes that follow `start`. `end` is the index after the last. */
function readAttributes(
  entry: RawEntry,
  line: string,
  start: number,
): {keys: string[]; end: number} {
  const keys: string[] = [];
  let index = start;
  for (;;) {
    const equalsIndex = line.indexOf('=', index);
    const key = equalsIndex === -1 ? null : readKey(line, index, equalsIndex);
    if (key === null) {
      return {keys, end: index};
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
    keys.push(key);
    findAttributeSetter(key)?.(entry, line.slice(valueStart, valueEnd).trim());
  }
}

/** Returns the index after the duration. */
function readDuration(entry: RawEntry, line: string): number {
  if (line.startsWith(LIVE_PREFIX)) {
    return LIVE_PREFIX.length - 1;
  }
  const [prefix = '', duration] = TAG_AND_DURATION.exec(line) ?? [];
  entry.hasDuration = Number(duration) > 0;
  return prefix.length;
}

function parseAnyLayout(text: string): {entry: RawEntry; keys: string[]} {
  const line = text.includes('=“')
    ? text.replace(CURLY_QUOTED_VALUE, '="$1"')
    : text;
  const entry = createRawEntry('');
  const {keys, end} = readAttributes(entry, line, readDuration(entry, line));
  const remainder = line.slice(end);
  const commaIndex = remainder.indexOf(',');
  const name = remainder.slice(commaIndex + 1).trim();
  // Without a comma, tvg-name is more reliable than the remaining text.
  entry.rawName =
    commaIndex === -1 ? entry.rawName || name : name || entry.rawName;
  return {entry, keys};
}

/**
 * Returns a function that parses a trimmed `#EXTINF` line into an entry without
 * streamUrl. The lines of a playlist usually share one attribute layout, and
 * comparing a line with it is about twice as fast as scanning for keys.
 */
export function createExtinfParser(): (line: string) => RawEntry {
  let layout = createLayout([]);
  return line => {
    const candidate = createRawEntry('');
    if (
      readWithLayout(candidate, line, readDuration(candidate, line), layout)
    ) {
      return candidate;
    }
    const {entry, keys} = parseAnyLayout(line);
    layout = createLayout(keys);
    return entry;
  };
}
