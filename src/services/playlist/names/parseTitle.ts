import type {Quality} from '../../../types/playlist';
import {removeVideoExtension} from '../../urls/urlSyntax';
import {findNamePrefix} from './namePrefix';
import {normalizeSpaces} from './normalizeSpaces';
import {parseTags} from './parseTags';
import {hasSourceTag} from './releaseTags';
import {splitTitle} from './splitTitle';
import {trimSeparators} from './trimSeparators';

export interface ParsedTitle {
  baseName: string;
  lookupTitle: string | null;
  year: number | null;
  language: string | null;
  quality: Quality | null;
}

/** With 'title', baseName omits the subtitle and the video labels. */
export type TitleScope = 'name' | 'title';

const LEADING_BRACKET = /^[[(（【]/;
const SEQUEL_LABEL = /^(?:part|vol|volume|chapter)\b/i;
const UPPERCASE_WORD = /^ [A-Z]{2,}$/;

/**
 * Extends the displayed name and the key. Only a qualifier that can name a
 * sequel, such as "Part II", also extends the title for metadata.
 */
export function appendQualifier(title: ParsedTitle, qualifier: string): void {
  if (!SEQUEL_LABEL.test(qualifier)) {
    title.lookupTitle ??= title.baseName;
  }
  title.baseName += (LEADING_BRACKET.test(qualifier) ? ' ' : ' - ') + qualifier;
}

/** Parses a movie's or show's name: `[prefix] title [year] [subtitle] [tags]`. */
export function parseTitle(
  text: string,
  scope: TitleScope = 'name',
): ParsedTitle {
  const name = normalizeSpaces(text);
  const prefix = findNamePrefix(name);
  const {title, year, subtitle, hasInnerYear, tags} = splitTitle(
    removeVideoExtension(name.slice(prefix.length)),
  );
  const result: ParsedTitle = {
    baseName: trimSeparators(title) || name.trim() || text,
    lookupTitle: null,
    year,
    language: prefix.language,
    quality: prefix.quality,
  };
  if (subtitle !== '' && scope === 'name') {
    if (hasInnerYear) {
      // In a release name, the subtitle can be an unknown tag.
      const isRelease =
        hasSourceTag(tags) || (tags !== '' && UPPERCASE_WORD.test(subtitle));
      result.lookupTitle = isRelease ? result.baseName : null;
      result.baseName = trimSeparators(`${result.baseName} ${year}${subtitle}`);
    } else {
      appendQualifier(result, trimSeparators(subtitle));
    }
  }
  if (tags !== '') {
    const {language, quality, labels} = parseTags(tags);
    result.language ??= language;
    result.quality = quality ?? prefix.quality;
    if (scope === 'name') {
      labels.forEach(label => appendQualifier(result, label));
    }
  }
  return result;
}
