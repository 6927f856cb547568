const SEPARATORS = ' -–—_:|,•·';
const LEADING_SEPARATORS = `${SEPARATORS})]}`;
const TRAILING_SEPARATORS = `${SEPARATORS}([{`;

/** Removes the punctuation that is left where a name was cut. */
export function trimSeparators(text: string): string {
  let start = 0;
  let end = text.length;
  // An expression such as /[ -]+$/ would take quadratic time.
  while (start < end && TRAILING_SEPARATORS.includes(text.charAt(end - 1))) {
    end -= 1;
  }
  while (start < end && LEADING_SEPARATORS.includes(text.charAt(start))) {
    start += 1;
  }
  return text.slice(start, end);
}
