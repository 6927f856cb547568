import type {ItemKind} from '../types/library';
import type {Database} from './openDatabase';

/** Merges groups of the same name across playlists, in playlist order. */
export async function countItemsByGroup(
  database: Database,
  kind: ItemKind,
): Promise<Map<string, number>> {
  const rows = await database.reader.execute<{name: string; itemCount: number}>(
    `SELECT item_groups.name, item_count AS itemCount
    FROM playlists CROSS JOIN item_groups USING (import_id)
    WHERE kind = ? AND item_groups.name IS NOT NULL
    ORDER BY playlists.position, item_groups.id`,
    [kind],
  );
  const itemCounts = new Map<string, number>();
  for (const {name, itemCount} of rows) {
    itemCounts.set(name, (itemCounts.get(name) ?? 0) + itemCount);
  }
  return itemCounts;
}
