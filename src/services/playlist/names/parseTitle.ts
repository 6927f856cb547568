import type {Quality} from '../../../types/playlist';
import {VIDEO_EXTENSION} from '../streamUrl';
import {findLanguageTag, findNamePrefix} from './namePrefix';
import {findQuality} from './quality';
import {findTagIndex, isDottedName, restoreSpaces} from './releaseTags';
import {trimSeparators} from './trimSeparators';

export interface ParsedTitle {
  baseName: string;
  year: number | null;
  language: string | null;
  quality: Quality | null;
}

// 1880 to 2039. The range does not follow the clock, because the year is part of
// a stored key; it excludes the number in "Blade Runner 2049".
const YEAR = '(?:18[89]|19\\d|20[0-3])\\d';
export const BRACKETED_YEAR = new RegExp(
  `[[(（] ?(${YEAR})(?: ?[-–] ?(?:${YEAR})?|, [^()]{1,30})? ?[\\])）]`,
);
const BARE_YEAR = new RegExp(` ${YEAR}(?= |$|-[a-z])`, 'gi');
/** The end of a phrase that a number completes: "Class of 1999", "Space: 1999". */
const INCOMPLETE_PHRASE = /(?::| of| in| since)$/i;
const FIELD_END = /^ ?(?:$|[-–—|([])/;

/**
 * Returns the index of the space before an unbracketed release year, or -1. Only
 * in a release name can words follow the year: "Lola rennt 1998 German".
 */
function findBareYearIndex(text: string, isReleaseName: boolean): number {
  const year = text.match(BARE_YEAR)?.pop();
  if (year === undefined) {
    return -1;
  }
  const index = text.lastIndexOf(year);
  const isYear =
    !INCOMPLETE_PHRASE.test(text.slice(0, index)) &&
    (isReleaseName || FIELD_END.test(text.slice(index + year.length)));
  return isYear ? index : -1;
}

/** Parses the name of a movie or show: `[prefix] title [year] [tags]`. */
export function parseTitle(name: string): ParsedTitle {
  const prefix = findNamePrefix(name);
  let text = name.slice(prefix.length).replace(VIDEO_EXTENSION, '');
  const isDotted = isDottedName(text);
  if (isDotted) {
    text = restoreSpaces(text);
  }

  const bracketedYear = BRACKETED_YEAR.exec(text);
  let year = bracketedYear && Number(bracketedYear[1]);
  let titleEnd = bracketedYear?.index ?? text.length;
  if (bracketedYear?.index === 0) {
    text = text.slice(bracketedYear[0].length);
    titleEnd = text.length;
  }
  titleEnd = findTagIndex(text.slice(0, titleEnd));
  if (year === null) {
    const isReleaseName = isDotted || titleEnd < text.length;
    const yearIndex = findBareYearIndex(text.slice(0, titleEnd), isReleaseName);
    if (yearIndex > 0) {
      year = parseInt(text.slice(yearIndex), 10);
      titleEnd = yearIndex;
    }
  }

  const tags = name.slice(0, prefix.length) + text.slice(titleEnd);
  return {
    baseName: trimSeparators(text.slice(0, titleEnd)) || name.trim(),
    year,
    language: prefix.language ?? findLanguageTag(tags),
    quality: findQuality(tags),
  };
}
