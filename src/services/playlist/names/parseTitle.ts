import type {Quality} from '../../../types/playlist';
import {removeVideoExtension} from '../../urls/urlSyntax';
import {findLanguageTag, findNamePrefix} from './namePrefix';
import {normalizeSpaces} from './normalizeSpaces';
import {findQuality} from './quality';
import {
  isDottedName,
  PART_PATTERN,
  removeReleaseTags,
  removeTrailingTags,
  restoreSpaces,
} from './releaseTags';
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
/** "(2016)", "[2004-2010]", "(USA, 2016)" or "(2016, Drama)". */
export const BRACKETED_YEAR = new RegExp(
  `[[(（【] ?(?:[A-Za-z ]{2,20}, )?(${YEAR})(?: ?[-–] ?(?:${YEAR})?|, [^()]{1,30})? ?[\\])）】]`,
);
// Without brackets, a number before 1900 is a title's setting: "Paris 1889".
const LAST_BARE_YEAR = new RegExp(
  `^(.*(?:.\\s|[a-z]-))(?!18)(${YEAR})(?=\\s|$|-[a-z])`,
  'i',
);
/** The end of a phrase that a number completes: "Class of 1999", "Space: 1999". */
const INCOMPLETE_PHRASE = /(?::| (?:[Oo]f|[Ss]ince|in|to)) $/;
/** The end of the name or a delimiter, as after the year in "Heat 1995 | Drama". */
const FIELD_END = /^\s*(?:$|[-–—|([])/;
/** " - Part Two" or " (Day 2)". */
const LEADING_PART = new RegExp(`^[ :–-]{1,3}[[(]?${PART_PATTERN}[\\])]?`, 'i');
/**
 * A year inside a title: "Vacation 2019 - Rome" or "Town Hall 2024 03 05". A
 * language code or an edition is not a subtitle.
 */
const INNER_YEAR =
  /^[^-–—|,] \d{4}(?: [-–] (?![A-Z]{2,3}$|.* (?:Cut|Edition|Version)$)[^\s([]| [01]\d [0-3]\d\b)/;

interface TitleParts {
  title: string;
  year: number | null;
  /** The text after the title, without the year. */
  tags: string;
}

function splitAtTags(text: string, year: number | null): TitleParts {
  const title = removeReleaseTags(text) || text;
  return {title, year, tags: text.slice(title.length)};
}

function splitAtYear(before: string, year: number, after: string): TitleParts {
  const title = removeTrailingTags(before) || before;
  const part = after === '' ? '' : LEADING_PART.exec(after)?.[0] ?? '';
  return {
    title: part === '' ? title : trimSeparators(title) + part,
    year,
    tags: before.slice(title.length) + after,
  };
}

function splitAtBracketedYear(text: string): TitleParts | null {
  const match = BRACKETED_YEAR.exec(text);
  if (match === null) {
    return null;
  }
  const year = Number(match[1]);
  const after = text.slice(match.index + match[0].length);
  return match.index === 0
    ? splitAtTags(after, year)
    : splitAtYear(text.slice(0, match.index).trimEnd(), year, after);
}

/** Words can follow the year only in a release name: "Lola 1998 German 720p". */
function splitAtBareYear(text: string, isDotted: boolean): TitleParts | null {
  const [match, before = '', year] = LAST_BARE_YEAR.exec(text) ?? [];
  if (match === undefined || (!isDotted && INCOMPLETE_PHRASE.test(before))) {
    return null;
  }
  const after = text.slice(match.length);
  if (after !== '') {
    const parts = splitAtTags(text, Number(year));
    if (INNER_YEAR.test(parts.title.slice(before.length - 2))) {
      return parts;
    }
  }
  return isDotted || FIELD_END.test(after) || removeReleaseTags(after) !== after
    ? splitAtYear(before, Number(year), after)
    : null;
}

function splitTitle(name: string): TitleParts {
  const isDotted = isDottedName(name);
  const text = isDotted ? restoreSpaces(name) : name;
  return (
    splitAtBracketedYear(text) ??
    splitAtBareYear(text, isDotted) ??
    splitAtTags(text, null)
  );
}

/** Parses the name of a movie or show: `[prefix] title [year] [tags]`. */
export function parseTitle(text: string): ParsedTitle {
  const name = normalizeSpaces(text);
  const prefix = findNamePrefix(name);
  const {title, year, tags} = splitTitle(
    removeVideoExtension(name.slice(prefix.length)),
  );
  const result = {
    baseName: trimSeparators(title) || name.trim() || text,
    year,
    language: prefix.language,
    quality: prefix.quality,
  };
  if (tags !== '') {
    result.language ??= findLanguageTag(tags);
    result.quality = findQuality(tags) ?? prefix.quality;
  }
  return result;
}
