import type {Database} from './openDatabase';

/**
 * Creates the id on first use. It is in SQLite because system backups exclude
 * the database, so a restored phone does not share its id with the original.
 */
export function getInstallationId(
  database: Database,
  generateId: () => string,
): Promise<string> {
  return database.runTransaction(async transaction => {
    const [row] = await transaction.execute<{id: string}>(
      'SELECT id FROM installation',
    );
    if (row) {
      return row.id;
    }
    const id = generateId();
    await transaction.execute('INSERT INTO installation VALUES (?)', [id]);
    return id;
  });
}
