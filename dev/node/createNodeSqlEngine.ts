import {mkdirSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import type {SqlConnection, SqlEngine, SqlValue} from '../../src/types/device';

export const DATABASE_FILE_NAME = 'library.sqlite';

export interface NodeSqlEngine extends SqlEngine {
  /** Closes every open connection. openConnections can be called again. */
  close: () => void;
}

export function createNodeSqlEngine(directory: string): NodeSqlEngine {
  const handles: Sqlite.Database[] = [];

  function openConnection(): SqlConnection {
    const handle = new Sqlite(path.join(directory, DATABASE_FILE_NAME));
    handles.push(handle);
    return {
      execute: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
        new Promise<Row[]>(resolve => {
          resolve(executeStatement(handle, sql, parameters) as Row[]);
        }),
    };
  }

  return {
    openConnections: () => {
      mkdirSync(directory, {recursive: true});
      return Promise.resolve({
        reader: openConnection(),
        writer: openConnection(),
      });
    },
    close: () => handles.splice(0).forEach(handle => handle.close()),
  };
}

/** Prepares on every call, as op-sqlite does on the phone. */
function executeStatement(
  handle: Sqlite.Database,
  sql: string,
  parameters: readonly SqlValue[],
): unknown[] {
  const statement = handle.prepare(sql);
  if (statement.reader) {
    return statement.all(parameters);
  }
  statement.run(parameters);
  return [];
}
