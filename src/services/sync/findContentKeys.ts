import {listContentKeys} from '../../database/contentKeys';
import {listEpisodes} from '../../database/episodes';
import type {Database} from '../../database/openDatabase';
import {
  ITEM_KINDS,
  type ItemKind,
  type Page,
  type PageCursor,
} from '../../types/library';
import {hashContentKey, hashEpisodeKey} from '../records/hashContentKey';

/** Hashing this many keys takes about one frame on Hermes. */
const KEYS_PER_PAGE = 250;

/** An episode's hashedKey is its show's, a period and a digest. */
function getItemHashedKey(hashedKey: string): string {
  return hashedKey.replace(/\..*/, '');
}

/** Reads pages of `kind` until every key of that kind is found. */
async function findItemKeys(
  database: Database,
  kind: ItemKind,
  itemHashedKeys: string[],
): Promise<Map<string, string>> {
  // A hashedKey starts with the initial of its kind.
  const remainingKeys = new Set(
    itemHashedKeys.filter(key => key.startsWith(kind.charAt(0))),
  );
  const contentKeys = new Map<string, string>();
  let cursor: PageCursor | null = null;
  while (remainingKeys.size > 0) {
    const page: Page<string> = await listContentKeys(database, {
      kind,
      cursor,
      limit: KEYS_PER_PAGE,
    });
    for (const contentKey of page.items) {
      const hashedKey = hashContentKey(contentKey);
      if (remainingKeys.delete(hashedKey)) {
        contentKeys.set(hashedKey, contentKey);
      }
    }
    cursor = page.nextCursor;
    if (cursor === null) {
      break;
    }
  }
  return contentKeys;
}

/**
 * Returns contentKeys by hashedKey for those of hashedKeys that are in the
 * library. For an episode, it also returns the show and its other episodes.
 */
export async function findContentKeys(
  database: Database,
  hashedKeys: string[],
): Promise<Map<string, string>> {
  const itemHashedKeys = hashedKeys.map(getItemHashedKey);
  const parentShowKeys = new Set(
    itemHashedKeys.filter((key, index) => key !== hashedKeys[index]),
  );
  const contentKeys = new Map<string, string>();
  for (const kind of ITEM_KINDS) {
    const itemKeys = await findItemKeys(database, kind, itemHashedKeys);
    for (const [hashedKey, itemKey] of itemKeys) {
      contentKeys.set(hashedKey, itemKey);
      const episodes = parentShowKeys.has(hashedKey)
        ? await listEpisodes(database, itemKey)
        : [];
      for (const {contentKey} of episodes) {
        contentKeys.set(hashEpisodeKey(hashedKey, contentKey), contentKey);
      }
    }
  }
  return contentKeys;
}
