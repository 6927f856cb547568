import type {SqlConnection, SqlValue} from '../types/device';
import type {ItemKind} from '../types/library';
import {insertRows, selectNumber} from './sql';

export interface ImportedItem {
  contentKey: string;
  kind: ItemKind;
  name: string;
  foldedName: string;
  channelGroup: string | null;
  year: number | null;
  language: string | null;
}

export interface ItemReference {
  id: number;
  /** The order of the item's first entry within this import. */
  position: number;
}

interface ItemWriter {
  /** An item that the library already has keeps its id and its summary. */
  writeItems: (items: ImportedItem[]) => Promise<void>;
  getReference: (contentKey: string) => ItemReference;
  indexNewItems: () => Promise<void>;
}

const UPSERT_ITEMS = {
  table: 'items',
  columns: [
    'content_key',
    'kind',
    'name',
    'folded_name',
    'channel_group',
    'year',
    'language',
  ],
  suffix: `ON CONFLICT (content_key) DO UPDATE
    SET name = excluded.name, channel_group = excluded.channel_group
    RETURNING id, content_key AS contentKey`,
};

export async function createItemWriter(
  transaction: SqlConnection,
): Promise<ItemWriter> {
  const lastExistingId = await selectNumber(
    transaction,
    'SELECT max(id) AS value FROM items',
  );
  const references = new Map<string, ItemReference>();

  function getReference(contentKey: string): ItemReference {
    const reference = references.get(contentKey);
    if (!reference) {
      throw new Error('contentKey was not passed to writeItems');
    }
    return reference;
  }

  async function writeItems(items: ImportedItem[]): Promise<void> {
    const values: SqlValue[] = [];
    for (const item of items) {
      if (!references.has(item.contentKey)) {
        references.set(item.contentKey, {id: 0, position: references.size});
        values.push(
          item.contentKey,
          item.kind,
          item.name,
          item.foldedName,
          item.channelGroup,
          item.year,
          item.language,
        );
      }
    }
    const rows = await insertRows<{id: number; contentKey: string}>(
      transaction,
      UPSERT_ITEMS,
      values,
    );
    for (const {id, contentKey} of rows) {
      getReference(contentKey).id = id;
    }
  }

  async function indexNewItems(): Promise<void> {
    await transaction.execute(
      `INSERT INTO item_search (rowid, folded_name)
      SELECT id, folded_name FROM items WHERE id > ?`,
      [lastExistingId],
    );
  }

  return {writeItems, getReference, indexNewItems};
}
