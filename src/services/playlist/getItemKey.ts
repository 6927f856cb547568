import {getShowKey} from './contentKey';

/**
 * Returns the show's key for an episode, and any other key unchanged. A key in
 * an unknown format, as from a newer version's backup, matches no item.
 */
export function getItemKey(contentKey: string): string {
  return contentKey.startsWith('episode:')
    ? getShowKey(contentKey)
    : contentKey;
}
