import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import type {Files} from '../../../types/device';
import {
  EMPTY_ENTRY_COUNTS,
  type EntryCounts,
  type ParseReport,
} from '../../../types/playlist';
import type {ClassifiedEntry} from '../entryTypes';
import {MAX_PLAYLIST_BYTES} from '../limits';
import {classifyChannel, createEntryClassifier} from '../names/classifyEntry';
import {PlaylistError} from '../PlaylistError';
import {createPlaylistParser} from './createPlaylistParser';
import {createRawEntry} from './createRawEntry';

/** Small enough to parse within one frame on an engine without a JIT. */
const CHUNK_BYTES = 64 * 1024;

const COUNT_FIELDS = {
  channel: 'channelCount',
  movie: 'movieCount',
  episode: 'episodeCount',
} as const;

/** Totals since the start of the file, including the current batch. */
export interface ReadProgress extends EntryCounts {
  readByteCount: number;
  totalByteCount: number;
}

interface ReadPlaylistOptions {
  files: Pick<Files, 'getSize' | 'readBytes'>;
  fileName: string;
  /** A valid absolute URL, or null for a picked file. */
  sourceUrl: string | null;
  /** sourceUrl after redirects. Defaults to sourceUrl. */
  baseUrl?: string | null;
  /** Names the single channel of an HLS manifest. */
  playlistName: string;
  /**
   * Awaited once for each chunk, so `entries` can be empty. A rejection stops
   * the read.
   */
  onBatch: (
    entries: ClassifiedEntry[],
    progress: ReadProgress,
  ) => Promise<void>;
}

function createHlsChannel({
  sourceUrl,
  playlistName,
}: ReadPlaylistOptions): ClassifiedEntry {
  if (sourceUrl === null) {
    throw new PlaylistError(
      {code: 'hlsFile'},
      'The file is an HLS manifest and sourceUrl is null',
    );
  }
  return classifyChannel({
    ...createRawEntry(playlistName),
    streamUrl: sourceUrl,
  });
}

/**
 * Streams a UTF-8 playlist file to onBatch, in file order. It can reject with a
 * PlaylistError after some batches, which the caller then discards.
 */
export async function readPlaylist(
  options: ReadPlaylistOptions,
): Promise<ParseReport> {
  const {files, fileName, sourceUrl, onBatch} = options;
  const totalByteCount = await files.getSize(fileName);
  if (totalByteCount > MAX_PLAYLIST_BYTES) {
    throw new PlaylistError(
      {code: 'tooManyBytes'},
      `totalByteCount ${totalByteCount} exceeds MAX_PLAYLIST_BYTES (${MAX_PLAYLIST_BYTES})`,
    );
  }

  const decoder = new TextDecoder();
  const parser = createPlaylistParser({allowsRelativeUrls: sourceUrl !== null});
  const classifyEntry = createEntryClassifier(options.baseUrl ?? sourceUrl);
  const counts: EntryCounts = {...EMPTY_ENTRY_COUNTS};
  let invalidNameCount = 0;
  let readByteCount = 0;

  function emitBatch(entries: ClassifiedEntry[]): Promise<void> {
    for (const entry of entries) {
      counts[COUNT_FIELDS[entry.kind]] += 1;
      if (entry.rawName.includes('\ufffd')) {
        invalidNameCount += 1;
      }
    }
    return onBatch(entries, {...counts, readByteCount, totalByteCount});
  }

  while (readByteCount < totalByteCount) {
    const length = Math.min(CHUNK_BYTES, totalByteCount - readByteCount);
    const bytes = await files.readBytes(fileName, readByteCount, length);
    readByteCount += length;
    const text = decoder.decode(bytes, {
      stream: readByteCount < totalByteCount,
    });
    await emitBatch(parser.push(text).map(classifyEntry));
  }

  const result = parser.finish();
  if (result.type === 'hlsManifest') {
    await emitBatch([createHlsChannel(options)]);
    return {
      ...counts,
      invalidNameCount,
      skippedLineCount: 0,
      firstSkippedLines: [],
    };
  }
  await emitBatch(result.remainingEntries.map(classifyEntry));
  return {...counts, invalidNameCount, ...result.lineReport};
}
