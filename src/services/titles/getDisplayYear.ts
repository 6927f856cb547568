import type {Title} from '../../types/library';

/** The catalog's year takes precedence over the year in the entry name. */
export function getDisplayYear({releaseYear, year}: Title): number | null {
  return releaseYear ?? year;
}
