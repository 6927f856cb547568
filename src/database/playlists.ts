import type {SqlConnection, SqlValue} from '../types/device';
import type {
  EntryCounts,
  ParseReport,
  Playlist,
  PlaylistFailure,
} from '../types/playlist';
import type {Database} from './openDatabase';

export interface StoredPlaylist extends Playlist {
  importId: number;
  /** sourceUrl after redirects. Relative URLs resolve against it. */
  baseUrl: string | null;
  /** The name of the playlist's file in `Files`. */
  storedFileName: string;
}

/** The columns that an import or refresh sets. */
export type PlaylistContent = Pick<
  StoredPlaylist,
  | 'importId'
  | 'sourceUrl'
  | 'baseUrl'
  | 'fileName'
  | 'storedFileName'
  | 'refreshedAt'
  | 'report'
>;

interface PlaylistColumns
  extends Omit<PlaylistContent, 'report'>,
    Pick<Playlist, 'id' | 'name' | 'addedAt'> {
  report: string;
  lastFailure: string | null;
}

const PLAYLIST_COLUMNS = `id, name, import_id AS importId,
  source_url AS sourceUrl, base_url AS baseUrl, display_file_name AS fileName,
  stored_file_name AS storedFileName, added_at AS addedAt,
  refreshed_at AS refreshedAt, report, last_failure AS lastFailure`;

const CONTENT_COLUMNS = `import_id, source_url, base_url, display_file_name,
  stored_file_name, refreshed_at, report`;

/** In the order in which they were added. */
export function listPlaylists(database: Database): Promise<Playlist[]> {
  return listStoredPlaylists(database.reader);
}

export async function listStoredPlaylists(
  connection: SqlConnection,
): Promise<StoredPlaylist[]> {
  const rows = await connection.execute<PlaylistColumns>(
    `SELECT ${PLAYLIST_COLUMNS} FROM playlists ORDER BY position`,
  );
  return rows.map(toStoredPlaylist);
}

export async function findStoredPlaylist(
  connection: SqlConnection,
  playlistId: string,
): Promise<StoredPlaylist | undefined> {
  const playlists = await listStoredPlaylists(connection);
  return playlists.find(playlist => playlist.id === playlistId);
}

export function insertPlaylist(
  transaction: SqlConnection,
  {id, name}: Pick<Playlist, 'id' | 'name'>,
  content: PlaylistContent,
): Promise<Playlist> {
  return writePlaylist(
    transaction,
    `INSERT INTO playlists (id, name, added_at, ${CONTENT_COLUMNS})
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, name, content.refreshedAt, ...toContentValues(content)],
  );
}

export function updatePlaylistContent(
  transaction: SqlConnection,
  playlistId: string,
  content: PlaylistContent,
): Promise<Playlist> {
  return writePlaylist(
    transaction,
    `UPDATE playlists
    SET (${CONTENT_COLUMNS}) = (?, ?, ?, ?, ?, ?, ?), last_failure = NULL
    WHERE id = ?`,
    [...toContentValues(content), playlistId],
  );
}

export async function updatePlaylistName(
  database: Database,
  playlistId: string,
  name: string,
): Promise<void> {
  await database.runTransaction(transaction =>
    transaction.execute('UPDATE playlists SET name = ? WHERE id = ?', [
      name,
      playlistId,
    ]),
  );
}

export async function updatePlaylistFailure(
  database: Database,
  playlistId: string,
  failure: PlaylistFailure,
): Promise<void> {
  await database.runTransaction(transaction =>
    transaction.execute('UPDATE playlists SET last_failure = ? WHERE id = ?', [
      JSON.stringify(failure),
      playlistId,
    ]),
  );
}

export async function deletePlaylistRow(
  transaction: SqlConnection,
  playlistId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM playlists WHERE id = ?', [playlistId]);
}

/** `sql` must insert or update exactly one row. */
async function writePlaylist(
  transaction: SqlConnection,
  sql: string,
  parameters: SqlValue[],
): Promise<Playlist> {
  const rows = await transaction.execute<PlaylistColumns>(
    `${sql} RETURNING ${PLAYLIST_COLUMNS}`,
    parameters,
  );
  const [row] = rows as [PlaylistColumns];
  return toStoredPlaylist(row);
}

function toContentValues(content: PlaylistContent): SqlValue[] {
  return [
    content.importId,
    content.sourceUrl,
    content.baseUrl,
    content.fileName,
    content.storedFileName,
    content.refreshedAt,
    JSON.stringify(content.report),
  ];
}

function toStoredPlaylist(row: PlaylistColumns): StoredPlaylist {
  const report = JSON.parse(row.report) as ParseReport;
  return {
    ...row,
    sourceType: row.sourceUrl === null ? 'file' : 'url',
    entryCount: countEntries(report),
    report,
    lastFailure: JSON.parse(
      row.lastFailure ?? 'null',
    ) as PlaylistFailure | null,
  };
}

export function countEntries(counts: EntryCounts): number {
  return counts.channelCount + counts.movieCount + counts.episodeCount;
}
