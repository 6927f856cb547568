/** A playlist above either limit is refused whole; it is never truncated. */
export const MAX_PLAYLIST_BYTES = 50 * 1024 * 1024;
export const MAX_ENTRY_COUNT = 200_000;
