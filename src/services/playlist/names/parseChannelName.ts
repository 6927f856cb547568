import type {Quality} from '../../../types/playlist';
import {normalizeSpaces} from './normalizeSpaces';
import {findQuality, QUALITY_PATTERN} from './quality';
import {compileSuffix, findSuffix} from './suffixPattern';

interface ChannelName {
  baseName: string;
  quality: Quality | null;
}

const LABEL = `(?:${QUALITY_PATTERN})`;
/** A codec, frame rate or time shift. */
const MODIFIER = '(?:hevc|[hx]\\.?26[45]|hdr|raw|\\d\\d ?fps|\\+\\d)';
/** "(East)" or "[Geo-blocked]". */
const NOTE = '[[(][^[\\]()]{0,40}[\\])]';
const SEPARATOR = '[ _|:–—-]{1,3}';

const NO_BRACKET = /^[^[(（【]*$/;
/** " (1080p)" or " - [FHD HEVC]". */
const BRACKETED_LABEL = new RegExp(
  `(?: [-|])? ?[[(（【] ?${LABEL}(?:[ /](?:${LABEL}|${MODIFIER})){0,2} ?[\\])）】]`,
  'gi',
);
/** The end of "Arena HD H265" or "Arena HD (East)", after the label. */
const TRAILING_NOTES = compileSuffix(
  `(?:${SEPARATOR}${MODIFIER}| ?${NOTE}){1,4}`,
);
// Chinese and Japanese names have no space before a label.
const TRAILING_LABELS = compileSuffix(
  `(?:(?:${SEPARATOR}|(?<=[\\u3040-\\u9fff]))${LABEL}){1,3}\\|?`,
);

/**
 * Removes bracketed and trailing quality labels. A modifier or a bracketed note
 * can follow a trailing label and stays in baseName.
 */
export function parseChannelName(rawName: string): ChannelName {
  let name = normalizeSpaces(rawName);
  let bracketedLabels = '';
  if (!NO_BRACKET.test(name)) {
    name = name.replace(BRACKETED_LABEL, label => {
      bracketedLabels += label;
      return '';
    });
  }
  const notes = findSuffix(name, TRAILING_NOTES);
  name = name.slice(0, name.length - notes.length);
  const labels = findSuffix(name, TRAILING_LABELS);
  const baseName = (name.slice(0, name.length - labels.length) + notes).trim();
  return baseName === ''
    ? {baseName: rawName, quality: null}
    : {baseName, quality: findQuality(labels + bracketedLabels)};
}
