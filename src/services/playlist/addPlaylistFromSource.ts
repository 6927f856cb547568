import {insertPlaylist} from '../../database/playlists';
import type {Playlist, PlaylistSource} from '../../types/playlist';
import {acquirePlaylistFile} from './acquirePlaylistFile';
import {indexPlaylistFile} from './indexPlaylistFile';
import type {ImportControls, PlaylistContext} from './playlistContext';
import {toPlaylistError} from './PlaylistError';
import {reclaimStorage} from './reclaimStorage';

interface AddPlaylistOptions extends ImportControls {
  name: string;
  /** A file source is deleted when the import fails. */
  source: PlaylistSource;
}

/** Rejects with a PlaylistError, and then leaves no playlist, rows or file. */
export async function addPlaylistFromSource(
  context: PlaylistContext,
  options: AddPlaylistOptions,
): Promise<Playlist> {
  try {
    return await importPlaylist(context, options);
  } catch (error) {
    throw toPlaylistError(error);
  }
}

async function importPlaylist(
  context: PlaylistContext,
  {name, source, ...controls}: AddPlaylistOptions,
): Promise<Playlist> {
  const playlistName = name.trim();
  const file = await acquirePlaylistFile(context, source, controls);
  try {
    const playlist = await context.database.runTransaction(
      async transaction => {
        const content = await indexPlaylistFile(context, transaction, {
          ...controls,
          file,
          playlistName,
        });
        return insertPlaylist(
          transaction,
          {id: context.generateId(), name: playlistName},
          content,
        );
      },
    );
    await reclaimStorage(context, []);
    return playlist;
  } catch (error) {
    await reclaimStorage(context, [file.storedFileName]);
    throw error;
  }
}
