const MASK_BIT_COUNT = 31;

/**
 * Hashes each genre to one bit. Testing the mask rejects most titles without
 * reading their genres. Masks are stored, so a change here needs a migration.
 */
export function getGenreMask(genres: readonly string[]): number {
  return genres.reduce((mask, genre) => mask | (1 << getBitIndex(genre)), 0);
}

function getBitIndex(genre: string): number {
  let hash = 0;
  for (let index = 0; index < genre.length; index += 1) {
    hash = (hash * 3 + genre.charCodeAt(index)) % MASK_BIT_COUNT;
  }
  return hash;
}
