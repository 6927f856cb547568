import {
  appendQualifier,
  type ParsedTitle,
  parseTitle,
  type TitleScope,
} from './parseTitle';
import {removeSeasonOrAirDate} from './seasonAndDate';
import {trimSeparators} from './trimSeparators';

/** The country of a remake, after its year: "The Traitors (2022) (AU)". */
const COUNTRY = /\d{4}\)?[ .]\(?(US|UK|AU|NZ|CA)\b/;
/** The episode's own title or number in "Doctor Who (2005) - Rose - S01E01". */
const EPISODE_FIELD = /\(\d{4}\) - .+ - $/;

/** Returns null when `showText` has nothing but separators. */
export function parseShowTitle(
  showText: string,
  scope?: TitleScope,
): ParsedTitle | null {
  const text = removeSeasonOrAirDate(showText);
  if (trimSeparators(text) === '') {
    return null;
  }
  const show = parseTitle(text, EPISODE_FIELD.test(text) ? 'title' : scope);
  const country = show.year !== null && COUNTRY.exec(text)?.[1];
  if (country && !show.baseName.split(/\W/).includes(country)) {
    appendQualifier(show, `(${country})`);
  }
  return show;
}
