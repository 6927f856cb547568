import type {SqlConnection} from '../types/device';

const TABLES_WITH_URLS = ['playlists', 'entries', 'entry_runs'];
const TABLES = [
  ...TABLES_WITH_URLS,
  'items',
  'item_groups',
  'group_members',
  'installation',
];

/**
 * secure_delete misses the copies of a row that B-tree balancing leaves in the
 * unused part of a page. Emptying a table zeroes all of its pages.
 */
export async function purgeDeletedUrls(
  transaction: SqlConnection,
): Promise<void> {
  for (const table of TABLES_WITH_URLS) {
    await transaction.execute(
      `CREATE TABLE kept_rows AS SELECT * FROM ${table}`,
    );
    await transaction.execute(`DELETE FROM ${table}`);
    await transaction.execute(`INSERT INTO ${table} SELECT * FROM kept_rows`);
    await transaction.execute('DROP TABLE kept_rows');
  }
}

/** Also purges names, which FTS5 keeps until it merges its segments. */
export async function purgeDeletedRows(
  transaction: SqlConnection,
): Promise<void> {
  await purgeDeletedUrls(transaction);
  await transaction.execute(
    "INSERT INTO item_search (item_search) VALUES ('optimize')",
  );
}

export async function deleteAllRows(transaction: SqlConnection): Promise<void> {
  await transaction.execute(
    "INSERT INTO item_search (item_search) VALUES ('delete-all')",
  );
  for (const table of TABLES) {
    await transaction.execute(`DELETE FROM ${table}`);
  }
}
