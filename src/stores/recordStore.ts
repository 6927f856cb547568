import type {ZodType} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {hashContentKey} from '../services/records/hashContentKey';
import {mergeRecords} from '../services/records/mergeRecords';
import {createCollection} from '../storage/createCollection';
import {createRecordSchema} from '../storage/recordSchemas';
import type {
  ActiveRecord,
  ContentKeyChange,
  RecordMap,
  UserRecord,
} from '../types/records';
import type {StoreContext} from './storeContext';

interface RecordState<Value> {
  /** All records by hashedKey, including tombstones and unmatched records. */
  records: RecordMap<Value>;
  /** The records that screens display, by contentKey. */
  activeRecords: ReadonlyMap<string, ActiveRecord<Value>>;
  /** A null value writes a tombstone. */
  setValue: (contentKey: string, value: Value | null) => void;
  setValues: (entries: [contentKey: string, value: Value | null][]) => void;
  /** Keeps the newest record of each key. */
  importRecords: (records: UserRecord<Value>[]) => Promise<void>;
  /** Keeps updatedAt, and never replaces an active record. */
  copyRecords: (changes: ContentKeyChange[]) => Promise<void>;
  /** Replaces every value with a tombstone. */
  removeAllValues: () => Promise<void>;
  /** Deletes every record and writes no tombstone. */
  eraseRecords: () => Promise<void>;
}

export type RecordStore<Value> = StoreApi<RecordState<Value>>;

interface RecordStoreOptions<Value> {
  name: string;
  valueSchema: ZodType<Value>;
  /** Selects records to delete, without tombstones, after each change. */
  selectExcessRecords?: (records: RecordMap<Value>) => UserRecord<Value>[];
}

function isActiveRecord<Value>(
  record: UserRecord<Value>,
): record is ActiveRecord<Value> {
  return record.contentKey !== null && record.value !== null;
}

function indexRecords<Value>(
  records: RecordMap<Value>,
): Pick<RecordState<Value>, 'records' | 'activeRecords'> {
  const activeRecords = new Map<string, ActiveRecord<Value>>();
  for (const record of records.values()) {
    if (isActiveRecord(record)) {
      activeRecords.set(record.contentKey, record);
    }
  }
  return {records, activeRecords};
}

export async function loadRecordStore<Value>(
  {storage, clock, onWriteError}: StoreContext,
  {name, valueSchema, selectExcessRecords}: RecordStoreOptions<Value>,
): Promise<RecordStore<Value>> {
  const schema = createRecordSchema(valueSchema);
  const collection = createCollection(storage, name, schema);
  const storedRecords = await collection.readAll();
  /** Keys whose write failed. The next write includes them. */
  let unsavedKeys: string[] = [];

  return createStore<RecordState<Value>>((set, get) => {
    async function saveRecords(changes: UserRecord<Value>[]): Promise<void> {
      const keys = [...unsavedKeys, ...changes.map(record => record.hashedKey)];
      if (keys.length === 0) {
        return;
      }
      const records = new Map(get().records);
      changes.forEach(record => records.set(record.hashedKey, record));
      const excessKeys =
        selectExcessRecords?.(records).map(record => record.hashedKey) ?? [];
      excessKeys.forEach(key => records.delete(key));
      set(indexRecords(records));

      unsavedKeys = [];
      try {
        await collection.writeMany(
          keys.flatMap(key => {
            const record = records.get(key);
            return record ? [[key, record]] : [];
          }),
        );
      } catch (error) {
        unsavedKeys = [...new Set([...unsavedKeys, ...keys])];
        throw error;
      }
      await collection.removeMany(excessKeys);
    }

    /** updatedAt exceeds the known one, which can come from a faster clock. */
    function createRecord(
      hashedKey: string,
      contentKey: string | null,
      value: Value | null,
    ): UserRecord<Value> {
      const knownUpdatedAt = get().records.get(hashedKey)?.updatedAt ?? 0;
      return {
        hashedKey,
        contentKey: value === null ? null : contentKey,
        updatedAt: Math.max(clock.now(), knownUpdatedAt + 1),
        value,
      };
    }

    return {
      ...indexRecords(storedRecords),
      setValue: (contentKey, value) => get().setValues([[contentKey, value]]),
      setValues: entries => {
        const changes = entries.map(([contentKey, value]) =>
          createRecord(hashContentKey(contentKey), contentKey, value),
        );
        saveRecords(changes).catch(onWriteError);
      },
      importRecords: records =>
        saveRecords(mergeRecords(get().records, records)),
      copyRecords: changes => {
        const {activeRecords, importRecords} = get();
        const copies = changes.flatMap(({oldKey, newKey}) => {
          const record = activeRecords.get(oldKey);
          if (!record || activeRecords.has(newKey)) {
            return [];
          }
          const hashedKey = hashContentKey(newKey);
          return [{...record, hashedKey, contentKey: newKey}];
        });
        return importRecords(copies);
      },
      removeAllValues: () =>
        saveRecords(
          [...get().records.values()]
            .filter(record => record.value !== null)
            .map(record => createRecord(record.hashedKey, null, null)),
        ),
      eraseRecords: async () => {
        await collection.removeAll();
        set(indexRecords(new Map()));
      },
    };
  });
}
