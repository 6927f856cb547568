import type {SqlValue} from '../types/device';
import type {
  Page,
  PageCursor,
  Title,
  TitleFilter,
  TitleKind,
  TitleSort,
} from '../types/library';
import {getGenreMask} from './getGenreMask';
import type {Database} from './openDatabase';
import {createPage, JSON_LIST, PAGE_SIZE, selectNumber} from './sql';
import {TITLE_COLUMNS, type TitleColumns, toTitle} from './titleColumns';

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

type Condition = [sql: string, ...parameters: SqlValue[]];

interface TitleQuery {
  kind: TitleKind;
  sort: TitleSort;
  filter: TitleFilter;
  cursor: PageCursor | null;
}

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
  const conditions = createFilterConditions(kind, filter);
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
    FROM items INDEXED BY ${index} WHERE ${where}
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
  const conditions = createFilterConditions(kind, filter);
  const [where, ...parameters] = joinConditions(conditions, 'AND');
  const {index} =
    SORT_ORDERS[filter.minRating > 0 ? 'rating' : 'recentlyAdded'];
  return selectNumber(
    database.reader,
    `SELECT count(*) AS value FROM items INDEXED BY ${index} WHERE ${where}`,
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

function createFilterConditions(
  kind: TitleKind,
  {genres, minYear, maxYear, minRating, group}: TitleFilter,
): Condition[] {
  const conditions: Condition[] = [['kind = ?', kind]];
  if (minYear !== null) {
    conditions.push(['filter_year >= ?', minYear]);
  }
  if (maxYear !== null) {
    conditions.push(['filter_year <= ?', maxYear]);
  }
  if (minRating > 0) {
    conditions.push(['rating_order <= ?', -minRating]);
  }
  if (genres.length > 0) {
    // genres is a JSON array, so a quoted genre matches a whole element.
    const genreConditions = genres.map<Condition>(genre => [
      'instr(genres, ?)',
      JSON.stringify(genre),
    ]);
    conditions.push(
      ['genre_mask & ?', getGenreMask(genres)],
      joinConditions(genreConditions, 'OR'),
    );
  }
  if (group !== null) {
    conditions.push([
      `id IN (SELECT item_id FROM group_members WHERE group_id IN (
        SELECT id FROM item_groups WHERE kind = ? AND name = ?))`,
      kind,
      group,
    ]);
  }
  return conditions;
}

function joinConditions(
  conditions: Condition[],
  operator: 'AND' | 'OR',
): Condition {
  return [
    `(${conditions.map(([sql]) => sql).join(` ${operator} `)})`,
    ...conditions.flatMap(([, ...parameters]) => parameters),
  ];
}
