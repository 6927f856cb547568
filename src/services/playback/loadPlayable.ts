import {listEpisodes} from '../../database/episodes';
import type {Database} from '../../database/openDatabase';
import type {Content, Entry, Episode} from '../../types/library';
import type {PlaybackRequest} from '../../types/navigation';
import type {VariantChoice} from '../../types/records';
import {getContents} from '../playlist/getContents';
import {listEntries} from '../playlist/listEntries';
import {selectFollowingEpisode} from './nextEpisode';
import {selectVariant} from './variants';

/** The library data that the player needs for one PlaybackRequest. */
export interface Playable {
  content: Content;
  entries: Entry[];
  initialEntry: Entry;
  followingEpisode: Episode | null;
}

/** Resolves to null when no playlist has a stream for the request. */
export async function loadPlayable(
  database: Database,
  request: PlaybackRequest,
  variantChoice: VariantChoice | undefined,
): Promise<Playable | null> {
  const {contentKey, entryId} = request;
  const content = (await getContents(database, [contentKey])).get(contentKey);
  const entries = await listEntries(database, request);
  const initialEntry =
    entries.find(entry => entry.id === entryId) ??
    selectVariant(entries, variantChoice);
  if (!content || !initialEntry) {
    return null;
  }
  const episodes =
    content.kind === 'episode'
      ? await listEpisodes(database, content.show.contentKey)
      : [];
  const followingEpisode = selectFollowingEpisode(episodes, contentKey);
  return {content, entries, initialEntry, followingEpisode};
}
