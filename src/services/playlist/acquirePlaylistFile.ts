import type {PlaylistContent} from '../../database/playlists';
import type {PlaylistSource} from '../../types/playlist';
import {isAmbiguousSourceUrl, parseSourceUrl} from '../urls/sourceUrl';
import {downloadPlaylist} from './downloadPlaylist';
import type {ImportControls, PlaylistContext} from './playlistContext';
import {PlaylistError} from './PlaylistError';

export type PlaylistFile = Pick<
  PlaylistContent,
  'sourceUrl' | 'baseUrl' | 'fileName' | 'storedFileName'
>;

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
    throw new PlaylistError({
      code: isAmbiguousSourceUrl(source.url) ? 'ambiguousUrl' : 'invalidUrl',
    });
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
