import type {SqlConnection} from '../../types/device';
import {JSON_LIST} from '../sql';

/**
 * Deletes an import that no playlist refers to any longer, and those of its
 * items that no playlist has.
 */
export async function deleteImport(
  transaction: SqlConnection,
  importId: number,
): Promise<void> {
  await deleteOrphanedItems(transaction, importId);
  await transaction.execute(
    `DELETE FROM group_members
    WHERE group_id IN (SELECT id FROM item_groups WHERE import_id = ?)`,
    [importId],
  );
  await transaction.execute(
    `DELETE FROM entries WHERE id
    BETWEEN (SELECT min(first_entry_id) FROM entry_runs WHERE import_id = ?)
    AND (SELECT max(last_entry_id) FROM entry_runs WHERE import_id = ?)`,
    [importId, importId],
  );
  for (const table of ['item_groups', 'entry_runs']) {
    await transaction.execute(`DELETE FROM ${table} WHERE import_id = ?`, [
      importId,
    ]);
  }
}

async function deleteOrphanedItems(
  transaction: SqlConnection,
  importId: number,
): Promise<void> {
  const [row] = await transaction.execute<{itemIds: string}>(
    `SELECT json_group_array(item_id) AS itemIds
    FROM (SELECT DISTINCT item_id FROM entry_runs WHERE import_id = ?) AS deleted
    WHERE NOT EXISTS (
      SELECT 1 FROM playlists CROSS JOIN entry_runs USING (import_id)
      WHERE entry_runs.item_id = deleted.item_id
    )`,
    [importId],
  );
  const itemIds = row?.itemIds ?? '[]';
  await transaction.execute(
    `INSERT INTO item_search (item_search, rowid, folded_name)
    SELECT 'delete', id, folded_name FROM items WHERE id IN ${JSON_LIST}`,
    [itemIds],
  );
  await transaction.execute(`DELETE FROM items WHERE id IN ${JSON_LIST}`, [
    itemIds,
  ]);
}
