import {purgeDeletedUrls} from '../../database/erasure';
import {deleteImport} from '../../database/imports/deleteImport';
import {
  countEntries,
  findStoredPlaylist,
  type StoredPlaylist,
  updatePlaylistContent,
  updatePlaylistFailure,
} from '../../database/playlists';
import type {SqlConnection} from '../../types/device';
import type {Playlist, PlaylistSource} from '../../types/playlist';
import type {ContentKeyChange} from '../../types/records';
import {acquirePlaylistFile, type PlaylistFile} from './acquirePlaylistFile';
import {findContentKeyChanges} from './findContentKeyChanges';
import {indexPlaylistFile} from './indexPlaylistFile';
import type {ImportControls, PlaylistContext} from './playlistContext';
import {PlaylistError, throwIfCanceled, toPlaylistError} from './PlaylistError';
import {reclaimStorage} from './reclaimStorage';

/** A refresh that keeps a smaller part of the entries needs confirmation. */
const MIN_UNCONFIRMED_ENTRY_RATIO = 0.5;

interface RefreshOptions extends ImportControls {
  playlistId: string;
  /** Replaces the playlist's source on success. A file is deleted on failure. */
  source?: PlaylistSource;
  /** Runs while no transaction is open. False cancels the refresh. */
  confirmShrink: (oldCount: number, newCount: number) => Promise<boolean>;
  listUserContentKeys: () => string[];
  /** Runs inside the transaction, so it must not use the database. */
  copyUserState: (changes: ContentKeyChange[]) => Promise<void>;
}

interface Replacement extends RefreshOptions {
  playlist: StoredPlaylist;
  file: PlaylistFile;
}

/** Rolls the transaction back so that the user can be asked. */
class UnconfirmedShrinkError extends Error {
  readonly entryCount: number;

  constructor(entryCount: number, minEntryCount: number) {
    super(`entryCount ${entryCount} is below minEntryCount (${minEntryCount})`);
    this.entryCount = entryCount;
  }
}

/**
 * Replaces a playlist's content in one transaction. Rejects with a
 * PlaylistError, and then keeps the old content and source.
 */
export async function refreshPlaylist(
  context: PlaylistContext,
  options: RefreshOptions,
): Promise<Playlist> {
  try {
    return await replaceFile(context, options);
  } catch (error) {
    const playlistError = toPlaylistError(error);
    const {failure} = playlistError;
    // A rejected new source says nothing about the source that is kept.
    if (!options.source && failure.code !== 'canceled') {
      // This write fails too on a full disk, and must not hide the cause.
      await Promise.allSettled([
        updatePlaylistFailure(context.database, options.playlistId, failure),
      ]);
    }
    throw playlistError;
  }
}

async function replaceFile(
  context: PlaylistContext,
  options: RefreshOptions,
): Promise<Playlist> {
  const playlist = await getPlaylist(
    context.database.reader,
    options.playlistId,
  );
  const source = options.source ?? getCurrentSource(playlist);
  const file = await acquirePlaylistFile(context, source, options);
  const isSameFile = file.storedFileName === playlist.storedFileName;
  try {
    const result = await replaceConfirmedContent(context, {
      ...options,
      playlist,
      file,
    });
    await reclaimStorage(context, isSameFile ? [] : [playlist.storedFileName]);
    return result;
  } catch (error) {
    await reclaimStorage(context, isSameFile ? [] : [file.storedFileName]);
    throw error;
  }
}

async function replaceConfirmedContent(
  context: PlaylistContext,
  replacement: Replacement,
): Promise<Playlist> {
  const oldCount = replacement.playlist.entryCount;
  try {
    return await replaceContent(
      context,
      replacement,
      oldCount * MIN_UNCONFIRMED_ENTRY_RATIO,
    );
  } catch (error) {
    if (!(error instanceof UnconfirmedShrinkError)) {
      throw error;
    }
    if (!(await replacement.confirmShrink(oldCount, error.entryCount))) {
      throw new PlaylistError({code: 'canceled'}, error.message);
    }
    return replaceContent(context, replacement, 0);
  }
}

function replaceContent(
  context: PlaylistContext,
  {
    playlist,
    file,
    source,
    signal,
    onProgress,
    listUserContentKeys,
    copyUserState,
  }: Replacement,
  minEntryCount: number,
): Promise<Playlist> {
  return context.database.runTransaction(async transaction => {
    const {importId, name, storedFileName} = await getPlaylist(
      transaction,
      playlist.id,
    );
    if (storedFileName !== playlist.storedFileName && !source) {
      throw new PlaylistError(
        {code: 'canceled'},
        'A concurrent refresh replaced storedFileName',
      );
    }
    const content = await indexPlaylistFile(context, transaction, {
      file,
      playlistName: name,
      signal,
      onProgress,
    });
    const entryCount = countEntries(content.report);
    if (entryCount < minEntryCount) {
      throw new UnconfirmedShrinkError(entryCount, minEntryCount);
    }
    const changes = await findContentKeyChanges(transaction, {
      oldImportId: importId,
      newImportId: content.importId,
      userContentKeys: listUserContentKeys(),
    });
    const result = await updatePlaylistContent(
      transaction,
      playlist.id,
      content,
    );
    await deleteImport(transaction, importId);
    await purgeDeletedUrls(transaction);
    throwIfCanceled(signal);
    if (changes.length > 0) {
      // A copy leaves the old keys valid in case the commit fails.
      await copyUserState(changes);
    }
    return result;
  });
}

/** Deleting a playlist cancels its refresh. */
async function getPlaylist(
  connection: SqlConnection,
  playlistId: string,
): Promise<StoredPlaylist> {
  const playlist = await findStoredPlaylist(connection, playlistId);
  if (!playlist) {
    throw new PlaylistError(
      {code: 'canceled'},
      `playlistId ${playlistId} does not exist`,
    );
  }
  return playlist;
}

function getCurrentSource({
  sourceUrl,
  fileName,
  storedFileName,
}: StoredPlaylist): PlaylistSource {
  return sourceUrl === null
    ? {
        type: 'file',
        file: {fileName: storedFileName, displayName: fileName ?? ''},
      }
    : {type: 'url', url: sourceUrl};
}
