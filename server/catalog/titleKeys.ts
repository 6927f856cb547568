const ARTICLES = 'the a an le la les l el los las il der das'.split(' ');

// German "die" is an article only after a comma: "Die Hard" is not "Hard".
const TRAILING_ARTICLE = new RegExp(
  `^(.+?)(?:, ?| \\(| (?=the$))(${ARTICLES.join('|')}|die)['’)]?(?=$|:| - )`,
  'i',
);

/** Latin letters that Unicode does not decompose into a base and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

const NON_ASCII = /[^ -~]/;
// Marks outside this range, such as Hindi vowel signs, distinguish words.
const ACCENTS = /[\u0300-\u036f]/g;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const NON_WORD = /[^\p{L}\p{N}\p{M}]+/gu;
const DOTTED_INITIALISM = /\b[a-z](?:\.[a-z]\b)+/gi;

const ROMAN_UNITS = ['', ...'i ii iii iv v vi vii viii ix'.split(' ')];
/** From "i" to "xxxix". */
const ARABIC_BY_ROMAN_NUMERAL = new Map(
  ['', 'x', 'xx', 'xxx']
    .flatMap(tens => ROMAN_UNITS.map(units => tens + units))
    .map((numeral, value) => [numeral, String(value)]),
);

/** Turns "Goonies, The" into "The Goonies". */
export function moveArticleToFront(title: string): string {
  // With a replacement pattern, replace() is slow even when nothing matches.
  return TRAILING_ARTICLE.test(title)
    ? title.replace(TRAILING_ARTICLE, '$2 $1')
    : title;
}

/** Turns "Die Brücke" into "Die Bruecke", as in German file names. */
export function transliterateUmlauts(title: string): string {
  return title.replace(/[äöü]/gi, umlaut => `${umlaut.normalize('NFD')[0]}e`);
}

function foldLetters(text: string): string {
  if (!NON_ASCII.test(text)) {
    return text.toLowerCase();
  }
  return text
    .replaceAll('™', '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[ß-œ]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter);
}

function foldTitle(title: string): string {
  return foldLetters(moveArticleToFront(title)).replaceAll('&', ' and ');
}

/**
 * Ignores case, accents, punctuation, spacing and "&" against "and". The key is
 * empty for a title without letters or digits.
 */
export function createStrictKey(title: string): string {
  return foldTitle(title).replace(NON_WORD, '');
}

/** Also ignores the article and roman against arabic numerals. */
export function createLooseKey(title: string): string {
  const words =
    foldTitle(title)
      .replace(DOTTED_INITIALISM, initialism => initialism.replaceAll('.', ''))
      .match(WORD) ?? [];
  // A single word is a name rather than an article or numeral: "X" is not "10".
  if (words.length < 2) {
    return words.join('');
  }
  // The first word of "L.A. Confidential" is not the article "la".
  const hasArticle =
    ARTICLES.includes(words[0] ?? '') && title.search(DOTTED_INITIALISM) !== 0;
  return words
    .slice(hasArticle ? 1 : 0)
    .map(word => ARABIC_BY_ROMAN_NUMERAL.get(word) ?? word)
    .join('');
}
