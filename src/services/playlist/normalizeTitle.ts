const NON_ASCII = /[^ -~]/;
const ACCENTED_LATIN_LETTER = /([a-zæø])[\u0300-\u036f]+/g;
/** Apostrophes, the trademark sign, and the inner dots of "S.W.A.T.". */
const IGNORED_CHARACTERS =
  /['`´‘’ʼ™]|\.(?<=(?:^|[ .])[A-Z]\.)(?=[A-Z](?:[ .:]|$))/gi;
const SPOKEN_SYMBOL = /[&+#]/;
/** The sign in "C#" and "F# minor". */
const SHARP_SIGN = /#(?<=\b[A-Ga-g]#)(?!\d)/g;

/** Letters that Unicode decomposition and lowercasing leave unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
};
const REPLACED_LETTER = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

// Explicit ranges, because \p{P} and \p{S} vary with the Unicode version of the
// engine, and the result is part of a stored key.
const SEPARATOR_RANGES = [
  '\\x00-/:-@[-`{-\\xbf×÷', // ASCII and Latin-1
  '،؛؟۔।॥', // Arabic and Devanagari
  '\\u2000-\\u2bff', // General punctuation, arrows and symbols
  '\\u3000-\\u3004\\u3008-\\u3020・', // CJK
  '\\ufeff', // Byte order mark
];
const SEPARATORS = new RegExp(`[${SEPARATOR_RANGES.join('')}]+`, 'g');
const EMOJI = /[\ud83c-\ud83e][\udc00-\udfff]|[\ufe00-\ufe0f]/g;

/** Replaces the symbols that are read as words. */
function spellSymbols(text: string): string {
  return SPOKEN_SYMBOL.test(text)
    ? text
        .replaceAll(' & ', ' and ')
        .replaceAll('++', ' plus plus ')
        .replace(SHARP_SIGN, ' sharp ')
    : text;
}

function foldUnicode(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTED_LATIN_LETTER, '$1')
    .replace(REPLACED_LETTER, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(EMOJI, ' ')
    .normalize('NFC');
}

/**
 * Folds letter case, punctuation and Latin accents, and keeps the marks of other
 * scripts. Returns words separated by one space, or the trimmed title when it
 * has no word. A change to the result changes every stored contentKey.
 */
export function normalizeTitle(title: string): string {
  const text = spellSymbols(title.replace(IGNORED_CHARACTERS, ''));
  const folded = NON_ASCII.test(text) ? foldUnicode(text) : text.toLowerCase();
  return folded.replace(SEPARATORS, ' ').trim() || title.trim();
}
