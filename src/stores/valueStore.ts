import type {ZodType} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {createCollection} from '../storage/createCollection';
import type {StoreContext} from './storeContext';

interface ValueState<Value> {
  value: Value;
  setValue: (value: Value) => void;
  /** Deletes the stored record, which restores the default value. */
  eraseValue: () => Promise<void>;
}

/** A store that is persisted as one record. */
export type ValueStore<Value> = StoreApi<ValueState<Value>>;

interface ValueStoreOptions<Value> {
  name: string;
  schema: ZodType<Value>;
  defaultValue: Value;
  /** Replaces defaultValue when a record is stored but invalid. */
  invalidRecordValue?: Value;
}

export async function loadValueStore<Value>(
  {storage, onWriteError}: StoreContext,
  {name, schema, defaultValue, invalidRecordValue}: ValueStoreOptions<Value>,
): Promise<ValueStore<Value>> {
  const collection = createCollection(storage, 'settings', schema);
  let storedValue = (await collection.readMany([name])).get(name);
  if (
    !storedValue &&
    invalidRecordValue &&
    (await collection.listIds()).includes(name)
  ) {
    storedValue = invalidRecordValue;
  }

  return createStore<ValueState<Value>>(set => ({
    value: storedValue ?? defaultValue,
    setValue: value => {
      set({value});
      collection.writeMany([[name, value]]).catch(onWriteError);
    },
    eraseValue: async () => {
      await collection.removeMany([name]);
      set({value: defaultValue});
    },
  }));
}
