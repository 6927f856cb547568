import {addPlaylistCredentials} from '../../database/addPlaylistCredentials';
import {listStoredEntries, type StoredEntry} from '../../database/entries';
import type {Database} from '../../database/openDatabase';
import type {Entry} from '../../types/library';
import {QUALITIES} from '../../types/playlist';
import {computeDigest} from '../computeDigest';
import {splitCredentials} from '../urls/credentials';
import {resolveStreamUrl} from '../urls/streamUrl';
import {getItemKey} from './contentKey';

const ENTRY_ID_LENGTH = 16;

/**
 * Lists the distinct streams of a channel, movie or episode, best quality first
 * and then in playlist order. playlistId restricts them to one playlist.
 */
export async function listEntries(
  database: Database,
  {contentKey, playlistId}: {contentKey: string; playlistId?: string},
): Promise<Entry[]> {
  const itemKey = getItemKey(contentKey);
  const storedEntries = await listStoredEntries(database, {
    itemKey,
    episodeKey: itemKey === contentKey ? null : contentKey,
  });
  const entries = storedEntries
    .filter(
      entry => playlistId === undefined || entry.playlistId === playlistId,
    )
    .map(toEntry)
    .sort((first, second) => getQualityRank(first) - getQualityRank(second));
  return removeDuplicateStreams(entries);
}

function toEntry({sourceUrl, baseUrl, ...entry}: StoredEntry): Entry {
  const absoluteUrl = resolveStreamUrl(entry.streamUrl, baseUrl);
  const {url, credentials} = splitCredentials(absoluteUrl);
  return {
    ...entry,
    id: computeDigest(entry.playlistId + absoluteUrl, ENTRY_ID_LENGTH),
    streamUrl: url,
    credentials:
      credentials ??
      splitCredentials(addPlaylistCredentials(url, sourceUrl)).credentials,
  };
}

function getQualityRank({quality}: Entry): number {
  return quality === null ? QUALITIES.length : QUALITIES.indexOf(quality);
}

function removeDuplicateStreams(entries: Entry[]): Entry[] {
  const entriesByStream = new Map<string, Entry>();
  for (const entry of entries) {
    const streamKey = JSON.stringify([entry.streamUrl, entry.credentials]);
    if (!entriesByStream.has(streamKey)) {
      entriesByStream.set(streamKey, entry);
    }
  }
  return [...entriesByStream.values()];
}
