/** No-break, typographic and zero-width spaces, and direction marks. */
const SPECIAL_SPACES =
  '\\x00-\\x1f\\xa0\\u2000-\\u200b\\u200e\\u200f\\u202f\\ufeff';
const PLAIN_TEXT = new RegExp(`^[^${SPECIAL_SPACES}]*$`);
const SPACE_RUN = new RegExp(`[ ${SPECIAL_SPACES}]+`, 'g');

/** Turns each run of spaces and control characters into one plain space. */
export function normalizeSpaces(text: string): string {
  return PLAIN_TEXT.test(text) && !text.includes('  ')
    ? text
    : text.replace(SPACE_RUN, ' ').trim();
}
