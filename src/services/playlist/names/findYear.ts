import {hasSourceTag} from './releaseTags';

export interface YearMatch {
  year: number;
  before: string;
  after: string;
  /** True when punctuation shows that the title ends at the year. */
  isDelimited: boolean;
}

// 1880 to 2039. No limit follows the clock, because the year is part of a stored
// key. The range excludes the number in "Blade Runner 2049".
const YEAR = '(?:18[89]|19\\d|20[0-3])\\d';
/** A later number needs a delimiter or a source tag, unlike "Metro 2033". */
const MAX_UNMARKED_YEAR = 2029;

/** "(2016)", "[2004-2010]", "(USA, 2016)" or "(2016, Drama)". */
export const BRACKETED_YEAR = new RegExp(
  `[[(（【] ?(?:([A-Za-z ]{2,20}), )?(${YEAR})(?: ?[-–] ?(?:${YEAR})?|, ([^()]{1,30}))? ?[\\])）】]`,
);
// Without brackets, a number before 1900 is a title's setting: "Paris 1889".
const LAST_BARE_YEAR = new RegExp(
  `^(.*(?:.\\s|[a-z]-))(?!18)(${YEAR})(?=\\s|$|-[a-z])`,
  'i',
);
/** A phrase that a number continues: "Class of 1999", "Space: 1999", "The 1975". */
const INCOMPLETE_PHRASE = /(?::|^The| (?:[Oo]f|[Ss]ince|in|to)) $/;
const TRAILING_DELIMITER = /[-–—|,] $/;
const LEADING_DELIMITER = /^ [|([]/;

function findBracketedYear(text: string): YearMatch | null {
  const match = BRACKETED_YEAR.exec(text);
  if (match === null) {
    return null;
  }
  const note = match[1] ?? match[3];
  const after = text.slice(match.index + match[0].length);
  return {
    year: Number(match[2]),
    before: text.slice(0, match.index).trimEnd(),
    // A note in square brackets is a tag.
    after: note && match[0].startsWith('(') ? ` (${note})${after}` : after,
    isDelimited: true,
  };
}

function findBareYear(text: string, isDotted: boolean): YearMatch | null {
  const [match, before = '', digits] = LAST_BARE_YEAR.exec(text) ?? [];
  if (match === undefined || (!isDotted && INCOMPLETE_PHRASE.test(before))) {
    return null;
  }
  const year = Number(digits);
  const after = text.slice(match.length);
  const followsDelimiter = TRAILING_DELIMITER.test(before);
  if (year > MAX_UNMARKED_YEAR && !followsDelimiter && !hasSourceTag(after)) {
    return null;
  }
  const isDelimited = followsDelimiter || LEADING_DELIMITER.test(after);
  return {year, before, after, isDelimited};
}

/** `isDotted` is true when `text` was a file name with dots for spaces. */
export function findYear(text: string, isDotted: boolean): YearMatch | null {
  return findBracketedYear(text) ?? findBareYear(text, isDotted);
}
