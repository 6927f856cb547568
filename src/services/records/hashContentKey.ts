import {computeDigest} from '../computeDigest';
import {getContentKind, getShowKey} from '../playlist/contentKey';

const KIND_PREFIXES = {channel: 'c', movie: 'm', show: 's'} as const;
const DIGEST_LENGTH = 16;
const EPISODE_DIGEST_LENGTH = 10;

/**
 * The stored and synced identifier of a record. An episode's starts with its
 * show's, so matching a synced record requires hashing one show's episodes only.
 */
export function hashContentKey(contentKey: string): string {
  const kind = getContentKind(contentKey);
  return kind === 'episode'
    ? hashContentKey(getShowKey(contentKey)) +
        '.' +
        computeDigest(contentKey, EPISODE_DIGEST_LENGTH)
    : KIND_PREFIXES[kind] + computeDigest(contentKey, DIGEST_LENGTH);
}
