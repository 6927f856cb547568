import type {LibraryItem, SearchResults} from '../../types/library';
import {MAX_RESULT_COUNT_PER_KIND} from './searchLibrary';

const GROUP_KEYS = ['channels', 'movies', 'shows'] as const;
const COLLAPSED_ROW_COUNT = 4;

export interface ResultGroup {
  key: keyof SearchResults;
  data: LibraryItem[];
  /** 'limitReached' means that the library can hold further matches. */
  status: 'complete' | 'collapsed' | 'limitReached';
}

export function countResults({channels, movies, shows}: SearchResults): number {
  return channels.length + movies.length + shows.length;
}

/**
 * Omits empty groups. A long group stays collapsed until its key is in
 * expandedKeys, so that the groups after it are within reach.
 */
export function createResultGroups(
  results: SearchResults,
  expandedKeys: ResultGroup['key'][],
): ResultGroup[] {
  const keys = GROUP_KEYS.filter(key => results[key].length > 0);
  return keys.map(key => {
    const data = results[key];
    const isExpanded = key === keys.at(-1) || expandedKeys.includes(key);
    if (!isExpanded && data.length > COLLAPSED_ROW_COUNT) {
      return {
        key,
        data: data.slice(0, COLLAPSED_ROW_COUNT),
        status: 'collapsed',
      };
    }
    const isComplete = data.length < MAX_RESULT_COUNT_PER_KIND;
    return {key, data, status: isComplete ? 'complete' : 'limitReached'};
  });
}
