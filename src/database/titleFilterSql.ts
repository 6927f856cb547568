import type {SqlValue} from '../types/device';
import type {TitleFilter, TitleKind} from '../types/library';
import {getGenreMask} from './getGenreMask';

export type SqlFragment = [sql: string, ...parameters: SqlValue[]];

/** Steps through the distinct masks of a kind with one index seek each. */
const DISTINCT_MASKS = `WITH RECURSIVE masks (mask) AS (
    SELECT 0 UNION ALL
    SELECT (SELECT min(genre_mask) FROM items INDEXED BY items_by_genre
      WHERE kind = ? AND genre_mask > mask)
    FROM masks WHERE mask IS NOT NULL
  ) SELECT mask FROM masks`;

/** Returns FROM and WHERE clauses that find the matches by index, unsorted. */
export function createMatchClauses(
  kind: TitleKind,
  filter: TitleFilter,
): SqlFragment {
  const conditions = createFilterConditions(kind, filter);
  const index = selectFilterIndex(filter);
  if (index === 'items_by_genre') {
    const mask = getGenreMask(filter.genres);
    conditions.push([
      `genre_mask IN (${DISTINCT_MASKS} WHERE ? = 0 OR mask & ?)`,
      kind,
      mask,
      mask,
    ]);
  }
  const [where, ...parameters] = joinConditions(conditions, 'AND');
  return [`FROM items INDEXED BY ${index} WHERE ${where}`, ...parameters];
}

export function createFilterConditions(
  kind: TitleKind,
  {genres, minYear, maxYear, minRating, group}: TitleFilter,
): SqlFragment[] {
  const conditions: SqlFragment[] = [['kind = ?', kind]];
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
    const genreConditions = genres.map<SqlFragment>(genre => [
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

export function joinConditions(
  conditions: SqlFragment[],
  operator: 'AND' | 'OR',
): SqlFragment {
  return [
    `(${conditions.map(([sql]) => sql).join(` ${operator} `)})`,
    ...conditions.flatMap(([, ...parameters]) => parameters),
  ];
}

function selectFilterIndex({
  group,
  genres,
  minYear,
  maxYear,
}: TitleFilter): string {
  if (group !== null) {
    return 'items_by_id';
  }
  return genres.length > 0 || minYear !== null || maxYear !== null
    ? 'items_by_genre'
    : 'items_by_rating';
}
