import type {HttpHeaders, Quality} from '../types/playlist';
import type {Database} from './openDatabase';

export interface StoredEntry {
  playlistId: string;
  playlistName: string;
  sourceUrl: string | null;
  baseUrl: string | null;
  quality: Quality | null;
  language: string | null;
  /** As written in the playlist, so possibly relative. */
  streamUrl: string;
  httpHeaders: HttpHeaders;
}

interface EntryQuery {
  /** The contentKey of the channel, movie or show. */
  itemKey: string;
  /** Null unless itemKey is a show's. */
  episodeKey: string | null;
}

/** In playlist order. */
export async function listStoredEntries(
  database: Database,
  {itemKey, episodeKey}: EntryQuery,
): Promise<StoredEntry[]> {
  const rows = await database.reader.execute<
    Omit<StoredEntry, 'httpHeaders'> & {httpHeaders: string | null}
  >(
    `SELECT playlists.id AS playlistId, playlists.name AS playlistName,
      source_url AS sourceUrl, base_url AS baseUrl,
      quality, item_entries.language,
      stream_url AS streamUrl, http_headers AS httpHeaders
    FROM items CROSS JOIN playlists
    CROSS JOIN item_entries ON item_entries.import_id = playlists.import_id
      AND item_id = items.id
    WHERE content_key = ? AND episode_key IS ?
    ORDER BY playlists.position, item_entries.id`,
    [itemKey, episodeKey],
  );
  return rows.map(row => ({
    ...row,
    httpHeaders: JSON.parse(row.httpHeaders ?? '{}') as HttpHeaders,
  }));
}
