import {type ParsedTitle, parseTitle} from './parseTitle';
import {trimSeparators} from './trimSeparators';

/** Ends the show's name in "Dark S01 Dark - S01E02" and "Newsnight 2024-03-05". */
const SEASON_OR_AIR_DATE =
  /[ ._([](?:S\d\d|[Ss]eason[ .]\d\d?|\d{4}[-.]\d\d[-.]\d\d)\b/;

/** Returns null when `showText` has nothing but separators. */
export function parseShowTitle(showText: string): ParsedTitle | null {
  const index = showText.search(SEASON_OR_AIR_DATE);
  const text = index === -1 ? showText : showText.slice(0, index + 1);
  return trimSeparators(text) === '' ? null : parseTitle(text);
}
