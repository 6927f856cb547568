import {createImportWriter} from '../../database/imports/createImportWriter';
import type {PlaylistContent} from '../../database/playlists';
import type {SqlConnection} from '../../types/device';
import type {PlaylistFile} from './acquirePlaylistFile';
import {createEntryRuns} from './createEntryRuns';
import {readPlaylist} from './parser/readPlaylist';
import type {ImportControls, PlaylistContext} from './playlistContext';
import {throwIfCanceled} from './PlaylistError';

interface IndexOptions extends ImportControls {
  file: PlaylistFile;
  playlistName: string;
}

/**
 * Parses `file` into a new import. Each file read and each statement completes
 * in a later task of the event loop, so the UI runs between them.
 */
export async function indexPlaylistFile(
  {files, clock}: PlaylistContext,
  transaction: SqlConnection,
  {file, playlistName, signal, onProgress}: IndexOptions,
): Promise<PlaylistContent> {
  const {importId, writeRuns, finishImport} = await createImportWriter(
    transaction,
  );
  const report = await readPlaylist({
    files,
    fileName: file.storedFileName,
    sourceUrl: file.sourceUrl,
    baseUrl: file.baseUrl,
    playlistName,
    onBatch: async (entries, {readByteCount, totalByteCount, ...counts}) => {
      throwIfCanceled(signal);
      await writeRuns(createEntryRuns(entries));
      onProgress?.({
        ...counts,
        phase: 'parse',
        fraction: readByteCount / totalByteCount,
        byteCount: totalByteCount,
      });
    },
  });
  await finishImport();
  throwIfCanceled(signal);
  return {...file, importId, report, refreshedAt: clock.now()};
}
