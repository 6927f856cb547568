import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {getContentKind, getShowKey} from '../playlist/contentKey';

const KIND_PREFIXES = {channel: 'c', movie: 'm', show: 's'} as const;
const DIGEST_LENGTH = 16;
const EPISODE_DIGEST_LENGTH = 10;

function computeDigest(text: string, length: number): string {
  return bytesToHex(sha256(utf8ToBytes(text))).slice(0, length);
}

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
