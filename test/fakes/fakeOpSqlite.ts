import {join} from 'node:path';
import Sqlite from 'better-sqlite3';

/** Builds a replacement for op-sqlite that opens real database files. */
export function createFakeOpSqlite() {
  const databases: Sqlite.Database[] = [];
  afterAll(() => databases.forEach(database => database.close()));

  return {
    open: ({name, location}: {name: string; location: string}) => {
      const database = new Sqlite(join(location, name));
      databases.push(database);
      return {
        execute: async (sql: string, parameters: unknown[] = []) => {
          const statement = database.prepare(sql);
          if (statement.reader) {
            return {rows: statement.all(parameters)};
          }
          statement.run(parameters);
          return {rows: []};
        },
      };
    },
  };
}
