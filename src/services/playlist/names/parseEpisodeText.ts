import {removeVideoExtension} from '../../urls/urlSyntax';
import {normalizeTitle} from '../normalizeTitle';
import {normalizeSpaces} from './normalizeSpaces';
import {parseTags} from './parseTags';
import {isDottedName, removeReleaseTags, restoreSpaces} from './releaseTags';
import {compileSuffix, findSuffix} from './suffixPattern';
import {trimSeparators} from './trimSeparators';
import {PART_PATTERN} from './videoLabels';

interface ParsedEpisodeText {
  /** The episode's own title, with any video labels. */
  title: string | null;
  /** " part 2" or " extended", for the contentKey. Usually empty. */
  suffix: string;
}

/** "Part 2 - Truths", "B" or "(2)", but not "Part Two: Truths". */
const LEADING_PART = new RegExp(
  `^(?:(?:${PART_PATTERN})(?= - )|[a-d]$|\\(\\d\\)$)`,
  'i',
);
/** "Part 2" or "Truths - pt2". */
const TRAILING_PART = compileSuffix(`(?<![a-z\\d])(?:${PART_PATTERN})[\\])]?`);
/** In "Truths, Part 2", each part of the story has its own episode number. */
const STORY_PART = /[^-] \(?(?:part(?:i?e)?|pt\.?|side|teil|часть) /i;
/** Captures 2 in "cd02" and "2 of 3", and "B" in "Part B". */
const PART_NUMBER = /0*(\d+|[a-z]+(?=\W?$))/i;

function createSuffix(title: string, labels: readonly string[]): string {
  const part =
    LEADING_PART.exec(title)?.[0] ?? findSuffix(title, TRAILING_PART);
  const partNumber = part && PART_NUMBER.exec(part)?.[1];
  if (partNumber && (labels.length > 0 || !STORY_PART.test(title))) {
    return ` part ${partNumber.toLowerCase()}`;
  }
  return labels.length > 0 ? ` ${normalizeTitle(labels.join(' '))}` : '';
}

/** Parses the text after an episode marker. */
export function parseEpisodeText(episodeText: string): ParsedEpisodeText {
  const name = removeVideoExtension(normalizeSpaces(episodeText));
  // A tag needs a space before it, also when it is the first word.
  const text = ` ${isDottedName(name) ? restoreSpaces(name) : name}`;
  const untaggedText = removeReleaseTags(text);
  const {labels} = parseTags(text.slice(untaggedText.length));
  let title = trimSeparators(untaggedText);
  if (labels.length > 0) {
    title = trimSeparators([title, ...labels].join(' - '));
  }
  return {title: title || null, suffix: createSuffix(title, labels)};
}
