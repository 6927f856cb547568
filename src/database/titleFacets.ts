import type {TitleFacets, TitleKind} from '../types/library';
import {countItemsByGroup} from './groups';
import type {Database} from './openDatabase';

interface FacetColumns extends Omit<TitleFacets, 'genres' | 'groups'> {
  /** Comma-separated JSON arrays. */
  genreLists: string | null;
}

export async function getTitleFacets(
  database: Database,
  kind: TitleKind,
): Promise<TitleFacets> {
  const rows = await database.reader.execute<FacetColumns>(
    `SELECT min(filter_year) AS minYear, max(filter_year) AS maxYear,
      count(*) AS totalCount,
      count(*) FILTER (WHERE meta_status = 'found') AS foundCount,
      count(*) FILTER (WHERE meta_status = 'pending') AS pendingCount,
      group_concat(DISTINCT genres) AS genreLists
    FROM items INDEXED BY items_by_id WHERE kind = ?`,
    [kind],
  );
  // An aggregate query without GROUP BY returns exactly one row.
  const [{genreLists, ...facets}] = rows as [FacetColumns];
  const genres = (JSON.parse(`[${genreLists ?? ''}]`) as string[][]).flat();
  const itemCounts = await countItemsByGroup(database, kind);
  return {
    ...facets,
    genres: [...new Set(genres)].sort(),
    groups: [...itemCounts.keys()],
  };
}
