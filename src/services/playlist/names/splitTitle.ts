import {findYear, type YearMatch} from './findYear';
import {
  isDottedName,
  removeReleaseTags,
  removeTrailingTags,
  restoreSpaces,
} from './releaseTags';
import {isGenreField, isTagField} from './tagFields';
import {trimSeparators} from './trimSeparators';
import {findVideoLabels, removeVideoLabels} from './videoLabels';

interface TitleParts {
  title: string;
  year: number | null;
  /** The text after the year that is not a tag. */
  subtitle: string;
  /** True when title, year and subtitle are one phrase: "F1 2023 Monaco GP". */
  hasInnerYear: boolean;
  /** The remaining text, which can contain video labels. */
  tags: string;
}

/** Bracketed text, or text up to the next bracket, "|" or " - ". */
const FIELD = / ?[[({（【][^\])}）】]*.?|.(?:(?! [-–—] | ?[|[({（【]).)*/g;
/** The text after the year in "Heat (1995).1080p" or "Heat (1995) DE.720p.x264". */
const DOTTED_TEXT = /^[._]|^ (?:[^\s.]+\.){2}\S+$/;

function splitAtTags(text: string, year: number | null): TitleParts {
  const title = removeReleaseTags(text) || text;
  const tags = text.slice(title.length);
  return {title, year, subtitle: '', hasInnerYear: false, tags};
}

/** Unknown text is a subtitle, because dropping it could merge two videos. */
function splitAfterYear(
  title: string,
  {year, after, isDelimited}: YearMatch,
): Pick<TitleParts, 'subtitle' | 'tags'> {
  function isSubtitleField(field: string): boolean {
    const content = trimSeparators(field);
    return !(
      content === '' ||
      content === title ||
      (isDelimited && isGenreField(field)) ||
      isTagField(removeVideoLabels(field).replace(String(year), ''))
    );
  }

  const text = DOTTED_TEXT.test(after) ? restoreSpaces(after) : after;
  const untaggedText = removeReleaseTags(text);
  const fields: string[] = untaggedText.match(FIELD) ?? [];
  if (!fields.some(isSubtitleField)) {
    return {subtitle: '', tags: text};
  }
  let subtitle = '';
  let tags = '';
  for (const field of fields) {
    // A label keeps its position in a subtitle: "Lecture 2 - Arrays".
    if (isSubtitleField(field) || findVideoLabels(field).length > 0) {
      subtitle += field;
    } else {
      tags += field;
    }
  }
  return {subtitle, tags: tags + text.slice(untaggedText.length)};
}

function splitAtYear(match: YearMatch): TitleParts {
  const {before, year} = match;
  const title = removeTrailingTags(before) || before;
  const parts = {
    title,
    year,
    subtitle: '',
    hasInnerYear: false,
    tags: before.slice(title.length),
  };
  if (match.after !== '') {
    const {subtitle, tags} = splitAfterYear(title, match);
    parts.subtitle = subtitle;
    parts.hasInnerYear = subtitle !== '' && !match.isDelimited;
    parts.tags += tags;
  }
  return parts;
}

/** Splits `title [year] [subtitle] [tags]`. */
export function splitTitle(name: string): TitleParts {
  const isDotted = isDottedName(name);
  const text = isDotted ? restoreSpaces(name) : name;
  const match = findYear(text, isDotted);
  if (match === null) {
    return splitAtTags(text, null);
  }
  return match.before === ''
    ? splitAtTags(match.after, match.year)
    : splitAtYear(match);
}
