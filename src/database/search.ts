import type {ItemKind} from '../types/library';
import type {Database} from './openDatabase';

export interface SearchMatch {
  contentKey: string;
  foldedName: string;
}

/** Sorts after every character in SQLite's BINARY collation. */
const MAX_CODE_POINT = '\u{10FFFF}';

const MATCH_COLUMNS =
  'content_key AS contentKey, items.folded_name AS foldedName';

/** In name order, so a name equal to foldedPrefix comes first. */
export function findItemsByPrefix(
  database: Database,
  {
    kind,
    foldedPrefix,
    limit,
  }: {kind: ItemKind; foldedPrefix: string; limit: number},
): Promise<SearchMatch[]> {
  return database.reader.execute<SearchMatch>(
    `SELECT ${MATCH_COLUMNS} FROM items
    WHERE kind = ? AND folded_name BETWEEN ? AND ?
    ORDER BY folded_name LIMIT ?`,
    [kind, foldedPrefix, foldedPrefix + MAX_CODE_POINT, limit],
  );
}

function quotePrefixPhrase(phrase: string): string {
  return `"${phrase.replaceAll('"', '""')}"*`;
}

/**
 * Finds names that contain one phrase of each list, where a phrase's last token
 * is a prefix. The matches are unranked: ranking would read all of them.
 */
export function findItemsByPhrases(
  database: Database,
  {
    kinds,
    phraseLists,
    limit,
  }: {kinds: readonly ItemKind[]; phraseLists: string[][]; limit: number},
): Promise<SearchMatch[]> {
  const matchQuery = phraseLists
    .map(phrases => `(${phrases.map(quotePrefixPhrase).join(' OR ')})`)
    .join(' AND ');
  return database.reader.execute<SearchMatch>(
    `SELECT ${MATCH_COLUMNS}
    FROM item_search CROSS JOIN items ON items.id = item_search.rowid
    WHERE item_search MATCH ? AND kind IN (${kinds.map(() => '?').join()})
    LIMIT ?`,
    [matchQuery, ...kinds, limit],
  );
}
