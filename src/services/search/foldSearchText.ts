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
    .replace(CONTROL_CHARACTERS, '')
    .replace(UNSPACED_CHARACTER, ' $1 ')
    .replaceAll('  ', ' ')
    .trim();
}
