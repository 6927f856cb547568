/** Captures `tvg-logo` in ` radio tvg-logo `. */
const LAST_WORD = /(?:^|[^\w-])([\w-]+)\s*$/;
/** A comma before a key: `, tvg-id`. */
const STRAY_COMMA = /^\s*,\s*[\w-]+$/;
const STANDARD_KEY = /^(?:tvg|group|http)-/;
/** A key after a quote or before one: `" tvg-id=` or ` tvg-id="`. */
const NEXT_ATTRIBUTE = /["']\s+[\w-]+=|[\s,"'][\w-]+\s*=\s*["']/g;
const QUOTE_BEFORE_COMMA = {'"': /"\s*,/g, "'": /'\s*,/g};
/** A comma or the next key: ` tvg-id=`. */
const UNQUOTED_VALUE_END = /,|\s[\w-]+=/g;

type Quote = keyof typeof QUOTE_BEFORE_COMMA;

export function isQuote(character: string | undefined): character is Quote {
  return character === '"' || character === "'";
}

/** Returns the index of the next match of a global pattern, or `line.length`. */
function searchFrom(line: string, pattern: RegExp, start: number): number {
  pattern.lastIndex = start;
  return pattern.exec(line)?.index ?? line.length;
}

/**
 * Returns the lowercase key between `start` and `equalsIndex`, or null when that
 * "=" belongs to the entry's name.
 */
export function readKey(
  line: string,
  start: number,
  equalsIndex: number,
): string | null {
  const text = line.slice(start, equalsIndex);
  // On Hermes, one regular expression call costs as much as six string calls.
  switch (text) {
    case ' tvg-id':
      return 'tvg-id';
    case ' tvg-name':
      return 'tvg-name';
    case ' tvg-logo':
      return 'tvg-logo';
    case ' group-title':
      return 'group-title';
  }
  const key = LAST_WORD.exec(text)?.[1]?.toLowerCase() ?? '';
  // A comma starts the name, unless an unmistakable attribute follows it.
  const isAttribute =
    !text.includes(',') ||
    (STRAY_COMMA.test(text) &&
      (isQuote(line[equalsIndex + 1]) || STANDARD_KEY.test(key)));
  return isAttribute ? key : null;
}

export function findUnquotedValueEnd(line: string, start: number): number {
  return searchFrom(line, UNQUOTED_VALUE_END, start);
}

/**
 * Returns the end of a value with inner quotes or without a closing quote: the
 * last quote before the next attribute or the name.
 */
function findIrregularValueEnd(
  line: string,
  start: number,
  quote: Quote,
): number {
  let limit = searchFrom(line, NEXT_ATTRIBUTE, start);
  if (limit === line.length) {
    limit = searchFrom(line, QUOTE_BEFORE_COMMA[quote], start);
  }
  const end = line.lastIndexOf(quote, limit);
  return end >= start ? end : findUnquotedValueEnd(line, start);
}

/** `start` is the index after the opening quote. */
export function findQuotedValueEnd(
  line: string,
  start: number,
  quote: Quote,
): number {
  const end = line.indexOf(quote, start);
  const isClosingQuote =
    end !== -1 &&
    (line[end + 1] === ',' || line[line.indexOf(quote, end + 1) - 1] === '=');
  return isClosingQuote ? end : findIrregularValueEnd(line, start, quote);
}
