import {startOfDay} from 'date-fns/startOfDay';
import type {Content} from '../../types/library';
import type {ActiveRecord, Favorite, Recent} from '../../types/records';

/** A row of Favorites or Recents. */
export interface ListItem {
  content: Content;
  /** Favorite.addedAt or Recent.playedAt. */
  timestamp: number;
}

function getTimestamp(value: Favorite | Recent): number {
  return 'addedAt' in value ? value.addedAt : value.playedAt;
}

/** Returns the newest item first. A record without content is omitted. */
export function createListItems(
  records: Iterable<ActiveRecord<Favorite | Recent>>,
  contents: ReadonlyMap<string, Content>,
): ListItem[] {
  return [...records]
    .flatMap(({contentKey, value}) => {
      const content = contents.get(contentKey);
      return content ? [{content, timestamp: getTimestamp(value)}] : [];
    })
    .sort(
      (first, second) =>
        second.timestamp - first.timestamp ||
        (first.content.contentKey < second.content.contentKey ? -1 : 1),
    );
}

/**
 * Groups items by the start of their local day. A timestamp after `now`, which
 * a device with a faster clock can sync, belongs to the current day.
 */
export function groupItemsByDay(
  items: ListItem[],
  now: number,
): Map<number, ListItem[]> {
  const itemsByDay = new Map<number, ListItem[]>();
  for (const item of items) {
    const day = startOfDay(Math.min(item.timestamp, now)).getTime();
    itemsByDay.set(day, [...(itemsByDay.get(day) ?? []), item]);
  }
  return itemsByDay;
}
