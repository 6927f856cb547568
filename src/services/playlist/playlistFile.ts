import {createImportWriter} from '../../database/createImportWriter';
import type {PlaylistContent} from '../../database/playlists';
import type {SqlConnection} from '../../types/device';
import type {PlaylistSource} from '../../types/playlist';
import {createEntryRuns} from './createEntryRuns';
import {downloadPlaylist} from './downloadPlaylist';
import {throwIfCanceled} from './importErrors';
import {readPlaylist} from './parser/readPlaylist';
import type {
  ImportControls,
  PlaylistContext,
  StorageContext,
} from './playlistContext';
import {PlaylistError} from './PlaylistError';
import {parseSourceUrl} from './sourceUrl';

export type PlaylistFile = Pick<
  PlaylistContent,
  'sourceUrl' | 'baseUrl' | 'fileName' | 'storedFileName'
>;

interface IndexOptions extends ImportControls {
  file: PlaylistFile;
  playlistName: string;
}

/** Downloads a URL source to a new file. A failure leaves no file. */
export async function acquirePlaylistFile(
  context: PlaylistContext,
  source: PlaylistSource,
  {signal, onProgress}: ImportControls,
): Promise<PlaylistFile> {
  if (source.type === 'file') {
    const {displayName, fileName} = source.file;
    return {
      sourceUrl: null,
      baseUrl: null,
      fileName: displayName,
      storedFileName: fileName,
    };
  }
  const sourceUrl = parseSourceUrl(source.url);
  if (!sourceUrl) {
    throw new PlaylistError({code: 'invalidUrl'});
  }
  const fileName = `${context.generateId()}.m3u`;
  try {
    const baseUrl = await downloadPlaylist(context, {
      sourceUrl,
      fileName,
      signal,
      onProgress,
    });
    return {
      sourceUrl: sourceUrl.url,
      baseUrl,
      fileName: null,
      storedFileName: fileName,
    };
  } catch (error) {
    await Promise.allSettled([context.files.deleteFile(fileName)]);
    throw error;
  }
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

/**
 * Frees what a finished transaction no longer needs. It never rejects, because
 * the outcome is already decided; deleteUnreferencedFiles retries at launch.
 */
export async function reclaimStorage(
  {database, files}: StorageContext,
  unreferencedFileNames: string[],
): Promise<void> {
  await Promise.allSettled([
    ...unreferencedFileNames.map(fileName => files.deleteFile(fileName)),
    database.truncateLog(),
  ]);
}
