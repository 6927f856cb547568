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
  EXYU LATINO MULTI VF VFF VO VOSE VOST VOSTFR`.split(/\s+/),
);

/** Catalog and format labels that providers write in the same position. */
const CATALOG_CODES = new Set(
  '3D A+ AMZ AMZN ATV D+ DSNP DUB HDR HEVC NETFLIX NF SUB SUBS TOP VIP VOD'.split(
    ' ',
  ),
);

const CODES = '[A-Z\\d+]{2,7}(?:[-/ ][A-Z\\d+]{2,7}){0,2}';
const PREFIX = new RegExp(
  `^(?:[[(|┃] ?(${CODES}|[a-z]{2}) ?[\\])|┃](?: ?[-:] )?|(${CODES})(?:\\s{0,2}[:|┃•★]|\\s{0,2}[-–—]\\s))\\s*(?=\\S)`,
);
/** "It" and "Us" are titles as well as codes. */
const TITLE_LIKE_PREFIX = /^(?:IT|US)\W+(?:20\d\d\W*$|Chapter )/;
const BRACKETED_CODE = /[[(]([A-Z]{2,6})[\])]/;
const MAX_PREFIX_COUNT = 3;

interface NamePrefix {
  /** Zero when the name has no prefix. */
  length: number;
  language: string | null;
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
  const prefix: NamePrefix = {length: 0, language: null};
  for (let count = 0; count < MAX_PREFIX_COUNT; count += 1) {
    const text = name.slice(prefix.length);
    const match = PREFIX.exec(text);
    if (match === null || TITLE_LIKE_PREFIX.test(text)) {
      break;
    }
    const codes = (match[1] ?? match[2] ?? '').split(/[-/ ]/);
    if (!codes.every(isPrefixCode)) {
      break;
    }
    prefix.length += match[0].length;
    prefix.language ??= codes.find(isLanguageCode) ?? null;
  }
  return prefix;
}

/** Finds a code such as "[FR]" in the tags that follow a title. */
export function findLanguageTag(tags: string): string | null {
  const code = BRACKETED_CODE.exec(tags)?.[1];
  return code !== undefined && isLanguageCode(code) ? code : null;
}
