import type {SearchHistory} from '../../types/records';
import {foldSearchText} from './foldSearchText';

const MAX_HISTORY_LENGTH = 10;

/** Puts `record` first, and drops older queries that fold to the same text. */
export function addToSearchHistory(
  history: SearchHistory[],
  record: SearchHistory,
): SearchHistory[] {
  const foldedQuery = foldSearchText(record.query);
  const otherRecords = history.filter(
    ({query}) => foldSearchText(query) !== foldedQuery,
  );
  return [record, ...otherRecords].slice(0, MAX_HISTORY_LENGTH);
}
