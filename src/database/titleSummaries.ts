import type {
  Page,
  PageCursor,
  Title,
  TitleSummaryUpdate,
} from '../types/library';
import {getGenreMask} from './getGenreMask';
import type {Database} from './openDatabase';
import {createPage} from './sql';
import {TITLE_COLUMNS, type TitleColumns, toTitle} from './titleColumns';

/** Lists pending and expired titles in the order in which they were added. */
export async function listTitlesToEnrich(
  database: Database,
  {now, cursor, limit}: {now: number; cursor: PageCursor | null; limit: number},
): Promise<Page<Title>> {
  const rows = await database.reader.execute<TitleColumns>(
    `SELECT ${TITLE_COLUMNS} FROM items
    WHERE id > ? AND kind <> 'channel'
      AND (meta_status = 'pending' OR meta_expires_at <= ?)
    ORDER BY id LIMIT ?`,
    [cursor?.[0] ?? 0, now, limit + 1],
  );
  return createPage(rows, limit, toTitle, row => [row.id]);
}

/** Ignores a contentKey that is not in the library. */
export async function saveTitleSummaries(
  database: Database,
  updates: readonly TitleSummaryUpdate[],
): Promise<void> {
  const records = updates.map(({summary, ...update}) => ({
    ...update,
    ...summary,
    genreMask: getGenreMask(summary.genres),
  }));
  await database.runTransaction(transaction =>
    transaction.execute(
      `UPDATE items SET meta_status = value ->> 'metaStatus',
        meta_expires_at = value ->> 'expiresAt',
        poster_url = value ->> 'posterUrl', rating = value ->> 'rating',
        genres = value -> 'genres', release_year = value ->> 'releaseYear',
        genre_mask = value ->> 'genreMask',
        filter_year = coalesce(value ->> 'releaseYear', year),
        rating_order = coalesce(-(value ->> 'rating'), 1)
      FROM json_each(?) WHERE content_key = value ->> 'contentKey'`,
      [JSON.stringify(records)],
    ),
  );
}

/** Makes every title pending again. */
export async function resetTitleSummaries(database: Database): Promise<void> {
  await database.runTransaction(transaction =>
    transaction.execute(
      `UPDATE items SET meta_status = 'pending', meta_expires_at = 0,
        poster_url = NULL, rating = NULL, genres = '[]', release_year = NULL,
        genre_mask = 0, filter_year = year, rating_order = 1
      WHERE meta_status <> 'pending'`,
    ),
  );
}
