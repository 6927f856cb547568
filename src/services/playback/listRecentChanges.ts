import type {Recent} from '../../types/records';
import {getItemKey} from '../playlist/contentKey';

/** Lists the writes that record contentKey and keep one recent per show. */
export function listRecentChanges(
  recentKeys: Iterable<string>,
  contentKey: string,
  playedAt: number,
): [contentKey: string, value: Recent | null][] {
  const itemKey = getItemKey(contentKey);
  const replacedKeys = [...recentKeys].filter(
    key => key !== contentKey && getItemKey(key) === itemKey,
  );
  return [
    ...replacedKeys.map((key): [string, null] => [key, null]),
    [contentKey, {playedAt}],
  ];
}
