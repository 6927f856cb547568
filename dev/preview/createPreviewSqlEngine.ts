import {openAsync} from '@op-engineering/op-sqlite';
import type {SqlConnection, SqlEngine, SqlValue} from '../../src/types/device';

/** Delays reads while a transaction is open, so they never see part of one. */
function shareConnection(connection: SqlConnection): {
  reader: SqlConnection;
  writer: SqlConnection;
} {
  let isInTransaction = false;
  const pendingReads: (() => void)[] = [];

  return {
    reader: {
      execute: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
        new Promise<Row[]>(resolve => {
          const runRead = (): void =>
            resolve(connection.execute<Row>(sql, parameters));
          if (isInTransaction) {
            pendingReads.push(runRead);
          } else {
            runRead();
          }
        }),
    },
    writer: {
      execute: <Row>(sql: string, parameters?: readonly SqlValue[]) => {
        // The worker runs statements in the order of these calls.
        const rows = connection.execute<Row>(sql, parameters);
        if (sql.startsWith('BEGIN')) {
          isInTransaction = true;
        } else if (sql === 'COMMIT' || sql === 'ROLLBACK') {
          isInTransaction = false;
          pendingReads.splice(0).forEach(runRead => runRead());
        }
        return rows;
      },
    },
  };
}

/** op-sqlite's web build, which allows one connection in one browser tab. */
export function createPreviewSqlEngine(): SqlEngine {
  return {
    openConnections: async () => {
      const database = await openAsync({name: 'library.sqlite'});
      return shareConnection({
        execute: async <Row>(
          sql: string,
          parameters: readonly SqlValue[] = [],
        ) => {
          const {rows} = await database.execute(sql, [...parameters]);
          return rows as Row[];
        },
      });
    },
  };
}
