import {createTaskQueue} from '../storage/createTaskQueue';
import type {SqlConnection, SqlEngine} from '../types/device';
import {MIGRATIONS} from './migrations';

const BUSY_TIMEOUT_MS = 5000;
const PAGE_SIZE_BYTES = 16_384;
const WRITER_CACHE_SIZE_KIB = 16_000;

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

/** The database was written by a newer version of the app. */
export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(
      `schemaVersion ${schemaVersion} exceeds the supported version (${MIGRATIONS.length})`,
    );
    this.name = 'NewerSchemaError';
  }
}

export async function openDatabase(sqlEngine: SqlEngine): Promise<Database> {
  const {reader, writer} = await sqlEngine.openConnections();
  await reader.execute(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  await writer.execute(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);

  const schemaVersion = await getSchemaVersion(writer);
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(schemaVersion);
  }
  // Temporary files would hold stream URLs outside the database's directory.
  await reader.execute('PRAGMA temp_store = MEMORY');
  await writer.execute('PRAGMA temp_store = MEMORY');
  await writer.execute(`PRAGMA page_size = ${PAGE_SIZE_BYTES}`);
  await writer.execute('PRAGMA journal_mode = WAL');
  await writer.execute('PRAGMA secure_delete = ON');
  await writer.execute(`PRAGMA cache_size = -${WRITER_CACHE_SIZE_KIB}`);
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
