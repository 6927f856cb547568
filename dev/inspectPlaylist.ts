/**
 * Prints the app's parse of a playlist file as JSON. The exit status is 1 for a
 * refused playlist and 2 for invalid arguments or an unreadable file.
 */
import {open, type FileHandle} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {describeError} from '../server/describeError';
import {resolveLogoUrl} from '../src/database/resolveLogoUrl';
import {
  createEpisodeKey,
  createItemKey,
} from '../src/services/playlist/contentKey';
import type {ClassifiedEntry} from '../src/services/playlist/entryTypes';
import {readPlaylist} from '../src/services/playlist/parser/readPlaylist';
import {PlaylistError} from '../src/services/playlist/PlaylistError';
import {resolveStreamUrl} from '../src/services/urls/streamUrl';
import {hasHttpScheme} from '../src/services/urls/urlSyntax';

const USAGE = 'Usage: npm run playlist:inspect -- FILE [--source-url URL]';

interface InspectOptions {
  filePath: string;
  sourceUrl: string | null;
}

/** Returns null for --help. */
function parseOptions(): InspectOptions | null {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      'source-url': {type: 'string'},
      help: {type: 'boolean', short: 'h'},
    },
  });
  if (values.help) {
    return null;
  }
  const [fileName] = positionals;
  if (fileName === undefined || positionals.length > 1) {
    throw new Error(`Expected 1 FILE argument, received ${positionals.length}`);
  }
  const sourceUrl = values['source-url']?.trim() ?? null;
  if (
    sourceUrl !== null &&
    !(hasHttpScheme(sourceUrl) && URL.canParse(sourceUrl))
  ) {
    throw new Error('--source-url must be an absolute http:// or https:// URL');
  }
  // npm runs scripts in the project root; INIT_CWD is the caller's directory.
  return {
    filePath: path.resolve(process.env.INIT_CWD ?? '', fileName),
    sourceUrl,
  };
}

function formatEntry(entry: ClassifiedEntry, sourceUrl: string | null): object {
  const itemKey = createItemKey(entry);
  return {
    ...entry,
    contentKey:
      entry.kind === 'episode' ? createEpisodeKey(itemKey, entry) : itemKey,
    title:
      entry.kind === 'channel' ? null : entry.lookupTitle ?? entry.baseName,
    streamUrl: resolveStreamUrl(entry.streamUrl, sourceUrl),
    // A null sourceUrl keeps the playlist's credentials out of the output.
    logoUrl: resolveLogoUrl(entry.logoUrl, {
      sourceUrl: null,
      baseUrl: sourceUrl,
    }),
    httpHeaders: entry.httpHeaders ?? {},
  };
}

async function inspectFile(
  file: FileHandle,
  {filePath, sourceUrl}: InspectOptions,
): Promise<object> {
  const stats = await file.stat();
  if (!stats.isFile()) {
    throw new Error(`FILE ${filePath} is not a regular file`);
  }
  const entries: object[] = [];
  const {skippedLineCount, ...report} = await readPlaylist({
    files: {
      getSize: () => Promise.resolve(stats.size),
      readBytes: async (_fileName, offset, length) =>
        (
          await file.read(new Uint8Array(length), 0, length, offset)
        ).buffer,
    },
    fileName: filePath,
    sourceUrl,
    playlistName: path.parse(filePath).name,
    onBatch: batch => {
      entries.push(...batch.map(entry => formatEntry(entry, sourceUrl)));
      return Promise.resolve();
    },
  });
  return {skippedLines: skippedLineCount, ...report, entries};
}

async function printInspection(): Promise<void> {
  const options = parseOptions();
  if (options === null) {
    console.log(USAGE);
    return;
  }
  const file = await open(options.filePath);
  try {
    console.log(JSON.stringify(await inspectFile(file, options), null, 2));
  } finally {
    await file.close();
  }
}

function printError(error: unknown): void {
  if (error instanceof PlaylistError) {
    const {code} = error.failure;
    const isTooLarge = code === 'tooManyBytes' || code === 'tooManyEntries';
    console.log(
      JSON.stringify({
        error: isTooLarge ? 'tooLarge' : code,
        message: error.message,
      }),
    );
    process.exitCode = 1;
  } else {
    console.error(describeError(error));
    console.error(USAGE);
    process.exitCode = 2;
  }
}

printInspection().catch(printError);
