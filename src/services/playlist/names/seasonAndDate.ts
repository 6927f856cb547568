/** Regular expression source for the word "season". */
export const SEASON_WORD =
  '(?:season|saison|staffel|temporada|stagione|seizoen|sezon|сезон|الموسم|시즌)';

/** "S02", "Staffel 2", "2nd Season", "2ª Temporada", "2 сезон" or "第2季". */
const SEASON_PATTERN = [
  `[ ._([](?:s(?=\\d\\d)|${SEASON_WORD}[ .]?)\\d\\d?\\b`,
  `[ ._([]\\d\\d?(?:st|nd|rd|th|[ª.]|(?= сезон)) ${SEASON_WORD}(?![a-z]|[ .]?\\d\\d?\\b)`,
  '.第\\d\\d?[季期]',
].join('|');
/** "2024-03-05" or "05.03.2024". */
const AIR_DATE_PATTERN =
  '[ ._([](?:\\d{4}[-._ ][01]\\d[-._ ][0-3]\\d|\\d\\d[-./]\\d\\d[-./]\\d{4})(?!\\d)';

/** A fast test that most names without a season, date or marker fail. */
export const HAS_DIGIT = /^\D*\d/;
const SEASON = new RegExp(SEASON_PATTERN, 'i');
export const AIR_DATE = new RegExp(AIR_DATE_PATTERN);
/** A match starts with the character before the season or date. */
const SEASON_OR_AIR_DATE = new RegExp(
  `${SEASON_PATTERN}|${AIR_DATE_PATTERN}`,
  'i',
);

/** Finds a season that is apart from its marker: "Dark (Season 2) Episode 8". */
export function findSeason(name: string): number | null {
  const digits = SEASON.exec(name)?.[0].slice(1).replace(/\D/g, '');
  return digits === undefined ? null : Number(digits);
}

/** Returns the show in "Dark S01 Dark - " and "Newsnight 2024-03-05 Budget". */
export function removeSeasonOrAirDate(text: string): string {
  const index = HAS_DIGIT.test(text) ? text.search(SEASON_OR_AIR_DATE) : -1;
  return index === -1 ? text : text.slice(0, index + 1);
}
