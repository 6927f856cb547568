/**
 * A video label tells one video of a title from another: "CD1", "Extended" or
 * "Trailer". It is part of the name even when it stands among release tags.
 */

export const NUMBER_WORDS = 'one|two|three|four|five|six|seven|eight|nine|ten';
const NUMBER = `(?:[ .]{0,2}\\d{1,3}|[ .]{1,2}(?:[ivx]{1,4}|[a-d]|${NUMBER_WORDS}))`;

/** Regular expression source for "CD1". DVD5 and DVD9 are disc formats. */
export const DISC_PATTERN = '(?:cd|dis[ck]|dvd(?![59])) ?\\d\\d?';

/** Regular expression source for one file of a split video. */
export const PART_PATTERN = [
  DISC_PATTERN,
  // "PT 5.1" is Portuguese audio.
  `(?:part(?:i?e)?|pt(?! [257] [01]\\b)|side|teil|часть)${NUMBER}`,
  '\\d\\d?\\.? (?:часть|kısım)',
  '\\d\\d? ?of ?\\d\\d?',
  '(?<=[[(])\\d/\\d(?=[\\])])',
].join('|');

const INSTALLMENT = [
  `(?:vol|volume|chapter|day|episode|ep|lecture|lesson)${NUMBER}`,
  'e\\d{2,4}',
  '(?:1st|2nd|first|second) half',
].join('|');

/**
 * Regular expression source for the content of "[03]", "[Week 2]", "[Vol. II]"
 * or "[2024-03-05]", but not of "[HDR 10]", "[1080]" or "[2016]".
 */
export const BRACKETED_NUMBER_PATTERN = `(?:${[
  PART_PATTERN,
  INSTALLMENT,
  '(?:(?!hdr|hevc|fsk|[it]mdb)[a-z]{3,12} )?(?!480|720|1080)1?\\d{1,3}(?<!19\\d\\d)',
  '\\d{2,4}[-./ ]\\d\\d[-./ ]\\d{2,4}',
].join('|')})(?=\\])`;

const CUT = [
  "(?:director['’]?s|final|ultimate) cut",
  '(?:special|ultimate) edition',
  'extended|unrated|uncut',
  // Plex
  '(?<=\\{edition-)(?!theatrical)[^}]{1,40}',
].join('|');

const EXTRA =
  '(?:trailer|teaser|sample|featurette|extras|ova|ncop|nced)(?: ?\\d\\d?)?';

const VIDEO_LABEL = new RegExp(
  `(?<![a-z\\d])(?:${[
    PART_PATTERN,
    INSTALLMENT,
    CUT,
    EXTRA,
    `(?<=\\[)${BRACKETED_NUMBER_PATTERN}`,
  ].join('|')})(?![a-z\\d]|\\.\\d\\b)`,
  'gi',
);
const JOINED_NUMBER = /^([a-z]{2,})(?=\d)/i;

/** Spells "CD1" as "CD 1" and omits a repetition, so that the contentKeys agree. */
export function findVideoLabels(text: string): string[] {
  const labels = (text.match(VIDEO_LABEL) ?? []).map(label =>
    label.replace(JOINED_NUMBER, '$1 '),
  );
  return labels.filter(
    (label, index) => label.toLowerCase() !== labels[index - 1]?.toLowerCase(),
  );
}

export function removeVideoLabels(text: string): string {
  return text.replace(VIDEO_LABEL, '');
}
