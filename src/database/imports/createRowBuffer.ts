import type {SqlConnection, SqlValue} from '../../types/device';

/** Amortizes a native call while keeping each JavaScript task short. */
const ROWS_PER_INSERT = 250;

interface InsertTarget {
  table: string;
  /** None may have a DEFAULT clause. */
  columns: readonly string[];
  ignoresDuplicates?: boolean;
}

interface RowBuffer {
  /** `row` has one value per column. */
  addRow: (row: SqlValue[]) => void;
  /** Keeps the rows that do not fill a statement. */
  writeFullBatches: () => Promise<void>;
  flushRows: () => Promise<void>;
}

/** Collects rows for multi-row INSERT statements. */
export function createRowBuffer(
  transaction: SqlConnection,
  target: InsertTarget,
): RowBuffer {
  const rows: SqlValue[][] = [];

  async function writeBatches(minRowCount: number): Promise<void> {
    while (rows.length >= minRowCount) {
      await insertRows(transaction, target, rows.splice(0, ROWS_PER_INSERT));
    }
  }

  return {
    addRow: row => rows.push(row),
    writeFullBatches: () => writeBatches(ROWS_PER_INSERT),
    flushRows: () => writeBatches(1),
  };
}

async function insertRows(
  transaction: SqlConnection,
  {table, columns, ignoresDuplicates}: InsertTarget,
  rows: SqlValue[][],
): Promise<void> {
  // A parameter costs more to bind than to store, so all-NULL columns are omitted.
  const columnIndexes = [...columns.keys()].filter(index =>
    rows.some(row => row[index] !== null),
  );
  const parameters: SqlValue[] = [];
  for (const row of rows) {
    for (const index of columnIndexes) {
      parameters.push(row[index] ?? null);
    }
  }
  const names = columnIndexes.map(index => columns[index]).join();
  const tuple = `(${columnIndexes.map(() => '?').join()})`;
  const tuples = `${tuple},`.repeat(rows.length - 1) + tuple;
  // The default, ABORT, copies each page that a statement changes to a journal.
  const resolution = ignoresDuplicates ? 'IGNORE' : 'FAIL';
  await transaction.execute(
    `INSERT OR ${resolution} INTO ${table} (${names}) VALUES ${tuples}`,
    parameters,
  );
}
