const MIN_CHARACTER_COUNT = 2;

/** One Han character or Hangul syllable can be a whole word or title. */
const WORD_CHARACTER = /[\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{323af}]/u;

/** Reports whether a trimmed query is long enough for suggestions. */
export function canSuggest(query: string): boolean {
  const composedQuery = query.normalize('NFC');
  return (
    Array.from(composedQuery).length >= MIN_CHARACTER_COUNT ||
    WORD_CHARACTER.test(composedQuery)
  );
}
