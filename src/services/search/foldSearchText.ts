/** Bounds the work on a pathological name or query. */
const MAX_FOLDED_INPUT_LENGTH = 300;

const PRINTABLE_ASCII = /^[ -~]*$/;
const ASCII_SEPARATORS = /[^a-z0-9]+/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;
const CONTROL_CHARACTERS = /\p{Cc}/gu;

/** "ocean's" is one word, while "l'été" is two. */
const CONTRACTION_APOSTROPHE = /\b['’](?=(?:[dmst]|ll|re|ve)\b)/g;

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowels, and variation selectors. */
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u065f]|[\ufe00-\ufe0f]|\u0640/g;

/** Thai, Lao, kana, Han and Hangul, where spaces do not delimit every word. */
const UNSPACED_CHARACTER =
  /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{323af}]/gu;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
};
const UNDECOMPOSED_LETTER = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

/**
 * Returns space-separated tokens without case or accents, for indexed names and
 * queries alike. Text that has no letter or digit keeps its symbols. The result
 * is stored, so a change here needs a migration.
 */
export function foldSearchText(text: string): string {
  const input = text.slice(0, MAX_FOLDED_INPUT_LENGTH);
  const isAscii = PRINTABLE_ASCII.test(input);
  const tokens = (isAscii ? input.toLowerCase() : foldUnicode(input))
    .replace(CONTRACTION_APOSTROPHE, '')
    .replace(isAscii ? ASCII_SEPARATORS : SEPARATORS, ' ')
    .trim();
  return tokens || input.replace(CONTROL_CHARACTERS, '').trim();
}

function foldUnicode(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(UNDECOMPOSED_LETTER, letter => BASE_LETTERS[letter] ?? letter)
    .replace(UNSPACED_CHARACTER, ' $& ');
}
