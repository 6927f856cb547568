import {DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {phoneSqlEngine} from './phoneSqlEngine';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest
    .requireActual('../../test/fakes/fakeReactNativeFs')
    .createFakeReactNativeFs(),
);
jest.mock('@op-engineering/op-sqlite', () =>
  jest.requireActual('../../test/fakes/fakeOpSqlite').createFakeOpSqlite(),
);

test('returns the rows of a statement with parameters', async () => {
  const {reader} = await phoneSqlEngine.openConnections();
  expect(await reader.execute('SELECT ? AS name', ['News'])).toEqual([
    {name: 'News'},
  ]);
});

test('the reader sees a write only after its commit', async () => {
  const {reader, writer} = await phoneSqlEngine.openConnections();
  await writer.execute('CREATE TABLE channels (name TEXT)');
  await writer.execute('BEGIN');
  await writer.execute("INSERT INTO channels VALUES ('News')");
  expect(await reader.execute('SELECT * FROM channels')).toHaveLength(0);
  await writer.execute('COMMIT');
  expect(await reader.execute('SELECT * FROM channels')).toHaveLength(1);
});

test('stores the database in a directory that backups exclude', async () => {
  const {writer} = await phoneSqlEngine.openConnections();
  const directory = `${DocumentDirectoryPath}/database`;
  expect(await writer.execute('PRAGMA database_list')).toMatchObject([
    {file: expect.stringContaining(directory)},
  ]);
  expect(mkdir).toHaveBeenCalledWith(directory, {
    NSURLIsExcludedFromBackupKey: true,
  });
});
