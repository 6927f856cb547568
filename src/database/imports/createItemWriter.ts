import type {SqlConnection} from '../../types/device';
import type {ItemKind} from '../../types/library';
import {selectNumber} from '../sql';
import {createRowBuffer} from './createRowBuffer';

export interface ImportedItem {
  contentKey: string;
  kind: ItemKind;
  name: string;
  foldedName: string;
  lookupTitle: string | null;
  channelGroup: string | null;
  year: number | null;
  language: string | null;
}

export interface ItemReference {
  id: number;
  /** The order of the item's first entry within this import. */
  position: number;
}

interface ExistingItem {
  id: number;
  name: string;
}

interface ItemWriter {
  /** Call with each batch before passing its items to addItem. */
  loadExistingItems: (items: ImportedItem[]) => Promise<void>;
  /** An item that the library already has keeps its id and its summary. */
  addItem: (item: ImportedItem) => ItemReference;
  writeFullBatches: () => Promise<void>;
  finishItems: () => Promise<void>;
}

const ITEMS = {
  table: 'items',
  columns: [
    'id',
    'content_key',
    'kind',
    'name',
    'folded_name',
    'lookup_title',
    'channel_group',
    'year',
    'filter_year',
    'language',
  ],
};

export async function createItemWriter(
  transaction: SqlConnection,
): Promise<ItemWriter> {
  const lastExistingId = await selectNumber(
    transaction,
    'SELECT max(id) AS value FROM items',
  );
  const isLibraryEmpty = lastExistingId === 0;
  // Building an index once is faster than maintaining it for each row.
  const deferredIndexes = isLibraryEmpty
    ? await dropItemIndexes(transaction)
    : [];
  const itemBuffer = createRowBuffer(transaction, ITEMS);
  const references = new Map<string, ItemReference>();
  const renamedItems: [id: number, name: string, lookupTitle: string | null][] =
    [];
  let existingItems = new Map<string, ExistingItem>();
  let lastId = lastExistingId;

  function assignId(item: ImportedItem): number {
    const {contentKey, kind, name, foldedName, channelGroup, year} = item;
    const existingItem = existingItems.get(contentKey);
    if (!existingItem) {
      lastId += 1;
      itemBuffer.addRow([
        lastId,
        contentKey,
        kind,
        name,
        foldedName,
        item.lookupTitle,
        channelGroup,
        year,
        year,
        item.language,
      ]);
      return lastId;
    }
    if (existingItem.name !== name) {
      renamedItems.push([existingItem.id, name, item.lookupTitle]);
    }
    return existingItem.id;
  }

  return {
    loadExistingItems: async items => {
      if (!isLibraryEmpty) {
        existingItems = await findExistingItems(transaction, items);
      }
    },
    addItem: item => {
      let reference = references.get(item.contentKey);
      if (!reference) {
        reference = {id: assignId(item), position: references.size};
        references.set(item.contentKey, reference);
      }
      return reference;
    },
    writeFullBatches: itemBuffer.writeFullBatches,
    finishItems: async () => {
      await itemBuffer.flushRows();
      for (const createIndexSql of deferredIndexes) {
        await transaction.execute(createIndexSql);
      }
      await transaction.execute(
        `UPDATE items SET name = value ->> '$[1]', lookup_title = value ->> '$[2]'
        FROM json_each(?) WHERE items.id = value ->> '$[0]'`,
        [JSON.stringify(renamedItems)],
      );
      await transaction.execute(
        `INSERT INTO item_search (rowid, folded_name)
        SELECT id, folded_name FROM items WHERE id > ?`,
        [lastExistingId],
      );
    },
  };
}

/** Returns the statements that create the dropped indexes. */
async function dropItemIndexes(transaction: SqlConnection): Promise<string[]> {
  const indexes = await transaction.execute<{name: string; sql: string}>(
    `SELECT name, sql FROM sqlite_schema
    WHERE type = 'index' AND tbl_name = 'items'`,
  );
  for (const {name} of indexes) {
    await transaction.execute(`DROP INDEX ${name}`);
  }
  return indexes.map(index => index.sql);
}

/** One JSON value crosses the native boundary faster than a row per item. */
async function findExistingItems(
  transaction: SqlConnection,
  items: ImportedItem[],
): Promise<Map<string, ExistingItem>> {
  const contentKeys = items.map(item => item.contentKey);
  const [row] = await transaction.execute<{matches: string}>(
    `SELECT json_group_array(json_array(key, items.id, name)) AS matches
    FROM json_each(?) CROSS JOIN items ON content_key = value`,
    [JSON.stringify(contentKeys)],
  );
  const matches = JSON.parse(row?.matches ?? '[]') as [
    number,
    number,
    string,
  ][];
  return new Map(
    matches.map(([index, id, name]) => [contentKeys[index] ?? '', {id, name}]),
  );
}
