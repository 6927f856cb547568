import type {
  Page,
  PageCursor,
  Title,
  TitleFilter,
  TitleKind,
  TitleSort,
} from '../types/library';
import type {Database} from './openDatabase';
import {createPage, JSON_LIST, PAGE_SIZE, selectNumber} from './sql';
import {TITLE_COLUMNS, type TitleColumns, toTitle} from './titleColumns';
import {
  createFilterConditions,
  createMatchClauses,
  joinConditions,
  type SqlFragment,
} from './titleFilterSql';

interface SortColumns {
  id: number;
  folded_name: string;
  rating_order: number;
}

interface SortOrder {
  index: string;
  columns: (keyof SortColumns)[];
  direction: 'ASC' | 'DESC';
}

interface TitleQuery {
  kind: TitleKind;
  sort: TitleSort;
  filter: TitleFilter;
  cursor: PageCursor | null;
}

/** Sorting this many matches is faster than scanning a sort index for them. */
const MAX_SPARSE_MATCH_COUNT = 1000;

const SORT_ORDERS: Record<TitleSort, SortOrder> = {
  name: {
    index: 'items_by_name',
    columns: ['folded_name', 'id'],
    direction: 'ASC',
  },
  recentlyAdded: {index: 'items_by_id', columns: ['id'], direction: 'DESC'},
  rating: {
    index: 'items_by_rating',
    columns: ['rating_order', 'folded_name', 'id'],
    direction: 'ASC',
  },
};

/** Returns one title per contentKey across all playlists. */
export async function listTitles(
  database: Database,
  {kind, sort, filter, cursor}: TitleQuery,
): Promise<Page<Title>> {
  const {index, columns, direction} = SORT_ORDERS[sort];
  const sparseMatches = await findSparseMatches(database, kind, filter);
  const conditions = sparseMatches
    ? [sparseMatches]
    : createFilterConditions(kind, filter);
  if (cursor) {
    const operator = direction === 'ASC' ? '>' : '<';
    const placeholders = columns.map(() => '?').join();
    conditions.push([
      `(${columns.join()}) ${operator} (${placeholders})`,
      ...cursor,
    ]);
  }
  const [where, ...parameters] = joinConditions(conditions, 'AND');
  const rows = await database.reader.execute<TitleColumns & SortColumns>(
    `SELECT ${TITLE_COLUMNS}, folded_name, rating_order
    FROM items ${sparseMatches ? 'NOT INDEXED' : `INDEXED BY ${index}`}
    WHERE ${where}
    ORDER BY ${columns.map(column => `${column} ${direction}`).join()}
    LIMIT ${PAGE_SIZE + 1}`,
    parameters,
  );
  return createPage(rows, PAGE_SIZE, toTitle, row =>
    columns.map(column => row[column]),
  );
}

export function countTitles(
  database: Database,
  kind: TitleKind,
  filter: TitleFilter,
): Promise<number> {
  const [clauses, ...parameters] = createMatchClauses(kind, filter);
  return selectNumber(
    database.reader,
    `SELECT count(*) AS value ${clauses}`,
    parameters,
  );
}

export async function findTitles(
  database: Database,
  contentKeys: readonly string[],
): Promise<Title[]> {
  const rows = await database.reader.execute<TitleColumns>(
    `SELECT ${TITLE_COLUMNS} FROM items INDEXED BY items_by_content_key
    WHERE content_key IN ${JSON_LIST} AND kind <> 'channel'`,
    [JSON.stringify(contentKeys)],
  );
  return rows.map(toTitle);
}

/** Returns null when over MAX_SPARSE_MATCH_COUNT titles match `filter`. */
async function findSparseMatches(
  database: Database,
  kind: TitleKind,
  filter: TitleFilter,
): Promise<SqlFragment | null> {
  const [clauses, ...parameters] = createMatchClauses(kind, filter);
  const [row] = await database.reader.execute<{ids: string}>(
    `SELECT json_group_array(id) AS ids
    FROM (SELECT id ${clauses} LIMIT ${MAX_SPARSE_MATCH_COUNT + 1})
    HAVING count(*) <= ${MAX_SPARSE_MATCH_COUNT}`,
    parameters,
  );
  return row ? [`id IN ${JSON_LIST}`, row.ids] : null;
}
