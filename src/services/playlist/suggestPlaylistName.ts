import type {PlaylistSource} from '../../types/playlist';
import {parseSourceUrl} from '../urls/sourceUrl';

const FILE_EXTENSION = /\.(?:m3u8?|txt)$/i;

/** Returns the host or the file name, or an empty string for an unknown host. */
export function suggestPlaylistName(source: PlaylistSource): string {
  if (source.type === 'url') {
    return parseSourceUrl(source.url)?.hostname.replace(/^www\./, '') ?? '';
  }
  const {displayName} = source.file;
  return displayName.replace(FILE_EXTENSION, '').trim() || displayName;
}
