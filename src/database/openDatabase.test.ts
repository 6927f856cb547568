import {
  createNodeSqlEngine,
  type NodeSqlEngine,
} from '../../dev/node/createNodeSqlEngine';
import {createTemporaryDirectory} from '../../test/support/createTemporaryDirectory';
import {registerCleanup} from '../../test/support/registerCleanup';
import {getInstallationId} from './installation';
import {openDatabase} from './openDatabase';

const INSERT_ID = 'INSERT INTO installation VALUES (?)';
const SELECT_IDS = 'SELECT id FROM installation';

let sqlEngine: NodeSqlEngine;

beforeEach(() => {
  sqlEngine = createNodeSqlEngine(createTemporaryDirectory());
  registerCleanup(sqlEngine.close);
});

test('keeps the installation id when the database is opened again', async () => {
  await getInstallationId(await openDatabase(sqlEngine), () => 'first');
  sqlEngine.close();

  const database = await openDatabase(sqlEngine);

  expect(await getInstallationId(database, () => 'second')).toBe('first');
});

test('refuses a newer schema and leaves it untouched', async () => {
  const {writer} = await sqlEngine.openConnections();
  await writer.execute('PRAGMA user_version = 999');

  await expect(openDatabase(sqlEngine)).rejects.toThrow(
    'schemaVersion 999 exceeds',
  );

  expect(
    await writer.execute(
      'SELECT * FROM pragma_user_version, pragma_journal_mode',
    ),
  ).toEqual([{user_version: 999, journal_mode: 'delete'}]);
  expect(await writer.execute('SELECT * FROM sqlite_schema')).toEqual([]);
});

test('hides an open transaction from the reader', async () => {
  const {reader, runTransaction} = await openDatabase(sqlEngine);

  const rows = await runTransaction(async transaction => {
    await transaction.execute(INSERT_ID, ['uncommitted']);
    return reader.execute(SELECT_IDS);
  });

  expect(rows).toEqual([]);
});

test('rolls back a failed transaction without discarding a concurrent one', async () => {
  const {reader, runTransaction} = await openDatabase(sqlEngine);

  await Promise.allSettled([
    runTransaction(async transaction => {
      await transaction.execute(INSERT_ID, ['failed']);
      throw new Error('task failed');
    }),
    runTransaction(transaction => transaction.execute(INSERT_ID, ['kept'])),
  ]);

  expect(await reader.execute(SELECT_IDS)).toEqual([{id: 'kept'}]);
});

test('reports a full disk and accepts the next write', async () => {
  const {reader, runTransaction} = await openDatabase(sqlEngine);

  const result = runTransaction(async transaction => {
    await transaction.execute('PRAGMA max_page_count = 1');
    await transaction.execute(INSERT_ID, ['x'.repeat(1_000_000)]);
  });
  await expect(result).rejects.toMatchObject({code: 'SQLITE_FULL'});
  await runTransaction(transaction =>
    transaction.execute(INSERT_ID, ['small']),
  );

  expect(await reader.execute(SELECT_IDS)).toEqual([{id: 'small'}]);
});

test('keeps the temporary tables of both connections in memory', async () => {
  const {reader, runTransaction} = await openDatabase(sqlEngine);
  const sql = 'PRAGMA temp_store';

  expect(await reader.execute(sql)).toEqual([{temp_store: 2}]);
  expect(await runTransaction(writer => writer.execute(sql))).toEqual([
    {temp_store: 2},
  ]);
});
