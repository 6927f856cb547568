import {open} from '@op-engineering/op-sqlite';
import type {SqlConnection, SqlEngine, SqlValue} from '../types/device';
import {ensurePrivateDirectory} from './files/privateDirectory';

const DATABASE_FILE_NAME = 'cueshelf.sqlite';

function openConnection(directory: string): SqlConnection {
  const database = open({name: DATABASE_FILE_NAME, location: directory});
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
      writer: openConnection(directory),
      reader: openConnection(directory),
    };
  },
};
