import type {Quality} from '../../../types/playlist';
import {findQuality} from './quality';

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

/** Catalog and format labels that providers write in the same position. */
const CATALOG_CODES = new Set(
  '3D A+ AMZ AMZN ATV D+ DSNP DUB HDR HEVC NETFLIX NF SUB SUBS TOP VIP VOD'.split(
    ' ',
  ),
);

/** One to three codes: "EN", "4K-DE" or "FR 4K". */
const CODES = '([A-Z\\d+]{2,7}(?:[-/ ][A-Z\\d+]{2,7}){0,2})';
const PREFIX_FORMS = [
  // "EN - " or "DE:".
  `${CODES}\\s{0,2}(?:[:|┃▎•★]|[-–—]\\s)`,
  // "[IT] - " or "| FR |".
  `[[(|┃] ?${CODES} ?[\\])|┃](?: ?[-:] )?`,
  // A release group, which "[REC] 2" is not.
  '\\[[A-Za-z][\\w.-]{3,30}\\](?= ?[A-Za-z])',
  // A site's address.
  'www\\.[\\w.-]{4,40} - ',
].join('|');
/** "It", "Us" and "PK" are titles as well as codes. */
const NOT_A_TITLE =
  '(?!(?:IT|US|PK)\\W{1,3}(?:20\\d\\d$|Chapter |Welcome to Derry))';
const PREFIX = new RegExp(`^${NOT_A_TITLE}(?:${PREFIX_FORMS})\\s*(?=\\S)`);
const BRACKETED_CODE = /[[(]([A-Z]{2,6})[\])]/;
const MAX_PREFIX_COUNT = 3;

interface NamePrefix {
  /** Zero when the name has no prefix. */
  length: number;
  language: string | null;
  quality: Quality | null;
}

function isLanguageCode(code: string): boolean {
  return LANGUAGE_CODES.has(code);
}

function isPrefixCode(code: string): boolean {
  return (
    isLanguageCode(code) ||
    CATALOG_CODES.has(code) ||
    findQuality(code) !== null
  );
}

/** Finds prefixes such as "EN - ", "|FR| ", "[IT] " and "4K-DE: ". */
export function findNamePrefix(name: string): NamePrefix {
  const prefix: NamePrefix = {length: 0, language: null, quality: null};
  for (let count = 0; count < MAX_PREFIX_COUNT; count += 1) {
    const match = PREFIX.exec(name.slice(prefix.length));
    if (match === null) {
      break;
    }
    const label = match[1] ?? match[2] ?? '';
    if (isLanguageCode(label)) {
      prefix.language ??= label;
    } else if (label !== '') {
      const codes = label.split(/[-/ ]/);
      if (!codes.every(isPrefixCode)) {
        break;
      }
      prefix.language ??= codes.find(isLanguageCode) ?? null;
      prefix.quality ??= findQuality(label);
    }
    prefix.length += match[0].length;
  }
  return prefix;
}

/** Finds a code such as "[FR]" in the tags that follow a title. */
export function findLanguageTag(tags: string): string | null {
  const code = BRACKETED_CODE.exec(tags)?.[1];
  return code !== undefined && isLanguageCode(code) ? code : null;
}
