import type {RecordMap, UserRecord} from './records';

/** The part of a ValueStore that services use. */
export interface ValueAccess<Value> {
  getState: () => {value: Value; setValue: (value: Value) => void};
}

/** The part of a RecordStore that services use. */
export interface RecordAccess<Value> {
  getState: () => {
    records: RecordMap<Value>;
    importRecords: (records: UserRecord<Value>[]) => Promise<void>;
  };
  subscribe: (listener: () => void) => () => void;
}
