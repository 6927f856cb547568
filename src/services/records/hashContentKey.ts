import {computeDigest} from '../computeDigest';
import {getContentKind, getShowKey} from '../playlist/contentKey';

const KIND_PREFIXES = {channel: 'c', movie: 'm', show: 's'} as const;
const DIGEST_LENGTH = 16;
const EPISODE_DIGEST_LENGTH = 10;

export function hashEpisodeKey(
  showHashedKey: string,
  episodeKey: string,
): string {
  return `${showHashedKey}.${computeDigest(episodeKey, EPISODE_DIGEST_LENGTH)}`;
}

/**
 * The stored and synced identifier of a record. An episode's starts with its
 * show's, so matching a synced record requires hashing one show's episodes only.
 */
export function hashContentKey(contentKey: string): string {
  const kind = getContentKind(contentKey);
  return kind === 'episode'
    ? hashEpisodeKey(hashContentKey(getShowKey(contentKey)), contentKey)
    : KIND_PREFIXES[kind] + computeDigest(contentKey, DIGEST_LENGTH);
}
