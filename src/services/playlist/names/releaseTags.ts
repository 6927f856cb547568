import {QUALITY_PATTERN} from './quality';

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

const FIRST_TAG = new RegExp(
  [
    `[ ([-](?:${TECHNICAL_TAGS})(?![a-z\\d])`,
    `[([](?:${AMBIGUOUS_TAGS}|3d|subs?|dub)[ ,)\\]]`,
    `(?: (?:${AMBIGUOUS_TAGS})){1,4}(?= ?$| [[({]| (?:${TECHNICAL_TAGS}))`,
    ' [[{]',
  ].join('|'),
  'i',
);

const DOTTED_NAME = /^\S*$|^[^\s._]+[._][^\s._]{2,}[._][^\s._]/;
const NUMERIC_NAME = /^[\d.]{1,8}$/;
const ACRONYM_OR_SEPARATOR = /\b((?:[A-Z]\.){2,8})|[._]/g;

/** Returns the index at which release tags start, or the length of `text`. */
export function findTagIndex(text: string): number {
  const index = text.search(FIRST_TAG);
  return index === -1 ? text.length : index;
}

/** True for a file name whose words are joined by dots or underscores. */
export function isDottedName(text: string): boolean {
  return (
    DOTTED_NAME.test(text) && (text.endsWith('.') || !NUMERIC_NAME.test(text))
  );
}

/** Replaces dots and underscores with spaces, except in "S.W.A.T.". */
export function restoreSpaces(text: string): string {
  return text.replace(ACRONYM_OR_SEPARATOR, '$1 ');
}
