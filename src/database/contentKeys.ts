import type {ItemKind, Page, PageCursor} from '../types/library';
import type {Database} from './openDatabase';
import {createPage} from './sql';

export async function listContentKeys(
  database: Database,
  {
    kind,
    cursor,
    limit,
  }: {kind: ItemKind; cursor: PageCursor | null; limit: number},
): Promise<Page<string>> {
  const rows = await database.reader.execute<{id: number; contentKey: string}>(
    `SELECT id, content_key AS contentKey FROM items INDEXED BY items_by_id
    WHERE kind = ? AND id > ? ORDER BY id LIMIT ?`,
    [kind, cursor?.[0] ?? 0, limit + 1],
  );
  return createPage(
    rows,
    limit,
    row => row.contentKey,
    row => [row.id],
  );
}
