import type {Quality} from '../../../types/playlist';
import {findLanguageTag} from './languages';
import {findQuality} from './quality';
import {findVideoLabels} from './videoLabels';

interface ParsedTags {
  readonly language: string | null;
  readonly quality: Quality | null;
  readonly labels: readonly string[];
}

let lastTags = '';
let lastResult: ParsedTags = {language: null, quality: null, labels: []};

/**
 * Parses the text that was removed from a name. It caches the last result,
 * because consecutive entries usually share their tags.
 */
export function parseTags(tags: string): ParsedTags {
  if (tags !== lastTags) {
    lastTags = tags;
    lastResult = {
      language: findLanguageTag(tags),
      quality: findQuality(tags),
      labels: findVideoLabels(tags),
    };
  }
  return lastResult;
}
