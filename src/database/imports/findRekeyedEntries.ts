import type {SqlConnection} from '../../types/device';
import {JSON_LIST} from '../sql';

/** What a stream URL identified in one import. */
interface EntryIdentity {
  /** The contentKey of the channel, movie or show. */
  itemKey: string;
  episodeKey: string | null;
  season: number | null;
  episode: number | null;
}

export interface RekeyedEntry {
  before: EntryIdentity;
  after: EntryIdentity;
}

interface RekeyQuery {
  oldImportId: number;
  newImportId: number;
  itemKeys: readonly string[];
}

/**
 * Finds the URLs of itemKeys that have exactly one contentKey in each import,
 * where the two keys differ.
 */
export async function findRekeyedEntries(
  transaction: SqlConnection,
  query: RekeyQuery,
): Promise<RekeyedEntry[]> {
  const urls = await listUnmatchedUrls(transaction, query);
  const newIdentities = await getUniqueIdentities(
    transaction,
    query.newImportId,
    urls,
  );
  const oldIdentities = await getUniqueIdentities(
    transaction,
    query.oldImportId,
    [...newIdentities.keys()],
  );
  return [...oldIdentities].flatMap(([url, before]) => {
    const after = newIdentities.get(url);
    return after ? {before, after} : [];
  });
}

/** Lists old URLs that the new import lacks under the same contentKey. */
async function listUnmatchedUrls(
  transaction: SqlConnection,
  {oldImportId, newImportId, itemKeys}: RekeyQuery,
): Promise<string[]> {
  const selectEntries = `SELECT item_id, episode_key, stream_url FROM item_entries
    WHERE import_id = ? AND item_id IN item_ids`;
  const rows = await transaction.execute<{url: string}>(
    `WITH item_ids AS (SELECT id FROM items WHERE content_key IN ${JSON_LIST})
    SELECT stream_url AS url FROM (${selectEntries} EXCEPT ${selectEntries})`,
    [JSON.stringify(itemKeys), oldImportId, newImportId],
  );
  return rows.map(row => row.url);
}

/** Scans the whole import, since stream_url has no index. */
async function getUniqueIdentities(
  transaction: SqlConnection,
  importId: number,
  urls: string[],
): Promise<Map<string, EntryIdentity>> {
  if (urls.length === 0) {
    return new Map();
  }
  const rows = await transaction.execute<EntryIdentity & {url: string}>(
    `SELECT stream_url AS url, content_key AS itemKey, episode_key AS episodeKey,
      season, episode
    FROM item_entries CROSS JOIN items ON items.id = item_id
    WHERE import_id = ? AND stream_url IN ${JSON_LIST}
    GROUP BY stream_url
    HAVING count(DISTINCT coalesce(episode_key, content_key)) = 1`,
    [importId, JSON.stringify(urls)],
  );
  return new Map(rows.map(row => [row.url, row]));
}
