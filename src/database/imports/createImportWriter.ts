import type {SqlConnection} from '../../types/device';
import type {HttpHeaders, Quality} from '../../types/playlist';
import {selectNumber} from '../sql';
import {createGroupWriter} from './createGroupWriter';
import {createItemWriter, type ImportedItem} from './createItemWriter';
import {createRowBuffer} from './createRowBuffer';

interface ImportedEntry {
  season: number | null;
  episode: number | null;
  episodeTitle: string | null;
  quality: Quality | null;
  streamUrl: string;
  logoUrl: string | null;
  httpHeaders: HttpHeaders | null;
}

/** Consecutive entries of a playlist that share item, groups and language. */
export interface EntryRun {
  item: ImportedItem;
  groupNames: string[];
  language: string | null;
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
    'episode_key',
    'season',
    'episode',
    'episode_name',
    'quality',
    'stream_url',
    'http_headers',
  ],
};

const ENTRY_RUNS = {
  table: 'entry_runs',
  columns: [
    'import_id',
    'item_id',
    'first_entry_id',
    'last_entry_id',
    'language',
    'logo_url',
  ],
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
  const runBuffer = createRowBuffer(transaction, ENTRY_RUNS);
  // SQLite gives each inserted entry the id max(id) + 1.
  let lastEntryId = await selectNumber(
    transaction,
    'SELECT max(id) AS value FROM entries',
  );

  function addRun({
    item,
    groupNames,
    language,
    entries,
    episodeKeys,
  }: EntryRun): void {
    const reference = itemWriter.addItem(item);
    groupWriter.addMember(item.kind, groupNames, reference);
    const logoUrl = entries.find(entry => entry.logoUrl)?.logoUrl ?? null;
    runBuffer.addRow([
      importId,
      reference.id,
      lastEntryId + 1,
      lastEntryId + entries.length,
      language,
      logoUrl,
    ]);
    lastEntryId += entries.length;
    entries.forEach((entry, index) => {
      entryBuffer.addRow([
        episodeKeys[index] ?? null,
        entry.season,
        entry.episode,
        entry.episodeTitle,
        entry.quality,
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
      for (const buffer of [itemWriter, groupWriter, entryBuffer, runBuffer]) {
        await buffer.writeFullBatches();
      }
    },
    finishImport: async () => {
      await entryBuffer.flushRows();
      await runBuffer.flushRows();
      await groupWriter.finishGroups();
      await itemWriter.finishItems();
    },
  };
}
