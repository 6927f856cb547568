import type {ClassifiedEntry} from '../../src/services/playlist/entryTypes';
import {
  readPlaylist,
  type ReadProgress,
} from '../../src/services/playlist/parser/readPlaylist';

/** Runs readPlaylist on content in memory and collects its batches. */
export async function readPlaylistText(
  content: string | Uint8Array,
  sourceUrl: string | null = null,
) {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const entries: ClassifiedEntry[] = [];
  const progressUpdates: ReadProgress[] = [];
  const report = await readPlaylist({
    files: {
      getSize: async () => bytes.length,
      readBytes: async (_fileName, offset, length) =>
        new Uint8Array(bytes.subarray(offset, offset + length)),
    },
    fileName: 'playlist.m3u',
    sourceUrl,
    playlistName: 'Living Room',
    onBatch: async (batch, progress) => {
      entries.push(...batch);
      progressUpdates.push(progress);
    },
  });
  return {entries, report, progressUpdates};
}
