import {deleteAllRows, purgeDeletedRows} from '../../database/erasure';
import {deleteImport} from '../../database/imports/deleteImport';
import {
  deletePlaylistRow,
  findStoredPlaylist,
  listStoredPlaylists,
  updatePlaylistName,
} from '../../database/playlists';
import type {StorageContext} from './playlistContext';
import {reclaimStorage} from './reclaimStorage';

export async function renamePlaylist(
  {database}: StorageContext,
  playlistId: string,
  name: string,
): Promise<void> {
  if (name.trim() === '') {
    throw new Error('name must not be blank');
  }
  await updatePlaylistName(database, playlistId, name.trim());
}

/** The user's records stay, and apply again when their content returns. */
export async function deletePlaylist(
  context: StorageContext,
  playlistId: string,
): Promise<void> {
  const fileNames = await context.database.runTransaction(async transaction => {
    const playlist = await findStoredPlaylist(transaction, playlistId);
    if (!playlist) {
      return [];
    }
    await deletePlaylistRow(transaction, playlistId);
    await deleteImport(transaction, playlist.importId);
    return [playlist.storedFileName];
  });
  await reclaimStorage(context, fileNames);
  // The purge needs free space, so a full disk must not make the deletion fail.
  await Promise.allSettled([
    context.database.runTransaction(purgeDeletedRows),
    context.database.truncateLog(),
  ]);
}

/**
 * Removes what a killed import left. Call it at launch, before any download or
 * copy starts: a file is unreferenced until its import commits.
 */
export async function deleteUnreferencedFiles(
  context: StorageContext,
): Promise<void> {
  const fileNames = await context.files.listFileNames();
  const playlists = await listStoredPlaylists(context.database.reader);
  const referencedNames = new Set(
    playlists.map(playlist => playlist.storedFileName),
  );
  await reclaimStorage(
    context,
    fileNames.filter(fileName => !referencedNames.has(fileName)),
  );
}

/** Deletes every row and file, and rejects when one cannot be deleted. */
export async function eraseLibrary({
  database,
  files,
}: StorageContext): Promise<void> {
  await database.runTransaction(deleteAllRows);
  for (const fileName of await files.listFileNames()) {
    await files.deleteFile(fileName);
  }
  await database.truncateLog();
}
