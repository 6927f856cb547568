import {mkdirSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import type {SqlConnection, SqlEngine, SqlValue} from '../../src/types/device';

const DATABASE_FILE_NAME = 'library.sqlite';

export interface NodeSqlEngine extends SqlEngine {
  /** Closes every open connection. openConnections can be called again. */
  close: () => void;
}

export function createNodeSqlEngine(directory: string): NodeSqlEngine {
  const handles: Sqlite.Database[] = [];

  function openConnection(): SqlConnection {
    const handle = new Sqlite(path.join(directory, DATABASE_FILE_NAME));
    handles.push(handle);
    return createConnection(handle);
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

function createConnection(handle: Sqlite.Database): SqlConnection {
  // better-sqlite3 frees a statement only at garbage collection, and an import
  // repeats a few large ones a thousand times.
  const insertStatements = new Map<string, Sqlite.Statement>();

  function executeStatement(
    sql: string,
    parameters: readonly SqlValue[],
  ): unknown[] {
    const statement = insertStatements.get(sql) ?? handle.prepare(sql);
    if (sql.startsWith('INSERT')) {
      insertStatements.set(sql, statement);
    }
    if (statement.reader) {
      return statement.all(parameters);
    }
    statement.run(parameters);
    return [];
  }

  return {
    execute: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      new Promise<Row[]>(resolve => {
        resolve(executeStatement(sql, parameters) as Row[]);
      }),
  };
}
