import type {RawEntry} from '../entryTypes';

export function createRawEntry(rawName: string): RawEntry {
  return {
    rawName,
    group: '',
    streamUrl: '',
    logoUrl: null,
    tvgId: null,
    httpHeaders: null,
    hasDuration: false,
  };
}
