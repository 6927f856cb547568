import type {
  ChannelGroup,
  ChannelRow,
  Page,
  PageCursor,
} from '../types/library';
import {QUALITIES} from '../types/playlist';
import {countItemsByGroup} from './groups';
import type {Database} from './openDatabase';
import {resolveLogoUrl} from './resolveLogoUrl';
import {createPage, JSON_LIST, PAGE_SIZE, selectNumber} from './sql';

interface ChannelColumns {
  contentKey: string;
  playlistId: string;
  name: string;
  groupName: string;
  logoUrl: string | null;
  sourceUrl: string | null;
  baseUrl: string | null;
  /** A JSON array with the quality, or null, of each variant. */
  qualities: string;
}

const IN_THIS_PLAYLIST =
  'import_id = playlists.import_id AND item_id = items.id';

const CHANNEL_COLUMNS = `content_key AS contentKey, playlists.id AS playlistId,
  items.name, channel_group AS groupName,
  source_url AS sourceUrl, base_url AS baseUrl,
  (SELECT logo_url FROM entry_runs
    WHERE ${IN_THIS_PLAYLIST} AND logo_url IS NOT NULL) AS logoUrl,
  (SELECT json_group_array(quality)
    FROM item_entries WHERE ${IN_THIS_PLAYLIST}) AS qualities`;

export async function listChannelGroups(
  database: Database,
): Promise<ChannelGroup[]> {
  const channelCounts = await countItemsByGroup(database, 'channel');
  return [...channelCounts].map(([name, channelCount]) => ({
    name,
    channelCount,
  }));
}

/** A row that is listed under several groups counts once. */
export function countChannelRows(database: Database): Promise<number> {
  return selectNumber(
    database.reader,
    `SELECT sum(item_count) AS value
    FROM playlists CROSS JOIN item_groups USING (import_id)
    WHERE kind = 'channel' AND item_groups.name IS NULL`,
  );
}

/** In playlist order. A null `group` lists every channel. */
export async function listChannelRows(
  database: Database,
  {group, cursor}: {group: string | null; cursor: PageCursor | null},
): Promise<Page<ChannelRow>> {
  const [playlistPosition = 0, position = 0] = cursor ?? [];
  const rows = await database.reader.execute<
    ChannelColumns & {playlistPosition: number; position: number}
  >(
    `SELECT ${CHANNEL_COLUMNS},
      playlists.position AS playlistPosition, group_members.position
    FROM playlists
    CROSS JOIN group_members ON group_id = (
      SELECT id FROM item_groups
      WHERE import_id = playlists.import_id AND kind = 'channel' AND name IS ?
    )
    CROSS JOIN items ON items.id = group_members.item_id
    WHERE playlists.position >= ?
      AND group_members.position > iif(playlists.position = ?, ?, -1)
    ORDER BY playlists.position, group_members.position
    LIMIT ${PAGE_SIZE + 1}`,
    [group, playlistPosition, playlistPosition, position],
  );
  return createPage(rows, PAGE_SIZE, toChannelRow, row => [
    row.playlistPosition,
    row.position,
  ]);
}

/** Returns one row for each playlist that has a key, in playlist order. */
export async function findChannelRows(
  database: Database,
  contentKeys: readonly string[],
): Promise<ChannelRow[]> {
  const rows = await database.reader.execute<ChannelColumns>(
    `SELECT ${CHANNEL_COLUMNS}
    FROM playlists CROSS JOIN items INDEXED BY items_by_content_key
    WHERE content_key IN ${JSON_LIST} AND kind = 'channel'
      AND EXISTS (SELECT 1 FROM entry_runs WHERE ${IN_THIS_PLAYLIST})
    ORDER BY playlists.position`,
    [JSON.stringify(contentKeys)],
  );
  return rows.map(toChannelRow);
}

function toChannelRow(row: ChannelColumns): ChannelRow {
  const qualities = JSON.parse(row.qualities) as (string | null)[];
  return {
    kind: 'channel',
    key: `${row.playlistId}|${row.contentKey}`,
    contentKey: row.contentKey,
    playlistId: row.playlistId,
    name: row.name,
    group: row.groupName,
    logoUrl: resolveLogoUrl(row.logoUrl, row),
    qualities: QUALITIES.filter(quality => qualities.includes(quality)),
  };
}
