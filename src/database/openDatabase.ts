import {createTaskQueue} from '../storage/createTaskQueue';
import type {SqlConnection, SqlEngine} from '../types/device';
import {MIGRATIONS} from './migrations';

const BUSY_TIMEOUT_MS = 5000;
const PAGE_SIZE_BYTES = 16_384;
const CACHE_SIZE_KIB = 16_000;

const CONNECTION_PRAGMAS = [
  `busy_timeout = ${BUSY_TIMEOUT_MS}`,
  `cache_size = -${CACHE_SIZE_KIB}`,
  // Temporary files would hold stream URLs outside the database's directory,
  // and on Android SQLite finds no writable temporary directory.
  'temp_store = MEMORY',
  // Otherwise the planner indexes all entries rather than read a run's id range.
  'automatic_index = OFF',
];

/** These take effect only before the first write to a new file. */
const FILE_PRAGMAS = [`page_size = ${PAGE_SIZE_BYTES}`, 'auto_vacuum = FULL'];

const WRITER_PRAGMAS = ['journal_mode = WAL', 'secure_delete = ON'];

export interface Database {
  /** Sees committed data only. Never await it inside a transaction. */
  reader: SqlConnection;
  /** Queued. Commits when `task` resolves and rolls back when it rejects. */
  runTransaction: <Result>(
    task: (transaction: SqlConnection) => Promise<Result>,
  ) => Promise<Result>;
  /** Empties the write-ahead log, which holds copies of deleted rows. */
  truncateLog: () => Promise<void>;
}

export async function openDatabase(sqlEngine: SqlEngine): Promise<Database> {
  const {reader, writer} = await sqlEngine.openConnections();
  await applyPragmas(reader, CONNECTION_PRAGMAS);
  await applyPragmas(writer, CONNECTION_PRAGMAS);

  const schemaVersion = await getSchemaVersion(writer);
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(
      `schemaVersion ${schemaVersion} exceeds the supported version (${MIGRATIONS.length})`,
    );
  }
  if (schemaVersion === 0) {
    await applyPragmas(writer, FILE_PRAGMAS);
  }
  await applyPragmas(writer, WRITER_PRAGMAS);
  if (schemaVersion < MIGRATIONS.length) {
    await executeTransaction(writer, () =>
      migrateSchema(writer, schemaVersion),
    );
  }

  const enqueueWrite = createTaskQueue();
  return {
    reader,
    runTransaction: task =>
      enqueueWrite(() => executeTransaction(writer, task)),
    truncateLog: () =>
      enqueueWrite(async () => {
        await writer.execute('PRAGMA wal_checkpoint(TRUNCATE)');
      }),
  };
}

async function applyPragmas(
  connection: SqlConnection,
  pragmas: string[],
): Promise<void> {
  for (const pragma of pragmas) {
    await connection.execute(`PRAGMA ${pragma}`);
  }
}

async function getSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  return row?.user_version ?? 0;
}

async function migrateSchema(
  transaction: SqlConnection,
  schemaVersion: number,
): Promise<void> {
  for (const statement of MIGRATIONS.slice(schemaVersion).flat()) {
    await transaction.execute(statement);
  }
  await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

async function executeTransaction<Result>(
  writer: SqlConnection,
  task: (transaction: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await writer.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(writer);
    await writer.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error, SQLite may have rolled back already.
    await writer.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
