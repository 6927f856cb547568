import {QUALITY_PATTERN} from './quality';
import {compileSuffix, findSuffix} from './suffixPattern';

/** Tags that are not words, so the title ends wherever one appears. */
const TECHNICAL_TAGS = [
  '\\d{3,4}[pi]',
  'blu-?ray',
  '(?:bd|br|dvd|hd|web|tv)-?rip',
  'web-?dl',
  'hd(?:tv|cam|ts)',
  'dvdscr',
  'remux',
  '[hx][. ]?26[45]',
  'hevc',
  '(?:aac|e?ac3|dts) ?[257]\\.[01]',
  'xvid',
  'divx',
  '10-?bit',
  'multi[- ]?(?:subs?|audio)',
  'vostfr',
  'truefrench',
].join('|');

/** Tags that can be title words, so they count only at the end or in brackets. */
const AMBIGUOUS_TAGS = [
  QUALITY_PATTERN,
  'hdr(?:10)?',
  'dolby vision',
  'imax',
  'dvd',
  'multi',
  'dual[- ]audio',
  '[ds]ubbed',
  'dublado',
  'legendado',
  'vf',
  'repack',
  'remastered',
  'unrated',
  "director'?s cut",
  'extended(?: cut| edition)?',
].join('|');

/** Tags only in uppercase before a technical tag, unlike "Charlotte's Web 720p". */
const RELEASE_WORDS =
  /(?: (?:PROPER|INTERNAL|GERMAN|FRENCH|ITALIAN|SPANISH|DL|WEB|AMZN|NF)){1,4}$/;

const FIRST_TECHNICAL_TAG = new RegExp(
  `[ ([-](?:${TECHNICAL_TAGS})(?![a-z\\d])`,
  'i',
);

/** Regular expression source for "Part 2" or "Vol. II", which is not a tag. */
export const PART_PATTERN =
  '(?:part|pt|vol|volume|chapter|day)\\.? ?(?:\\d{1,3}|[ivx]{1,4}|one|two|three)\\b';

const ANY_TAG = `${AMBIGUOUS_TAGS}|${TECHNICAL_TAGS}`;
const TAG_FORMS = [
  // "History in HD" is a whole title.
  `(?<! in) (?:${ANY_TAG})`,
  // "(Hindi Dubbed)" or "(4K, Remux)".
  `\\((?:${ANY_TAG}|3d|subs?|dub|[a-z]{2,12} [ds]ubbed)(?:[ ,][^()]{0,30})?\\)`,
  // "[GRP]" or "{tmdb-2019}", but not "[Part 2]" or "[03]".
  `[[{](?!${PART_PATTERN}|\\d\\d?\\])[^[{]{0,40}[\\]}]`,
].join('|');
const TRAILING_TAGS = compileSuffix(`(?:(?:${TAG_FORMS})[ |–-]{0,3}){1,6}`);

/** No space at all, or three joined words before the first space. */
const DOTTED_NAME = /^\S*$|^(?![\d.]+\s)[^\s._]+[._][^\s._]{2,}[._][^\s._]/;
/** "2.0" or "11.22.63". */
const NUMERIC_NAME = /^[\d.]{0,7}\d$/;
const ACRONYM_OR_SEPARATOR = /\b((?:[A-Z]\.){2,8})|[._]/g;

export function removeTrailingTags(text: string): string {
  return text.slice(0, text.length - findSuffix(text, TRAILING_TAGS).length);
}

/** Also removes whatever follows a technical tag, such as the release group. */
export function removeReleaseTags(text: string): string {
  const index = text.search(FIRST_TECHNICAL_TAG);
  return removeTrailingTags(
    index === -1 ? text : text.slice(0, index).replace(RELEASE_WORDS, ''),
  );
}

/** True for a file name whose words are joined by dots or underscores. */
export function isDottedName(text: string): boolean {
  return DOTTED_NAME.test(text) && !NUMERIC_NAME.test(text);
}

/** Replaces dots and underscores with spaces, except in "S.W.A.T.". */
export function restoreSpaces(text: string): string {
  return text.replace(ACRONYM_OR_SEPARATOR, '$1 ');
}
