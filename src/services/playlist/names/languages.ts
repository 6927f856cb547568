/**
 * The language and country codes that providers use. A list, because the same
 * form also starts titles: "CSI: Miami", "AI: Artificial Intelligence".
 */
const LANGUAGE_CODES = new Set(
  `AF AL AM AR AT AU AZ BA BE BG BN BR CA CH CN CS CZ DA DE DK EE EL EN ES FA FI
  FR GB GE GR HE HI HK HR HU ID IE IL IN IR IS IT JA JP KN KO KR KU LA LT LV MK
  ML MT MX MY NL NO NZ PH PK PL PT QC RO RS RU SE SI SK SL SO SQ SR SV TA TE TH
  TR TW UA UK UR US VI VN ZA ZH
  ALB ARA ARB BRA CHI DAN DEU DUT ENG ESP FIN FRA FRE GER GRE HEB HIN HUN IND
  ITA JAP JPN KOR LAT NLD NOR POL POR RUS SPA SWE TAM TEL TUR UKR USA
  EX-YU EXYU LATINO MULTI VF VFF VO VOSE VOST VOSTFR`.split(/\s+/),
);

const CODES_BY_NAME: Record<string, string> = {
  arabic: 'AR',
  bengali: 'BN',
  castellano: 'ES',
  chinese: 'ZH',
  czech: 'CS',
  danish: 'DA',
  deutsch: 'DE',
  dutch: 'NL',
  english: 'EN',
  español: 'ES',
  finnish: 'FI',
  français: 'FR',
  french: 'FR',
  german: 'DE',
  greek: 'EL',
  hindi: 'HI',
  hungarian: 'HU',
  italian: 'IT',
  italiano: 'IT',
  japanese: 'JA',
  kannada: 'KN',
  korean: 'KO',
  latino: 'LATINO',
  malayalam: 'ML',
  marathi: 'MR',
  norwegian: 'NO',
  persian: 'FA',
  polish: 'PL',
  portuguese: 'PT',
  punjabi: 'PA',
  romanian: 'RO',
  russian: 'RU',
  spanish: 'ES',
  swedish: 'SV',
  tamil: 'TA',
  telugu: 'TE',
  thai: 'TH',
  turkish: 'TR',
  türkçe: 'TR',
  urdu: 'UR',
};

/** Regular expression source for "French" or "Hindi". */
export const LANGUAGE_NAME_PATTERN = Object.keys(CODES_BY_NAME).join('|');

const LANGUAGE_NAME = new RegExp(`\\b(?:${LANGUAGE_NAME_PATTERN})\\b`, 'i');
const BRACKETED_CODE = /[[(]([A-Z]{2,6})[\])]/;

export function isLanguageCode(code: string): boolean {
  return LANGUAGE_CODES.has(code);
}

/** Returns the code for "[FR]" or "French" in the tags that follow a title. */
export function findLanguageTag(tags: string): string | null {
  const code = BRACKETED_CODE.exec(tags)?.[1];
  if (code !== undefined && isLanguageCode(code)) {
    return code;
  }
  const name = LANGUAGE_NAME.exec(tags)?.[0] ?? '';
  return CODES_BY_NAME[name.toLowerCase()] ?? null;
}
