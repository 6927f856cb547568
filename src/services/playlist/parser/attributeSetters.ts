import type {RawEntry} from '../entryTypes';
import {addHeader, getHeaderName} from './httpHeaders';

export type AttributeSetter = (entry: RawEntry, value: string) => void;

const FIELD_SETTERS = new Map<string, AttributeSetter>([
  ['tvg-id', (entry, value) => (entry.tvgId = value || null)],
  ['tvg-name', (entry, value) => (entry.rawName = value)],
  ['tvg-logo', (entry, value) => (entry.logoUrl = value || null)],
  ['group-title', (entry, value) => (entry.group = value)],
]);

/** Returns null for a lowercase `key` that the app does not use. */
export function findAttributeSetter(key: string): AttributeSetter | null {
  const fieldSetter = FIELD_SETTERS.get(key);
  if (fieldSetter) {
    return fieldSetter;
  }
  if (getHeaderName(key) === null) {
    return null;
  }
  return (entry, value) => {
    entry.httpHeaders = addHeader(entry.httpHeaders, key, value);
  };
}
