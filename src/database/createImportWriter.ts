import type {SqlConnection} from '../types/device';
import type {HttpHeaders, Quality} from '../types/playlist';
import {createGroupWriter} from './createGroupWriter';
import {createItemWriter, type ImportedItem} from './createItemWriter';
import {createRowBuffer} from './createRowBuffer';
import {selectNumber} from './sql';

interface ImportedEntry {
  season: number | null;
  episode: number | null;
  episodeTitle: string | null;
  quality: Quality | null;
  language: string | null;
  streamUrl: string;
  logoUrl: string | null;
  httpHeaders: HttpHeaders | null;
}

/** Consecutive entries of a playlist that share their item and groups. */
export interface EntryRun {
  item: ImportedItem;
  groupNames: string[];
  entries: ImportedEntry[];
  /** Parallel to `entries` when the item is a show; otherwise empty. */
  episodeKeys: string[];
}

interface ImportWriter {
  importId: number;
  /** Call in file order. */
  writeRuns: (runs: EntryRun[]) => Promise<void>;
  /** Writes the buffered rows, the group counts and the search index. */
  finishImport: () => Promise<void>;
}

const ENTRIES = {
  table: 'entries',
  columns: [
    'import_id',
    'item_id',
    'position',
    'episode_key',
    'season',
    'episode',
    'episode_name',
    'quality',
    'language',
    'stream_url',
    'http_headers',
  ],
};

/** An item keeps its first logo. */
const LOGOS = {
  table: 'logos',
  columns: ['import_id', 'item_id', 'url'],
  ignoresDuplicates: true,
};

/** A playlist must refer to importId before `transaction` commits. */
export async function createImportWriter(
  transaction: SqlConnection,
): Promise<ImportWriter> {
  const importId = await selectNumber(
    transaction,
    'SELECT max(import_id) + 1 AS value FROM playlists',
  );
  const itemWriter = await createItemWriter(transaction);
  const groupWriter = await createGroupWriter(transaction, importId);
  const entryBuffer = createRowBuffer(transaction, ENTRIES);
  const logoBuffer = createRowBuffer(transaction, LOGOS);
  let position = 0;

  function addRun({item, groupNames, entries, episodeKeys}: EntryRun): void {
    const reference = itemWriter.addItem(item);
    groupWriter.addMember(item.kind, groupNames, reference);
    const logoUrl = entries.find(entry => entry.logoUrl)?.logoUrl;
    if (logoUrl) {
      logoBuffer.addRow([importId, reference.id, logoUrl]);
    }
    entries.forEach((entry, index) => {
      position += 1;
      entryBuffer.addRow([
        importId,
        reference.id,
        position,
        episodeKeys[index] ?? null,
        entry.season,
        entry.episode,
        entry.episodeTitle,
        entry.quality,
        entry.language,
        entry.streamUrl,
        entry.httpHeaders && JSON.stringify(entry.httpHeaders),
      ]);
    });
  }

  return {
    importId,
    writeRuns: async runs => {
      await itemWriter.loadExistingItems(runs.map(run => run.item));
      runs.forEach(addRun);
      for (const buffer of [itemWriter, groupWriter, entryBuffer, logoBuffer]) {
        await buffer.writeFullBatches();
      }
    },
    finishImport: async () => {
      await entryBuffer.flushRows();
      await logoBuffer.flushRows();
      await groupWriter.finishGroups();
      await itemWriter.finishItems();
    },
  };
}
