import type {Episode, Title} from '../types/library';
import type {Database} from './openDatabase';
import {JSON_LIST} from './sql';
import {findTitles} from './titles';

interface EpisodeColumns extends Omit<Episode, 'kind' | 'show'> {
  showKey: string;
}

const SELECT_EPISODES = `SELECT content_key AS showKey, episode_key AS contentKey,
    season, episode, max(episode_name) AS name
  FROM items CROSS JOIN playlists
  CROSS JOIN item_entries ON item_entries.import_id = playlists.import_id
    AND item_id = items.id`;

/** Orders 5, 5.5, 5a and 5b. It is NULL for "Part 2", which keeps file order. */
const SUFFIX_ORDER = `iif(episode_key GLOB '*:' || episode || '[a-f.-]*', episode_key, NULL)`;

/** By season and episode number. Episodes without numbers follow in file order. */
export async function listEpisodes(
  database: Database,
  showKey: string,
): Promise<Episode[]> {
  const shows = await findTitles(database, [showKey]);
  const rows = await database.reader.execute<EpisodeColumns>(
    `${SELECT_EPISODES} WHERE content_key = ? AND episode_key IS NOT NULL
    GROUP BY episode_key
    ORDER BY season NULLS LAST, episode NULLS LAST, ${SUFFIX_ORDER},
      min(item_entries.id)`,
    [showKey],
  );
  return toEpisodes(rows, shows);
}

/** episodeKeys are looked up within `shows`, since episode_key has no index. */
export async function findEpisodes(
  database: Database,
  shows: readonly Title[],
  episodeKeys: readonly string[],
): Promise<Episode[]> {
  const rows = await database.reader.execute<EpisodeColumns>(
    `${SELECT_EPISODES}
    WHERE content_key IN ${JSON_LIST} AND episode_key IN ${JSON_LIST}
    GROUP BY episode_key`,
    [
      JSON.stringify(shows.map(show => show.contentKey)),
      JSON.stringify(episodeKeys),
    ],
  );
  return toEpisodes(rows, shows);
}

/**
 * Finds the first episode outside watchedKeys for the show of each of
 * latestEpisodes, in the order of sortEpisodes. Within the regular seasons,
 * episodes before the latest one are skipped.
 */
export async function findUnwatchedEpisodes(
  database: Database,
  latestEpisodes: readonly Episode[],
  watchedKeys: readonly string[],
): Promise<Episode[]> {
  const positions = latestEpisodes.map(({show, season, episode}) => ({
    showKey: show.contentKey,
    season,
    episode,
  }));
  const rows = await database.reader.execute<{episodeKey: string | null}>(
    `SELECT (
       SELECT episode_key FROM playlists CROSS JOIN item_entries USING (import_id)
       WHERE item_id = items.id AND episode_key NOT IN ${JSON_LIST}
         AND (season > 0 AND (season, episode) <
           (latest.value ->> 'season', latest.value ->> 'episode')) IS NOT TRUE
       ORDER BY season IS 0, season NULLS LAST, episode, ${SUFFIX_ORDER},
         item_entries.id
     ) AS episodeKey
     FROM json_each(?) AS latest
       CROSS JOIN items ON content_key = latest.value ->> 'showKey'`,
    [JSON.stringify(watchedKeys), JSON.stringify(positions)],
  );
  return findEpisodes(
    database,
    latestEpisodes.map(episode => episode.show),
    rows.flatMap(row => row.episodeKey ?? []),
  );
}

function toEpisodes(
  rows: EpisodeColumns[],
  shows: readonly Title[],
): Episode[] {
  const showsByKey = new Map(shows.map(show => [show.contentKey, show]));
  return rows.flatMap<Episode>(
    ({showKey, contentKey, season, episode, name}) => {
      const show = showsByKey.get(showKey);
      return show
        ? {kind: 'episode', contentKey, show, season, episode, name}
        : [];
    },
  );
}
