import type {Quality} from '../../../types/playlist';
import {findQuality, QUALITY_PATTERN} from './quality';

interface ChannelName {
  baseName: string;
  quality: Quality | null;
}

const LABEL = `(?:${QUALITY_PATTERN})`;
/** A codec, frame rate or time shift. */
const MODIFIER = '(?:hevc|[hx]\\.?26[45]|hdr|raw|\\d\\d ?fps|\\+\\d)';
const NOTE = '[[(][^[\\]()]{0,40}[\\])]';
const SEPARATORS = '\\s_|:–—-';

// Every repetition is bounded, which keeps the search linear in the name length.
const BRACKETED_LABEL = `(?: [-|])?\\s?[[(] ?${LABEL}(?:[ /](?:${LABEL}|${MODIFIER})){0,2} ?[\\])]`;
const TRAILING_LABEL = `[${SEPARATORS}]{1,4}${LABEL}\\|?(?=(?:[${SEPARATORS}]{1,4}(?:${LABEL}|${MODIFIER})|\\s{0,4}${NOTE}){0,4}$)`;
// The lookahead rejects most positions before any alternative is tried.
const QUALITY_TAG = new RegExp(
  `(?=[[(${SEPARATORS}])(?:${BRACKETED_LABEL}|${TRAILING_LABEL})`,
  'gi',
);

/**
 * Removes bracketed and trailing quality labels. A modifier or a bracketed note can
 * follow a trailing label and stays in baseName.
 */
export function parseChannelName(rawName: string): ChannelName {
  let tags = '';
  const baseName = rawName
    .replace(QUALITY_TAG, tag => {
      tags += tag;
      return '';
    })
    .trim();
  return baseName === ''
    ? {baseName: rawName, quality: null}
    : {baseName, quality: findQuality(tags)};
}
