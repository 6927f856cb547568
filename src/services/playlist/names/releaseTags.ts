import {LANGUAGE_NAME_PATTERN} from './languages';
import {QUALITY_PATTERN} from './quality';
import {compileSuffix, findSuffix} from './suffixPattern';
import {BRACKETED_NUMBER_PATTERN, DISC_PATTERN} from './videoLabels';

const SOURCE_TAGS = [
  'blu-?ray',
  '(?:bd|br|dvd|hd|hdtv|sat|tv|vhs|web|web-?dl)-?rip',
  'web-?dl',
  'hd(?:tv|cam|ts)',
  'dvdscr',
  '(?:bd)?remux',
].join('|');

/** Tags that are not words, so the title ends wherever one appears. */
const TECHNICAL_TAGS = [
  '(?:[bh]d)?\\d{3,4}[pi](?:\\d\\d)?',
  SOURCE_TAGS,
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

const SOURCE_TAG = new RegExp(`\\b(?:${SOURCE_TAGS}|web)\\b`, 'i');

/** Regular expression source for a technical or ambiguous tag. */
export const TAG_PATTERN = `${AMBIGUOUS_TAGS}|${TECHNICAL_TAGS}`;
/** Regular expression source for "[GRP]" or "{tmdb-2019}", but not "[03]". */
export const BRACKETED_TAG_PATTERN = `[[{](?!${BRACKETED_NUMBER_PATTERN})[^[{]{0,40}[\\]}]`;

const TAG_FORMS = [
  // "History in HD" is a whole title.
  `(?<! in) (?:${TAG_PATTERN}|${DISC_PATTERN})`,
  // "(Hindi Dubbed)" or "(4K, Remux)".
  `\\((?:${TAG_PATTERN}|3d|subs?|dub|[a-z]{2,12} [ds]ubbed)(?:[ ,][^()]{0,30})?\\)`,
  `\\((?:${LANGUAGE_NAME_PATTERN})\\)`,
  BRACKETED_TAG_PATTERN,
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

/** True when `text` names the source of a release, such as "BluRay". */
export function hasSourceTag(text: string): boolean {
  return SOURCE_TAG.test(text);
}

/** True for a file name whose words are joined by dots or underscores. */
export function isDottedName(text: string): boolean {
  return DOTTED_NAME.test(text) && !NUMERIC_NAME.test(text);
}

/** Replaces dots and underscores with spaces, except in "S.W.A.T.". */
export function restoreSpaces(text: string): string {
  return text.replace(ACRONYM_OR_SEPARATOR, '$1 ');
}
