import type {SqlConnection, SqlValue} from '../types/device';
import type {Page, PageCursor} from '../types/library';

export const PAGE_SIZE = 60;

/** The right side of IN. Its parameter is a JSON array of any length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Keeps a statement well under SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_INSERT = 500;

interface InsertStatement {
  table: string;
  columns: readonly string[];
  /** ON CONFLICT and RETURNING clauses. */
  suffix?: string;
}

/** Inserts `values`, which holds one value per column for each row in turn. */
export async function insertRows<Row = never>(
  transaction: SqlConnection,
  {table, columns, suffix = ''}: InsertStatement,
  values: readonly SqlValue[],
): Promise<Row[]> {
  const tuple = `(${columns.map(() => '?').join()})`;
  const maxValueCount = MAX_ROWS_PER_INSERT * columns.length;
  const returnedRows: Row[] = [];
  for (let start = 0; start < values.length; start += maxValueCount) {
    const parameters = values.slice(start, start + maxValueCount);
    const rowCount = parameters.length / columns.length;
    const tuples = `${tuple},`.repeat(rowCount - 1) + tuple;
    const rows = await transaction.execute<Row>(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${tuples} ${suffix}`,
      parameters,
    );
    returnedRows.push(...rows);
  }
  return returnedRows;
}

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
