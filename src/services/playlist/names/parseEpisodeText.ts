import {removeVideoExtension} from '../../urls/urlSyntax';
import {normalizeTitle} from '../normalizeTitle';
import {normalizeSpaces} from './normalizeSpaces';
import {parseTags} from './parseTags';
import {isDottedName, removeReleaseTags, restoreSpaces} from './releaseTags';
import {compileSuffix, findSuffix} from './suffixPattern';
import {isTagField} from './tagFields';
import {trimSeparators} from './trimSeparators';
import {NUMBER_WORDS, PART_PATTERN, removeVideoLabels} from './videoLabels';

interface ParsedEpisodeText {
  /** The episode's own title, with any video labels. */
  title: string | null;
  /** " part 2" or " extended", for the contentKey. Usually empty. */
  suffix: string;
}

interface EpisodeTextParts {
  /** Includes `labels`. */
  title: string;
  tags: string;
  /** The video labels among `tags`. */
  labels: readonly string[];
}

/** "Part 2 - Truths", "B" or "(2)", but not "Part Two: Truths". */
const LEADING_PART = new RegExp(
  `^(?:(?:${PART_PATTERN})(?= - )|[a-d]$|\\(\\d\\)$)`,
  'i',
);
/** "Part 2" or "Truths - pt2". */
const TRAILING_PART = compileSuffix(`(?<![a-z\\d])(?:${PART_PATTERN})[\\])]?`);
/** In "Truths, Part 2", each part of the story has its own episode number. */
const STORY_PART = /[^-] \(?(?:part(?:i?e)?|pt|side|teil|часть)[ .]/i;
/** Captures 2 in "cd02" and "2 of 3", and "B" in "Part B". */
const PART_NUMBER = /0*(\d+|[a-z]+(?=\W?$))/i;
const DIGITS_BY_NUMERAL = new Map(
  [NUMBER_WORDS, 'i|ii|iii|iv|v|vi|vii|viii|ix|x'].flatMap(numerals =>
    numerals.split('|').map((numeral, index) => [numeral, String(index + 1)]),
  ),
);

/** Returns "2" for "Part Two" and "b" for "Part B". */
function findPartNumber(title: string): string | undefined {
  const part =
    LEADING_PART.exec(title)?.[0] ?? findSuffix(title, TRAILING_PART);
  const numeral = PART_NUMBER.exec(part)?.[1]?.toLowerCase();
  return numeral && (DIGITS_BY_NUMERAL.get(numeral) ?? numeral);
}

function createSuffix(
  {title, labels}: EpisodeTextParts,
  episode: number,
): string {
  const partNumber = findPartNumber(title);
  if (!partNumber) {
    return labels.length > 0 ? ` ${normalizeTitle(labels.join(' '))}` : '';
  }
  // Some shows title their fifth episode "Part 5".
  const isEpisodeTitle =
    labels.length === 0 &&
    (partNumber === String(episode) || STORY_PART.test(title));
  return isEpisodeTitle ? '' : ` part ${partNumber}`;
}

function splitEpisodeText(episodeText: string): EpisodeTextParts {
  const name = removeVideoExtension(normalizeSpaces(episodeText));
  // A tag needs a space before it, also when it is the first word.
  const text = ` ${isDottedName(name) ? restoreSpaces(name) : name}`;
  const untaggedText = removeReleaseTags(text);
  const tags = text.slice(untaggedText.length);
  const {labels} = parseTags(tags);
  let title = trimSeparators(untaggedText);
  if (labels.length > 0) {
    title = trimSeparators([title, ...labels].join(' - '));
  }
  return {title, tags, labels};
}

/** Parses the text after the marker of episode number `episode`. */
export function parseEpisodeText(
  episodeText: string,
  episode: number,
): ParsedEpisodeText {
  const parts = splitEpisodeText(episodeText);
  return {title: parts.title || null, suffix: createSuffix(parts, episode)};
}

/**
 * Only its name identifies an episode without numbers, so the name stays whole
 * when unknown text follows a tag: "News 720p 2024-03-05".
 */
export function parseUnnumberedName(name: string): string {
  const {title, tags} = splitEpisodeText(name);
  return title && isTagField(removeVideoLabels(tags)) ? title : name;
}
