/**
 * ISO 3166 codes by their spellings in file names and Wikipedia article names.
 * These are the countries whose remakes keep an English name.
 */
const COUNTRY_CODES = new Map(
  Object.entries({
    US: ['US', 'USA', 'U.S.', 'American'],
    GB: ['UK', 'GB', 'British'],
    AU: ['AU', 'AUS', 'Australian'],
    CA: ['CA', 'Canadian'],
    NZ: ['NZ', 'New Zealand'],
  }).flatMap(([code, spellings]) => spellings.map(text => [text, code])),
);

const BRACKETED_SUFFIX = /^(.+) \(([^()]+)\)$/;
/** Needs a lowercase letter: "BETWEEN US" is not the American "Between". */
const BARE_SUFFIX = /^(?=.*[a-z])(.+) ([A-Z]{2,3})$/;
const ARTICLE_COUNTRY = / \((?:\d{4} )?([^()]+) (?:TV |mini)series\)$/;

/** Splits "The Office (US)" or "The Office US". */
export function splitCountrySuffix(
  text: string,
): {title: string; countryCode: string} | null {
  const [, title, suffix = ''] =
    BRACKETED_SUFFIX.exec(text) ?? BARE_SUFFIX.exec(text) ?? [];
  const countryCode = COUNTRY_CODES.get(suffix);
  return title && countryCode ? {title, countryCode} : null;
}

/** Returns "GB" for "The Office (British TV series)". */
export function parseArticleCountry(articleName: string): string | undefined {
  return COUNTRY_CODES.get(ARTICLE_COUNTRY.exec(articleName)?.[1] ?? '');
}
