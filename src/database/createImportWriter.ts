import type {SqlConnection, SqlValue} from '../types/device';
import type {HttpHeaders, Quality} from '../types/playlist';
import {createGroupWriter} from './createGroupWriter';
import {createItemWriter, type ImportedItem} from './createItemWriter';
import {insertRows, selectNumber} from './sql';

export interface ImportedEntry {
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
  /** Stores the group counts and makes the new items searchable. */
  finishImport: () => Promise<void>;
}

const INSERT_ENTRIES = {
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

const INSERT_LOGOS = {
  table: 'logos',
  columns: ['import_id', 'item_id', 'url'],
  suffix: 'ON CONFLICT DO NOTHING',
};

/** The import has no reader until a playlist refers to its importId. */
export async function createImportWriter(
  transaction: SqlConnection,
): Promise<ImportWriter> {
  const importId =
    1 +
    (await selectNumber(
      transaction,
      'SELECT max(import_id) AS value FROM playlists',
    ));
  const itemWriter = await createItemWriter(transaction);
  const groupWriter = await createGroupWriter(transaction, importId);
  let position = 0;

  async function writeRuns(runs: EntryRun[]): Promise<void> {
    await itemWriter.writeItems(runs.map(run => run.item));
    const entryValues: SqlValue[] = [];
    const logoValues: SqlValue[] = [];
    for (const {item, groupNames, entries, episodeKeys} of runs) {
      const reference = itemWriter.getReference(item.contentKey);
      groupWriter.addMember(item.kind, groupNames, reference);
      const logoUrl = entries.find(entry => entry.logoUrl)?.logoUrl;
      if (logoUrl) {
        logoValues.push(importId, reference.id, logoUrl);
      }
      entries.forEach((entry, index) => {
        position += 1;
        entryValues.push(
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
        );
      });
    }
    await insertRows(transaction, INSERT_ENTRIES, entryValues);
    await insertRows(transaction, INSERT_LOGOS, logoValues);
    await groupWriter.flushMembers();
  }

  async function finishImport(): Promise<void> {
    await groupWriter.storeCounts();
    await itemWriter.indexNewItems();
  }

  return {importId, writeRuns, finishImport};
}
