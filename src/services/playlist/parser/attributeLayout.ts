import type {RawEntry} from '../entryTypes';
import {findAttributeSetter, type AttributeSetter} from './attributeSetters';

/** Bounds the comparisons that one unusual line adds to the lines after it. */
const MAX_ATTRIBUTE_COUNT = 32;

/** The attributes of an `#EXTINF` line, in order. */
export type AttributeLayout = {
  /** For example ` tvg-id="`. */
  prefix: string;
  setValue: AttributeSetter | null;
}[];

export function createLayout(keys: string[]): AttributeLayout {
  return keys.slice(0, MAX_ATTRIBUTE_COUNT).map(key => ({
    prefix: ` ${key}="`,
    // A line that fits a layout has a name, which takes precedence over tvg-name.
    setValue: key === 'tvg-name' ? null : findAttributeSetter(key),
  }));
}

/**
 * Reads the attributes and the name after `start` into `entry`. Attributes can
 * be absent. Returns false, with `entry` incomplete, for any other difference.
 */
export function readWithLayout(
  entry: RawEntry,
  line: string,
  start: number,
  layout: AttributeLayout,
): boolean {
  let index = start;
  for (const {prefix, setValue} of layout) {
    if (line.startsWith(prefix, index)) {
      const valueStart = index + prefix.length;
      const valueEnd = line.indexOf('"', valueStart);
      if (valueEnd === -1) {
        return false;
      }
      setValue?.(entry, line.slice(valueStart, valueEnd).trim());
      index = valueEnd + 1;
    }
  }
  const name = line.slice(index + 1).trim();
  entry.rawName = name;
  // "=" can belong to an attribute after a stray comma.
  return line[index] === ',' && name !== '' && !name.includes('=');
}
