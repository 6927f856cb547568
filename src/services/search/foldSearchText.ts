import {normalizeTitle} from '../playlist/normalizeTitle';

/** Bounds the work on a pathological name or query. */
const MAX_INPUT_LENGTH = 300;

const NON_ASCII = /[^ -~]/;
const CONTROL_CHARACTERS = /[^ -\uffff]/g;

/** "l'été" is two words, while "ocean's" is one. */
const ELIDED_ARTICLE = /\b([dl])['’]/gi;

/** Greek and Cyrillic accents, Hebrew and Arabic vowel points, and tatweel. */
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05c1-\u05c2\u064b-\u065f]|\u0640/g;

/** Letters that differ between Arabic and Persian keyboards, or in casual spelling. */
const ARABIC_LETTER_REPLACEMENTS: Record<string, string> = {
  '\u06cc': '\u064a', // Farsi yeh to yeh
  '\u0649': '\u064a', // Alef maksura to yeh
  '\u06a9': '\u0643', // Keheh to kaf
  '\u0629': '\u0647', // Teh marbuta to heh
};
const REPLACED_ARABIC_LETTER = /[\u06cc\u0649\u06a9\u0629]/g;
/** The last hexadecimal digit of each code point is the digit's value. */
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Thai, Lao, kana, Han and Hangul, where spaces do not delimit every word. */
const UNSPACED_CHARACTER =
  / ?([\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]|[\ud840-\ud888][\udc00-\udfff]) ?/g;

/**
 * Returns space-separated tokens without case or accents, for indexed names and
 * queries alike. Text that has no word keeps its symbols. The result is stored,
 * so a change here needs a migration.
 */
export function foldSearchText(text: string): string {
  return foldWords(normalizeTitle(prepareInput(text)));
}

/** Equals foldSearchText(name), and reuses `normalizeTitle(name)` where it can. */
export function foldNormalizedName(
  name: string,
  normalizedName: string,
): string {
  return prepareInput(name) === name
    ? foldWords(normalizedName)
    : foldSearchText(name);
}

function prepareInput(text: string): string {
  return text.slice(0, MAX_INPUT_LENGTH).replace(ELIDED_ARTICLE, '$1 ');
}

function foldWords(words: string): string {
  if (!NON_ASCII.test(words)) {
    return words;
  }
  return words
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(
      REPLACED_ARABIC_LETTER,
      letter => ARABIC_LETTER_REPLACEMENTS[letter] ?? letter,
    )
    .replace(ARABIC_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace(CONTROL_CHARACTERS, '')
    .replace(UNSPACED_CHARACTER, ' $1 ')
    .replaceAll('  ', ' ')
    .trim();
}
