import {findChannelRows} from '../../database/channels';
import {findEpisodes} from '../../database/episodes';
import type {Database} from '../../database/openDatabase';
import {findTitles} from '../../database/titles';
import type {Content} from '../../types/library';
import {getItemKey} from './contentKey';

/**
 * Omits a key whose content no playlist has. A channel that several playlists
 * have gives the row of the first.
 */
export async function getContents(
  database: Database,
  contentKeys: readonly string[],
): Promise<Map<string, Content>> {
  const itemKeys = contentKeys.map(getItemKey);
  const episodeKeys = contentKeys.filter(
    (key, index) => key !== itemKeys[index],
  );
  const channelRows = await findChannelRows(database, itemKeys);
  const titles = await findTitles(database, itemKeys);
  const shows = titles.filter(title => title.kind === 'show');
  const episodes =
    episodeKeys.length > 0
      ? await findEpisodes(database, shows, episodeKeys)
      : [];

  const requestedKeys = new Set(contentKeys);
  const contents = new Map<string, Content>();
  for (const content of [...channelRows, ...titles, ...episodes]) {
    if (
      requestedKeys.has(content.contentKey) &&
      !contents.has(content.contentKey)
    ) {
      contents.set(content.contentKey, content);
    }
  }
  return contents;
}
