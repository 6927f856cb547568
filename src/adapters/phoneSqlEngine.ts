import {open} from '@op-engineering/op-sqlite';
import type {SqlConnection, SqlEngine, SqlValue} from '../types/device';
import {ensurePrivateDirectory} from './files/privateDirectory';

const DATABASE_FILE_NAME = 'cueshelf.sqlite';

async function openConnection(directory: string): Promise<SqlConnection> {
  const database = open({name: DATABASE_FILE_NAME, location: directory});
  // SQLite finds no writable temporary directory on Android, so a large sort or
  // statement journal would fail.
  await database.execute('PRAGMA temp_store = MEMORY');
  return {
    execute: async <Row>(sql: string, parameters: readonly SqlValue[] = []) => {
      const {rows} = await database.execute(sql, [...parameters]);
      return rows as Row[];
    },
  };
}

export const phoneSqlEngine: SqlEngine = {
  openConnections: async () => {
    const directory = await ensurePrivateDirectory('database');
    return {
      writer: await openConnection(directory),
      reader: await openConnection(directory),
    };
  },
};
