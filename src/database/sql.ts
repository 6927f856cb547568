import type {SqlConnection, SqlValue} from '../types/device';
import type {Page, PageCursor} from '../types/library';

export const PAGE_SIZE = 60;

/** The right side of IN. Its parameter is a JSON array of any length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Runs a query for one column named `value`. NULL or no row gives zero. */
export async function selectNumber(
  connection: SqlConnection,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<number> {
  const [row] = await connection.execute<{value: number | null}>(
    sql,
    parameters,
  );
  return row?.value ?? 0;
}

/** `rows` is the result of a query with LIMIT limit + 1. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  toItem: (row: Row) => Item,
  toCursor: (row: Row) => PageCursor,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastRow === undefined ? null : toCursor(lastRow),
  };
}
