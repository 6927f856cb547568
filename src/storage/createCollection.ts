import type {ZodType} from 'zod';
import type {KeyValueStorage} from '../types/device';
import {createTaskQueue} from './createTaskQueue';
import {parseJson} from './parseJson';
import {splitIntoBatches} from './splitIntoBatches';

/** Part of every key. A change to a stored shape needs a migration. */
const FORMAT_VERSION = 1;

/** async-storage binds all keys of a call in one statement; SQLite allows 999. */
const MAX_KEYS_PER_CALL = 500;

/** JSON records of one type, one storage key each. Calls run in order. */
export interface Collection<Item> {
  /** Omits records that are missing or invalid; invalid ones stay stored. */
  readMany: (ids: string[]) => Promise<Map<string, Item>>;
  readAll: () => Promise<Map<string, Item>>;
  listIds: () => Promise<string[]>;
  writeMany: (entries: [id: string, item: Item][]) => Promise<void>;
  removeMany: (ids: string[]) => Promise<void>;
  removeAll: () => Promise<void>;
}

export function createCollection<Item>(
  storage: KeyValueStorage,
  name: string,
  schema: ZodType<Item>,
): Collection<Item> {
  const prefix = `v${FORMAT_VERSION}/${name}/`;
  const enqueueTask = createTaskQueue();

  async function listIds(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  async function readMany(ids: string[]): Promise<Map<string, Item>> {
    const items = new Map<string, Item>();
    for (const batch of splitIntoBatches(ids, MAX_KEYS_PER_CALL)) {
      const jsonByKey = await storage.getMany(batch.map(id => prefix + id));
      for (const id of batch) {
        const json = jsonByKey[prefix + id];
        const item = json ? parseJson(json, schema) : undefined;
        if (item !== undefined) {
          items.set(id, item);
        }
      }
    }
    return items;
  }

  async function writeMany(entries: [string, Item][]): Promise<void> {
    for (const batch of splitIntoBatches(entries, MAX_KEYS_PER_CALL)) {
      await storage.setMany(
        Object.fromEntries(
          batch.map(([id, item]) => [prefix + id, JSON.stringify(item)]),
        ),
      );
    }
  }

  async function removeMany(ids: string[]): Promise<void> {
    for (const batch of splitIntoBatches(ids, MAX_KEYS_PER_CALL)) {
      await storage.removeMany(batch.map(id => prefix + id));
    }
  }

  return {
    readMany: ids => enqueueTask(() => readMany(ids)),
    readAll: () => enqueueTask(async () => readMany(await listIds())),
    listIds: () => enqueueTask(listIds),
    writeMany: entries => enqueueTask(() => writeMany(entries)),
    removeMany: ids => enqueueTask(() => removeMany(ids)),
    removeAll: () => enqueueTask(async () => removeMany(await listIds())),
  };
}
