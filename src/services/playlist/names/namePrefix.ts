import type {Quality} from '../../../types/playlist';
import {isLanguageCode} from './languages';
import {findQuality} from './quality';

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
const MAX_PREFIX_COUNT = 3;

interface NamePrefix {
  /** Zero when the name has no prefix. */
  length: number;
  language: string | null;
  quality: Quality | null;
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
