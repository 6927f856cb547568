import {BYTES_PER_MEGABYTE} from '../byteUnits';

/** A playlist above either limit is refused whole; it is never truncated. */
export const MAX_PLAYLIST_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_ENTRY_COUNT = 200_000;
