import {foldSearchText} from './foldSearchText';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Each character costs one fold, so the rest of a longer name is not compared. */
const MAX_COMPARED_LENGTH = 100;

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

/** A text span that ends inside an Arabic word can disconnect its letters. */
const LEADING_ARABIC_LETTERS = /^[\u0600-\u06ff]*/;

/** Returns the offsets in foldedName of each word prefix that `query` names. */
function findMatchRanges(
  foldedName: string,
  query: string,
): {start: number; end: number}[] {
  return query
    .split(/\s+/)
    .map(foldSearchText)
    .flatMap(phrase => {
      const start = ` ${foldedName}`.indexOf(` ${phrase}`);
      if (phrase === '' || start === -1) {
        return [];
      }
      const suffix = foldedName
        .slice(start + phrase.length)
        .replace(LEADING_ARABIC_LETTERS, '');
      return [{start, end: foldedName.length - suffix.length}];
    });
}

/** Splits `name` into the segments that match `query` and those between them. */
export function splitByMatches(name: string, query: string): TextSegment[] {
  const ranges = findMatchRanges(foldSearchText(name), query);

  // Folding changes the length of text, so a prefix's fold gives its offset.
  function endsInMatch(prefix: string): boolean {
    const offset = foldSearchText(prefix).length;
    return ranges.some(({start, end}) => start < offset && offset <= end);
  }

  const segments: TextSegment[] = [];
  let prefix = '';
  for (const character of name) {
    prefix += character;
    const isMatch =
      prefix.length <= MAX_COMPARED_LENGTH &&
      WORD_CHARACTER.test(character) &&
      endsInMatch(prefix);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({text: character, isMatch});
    }
  }
  return segments;
}
