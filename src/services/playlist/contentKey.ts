/**
 * A contentKey identifies what is watched, independent of URL, playlist and
 * device. Keys are stored and synced, so a format change needs a new
 * KEY_VERSION and a migration.
 *
 *   channel:1:GROUP:BASE_NAME
 *   movie:1:TITLE:YEAR:GROUP       (GROUP is empty when YEAR is known)
 *   show:1:TITLE:YEAR:LANGUAGE     (LANGUAGE is empty when YEAR is known)
 *   episode:1:TITLE:YEAR:LANGUAGE:SEASON:EPISODE   ("5", "5a" or "5 part 2")
 *   episode:1:TITLE:YEAR:LANGUAGE::NAME
 */
import type {ContentKind, Episode} from '../../types/library';
import type {ClassifiedEntry} from './entryTypes';
import {normalizeTitle} from './normalizeTitle';

const KEY_VERSION = 1;
const CONTENT_KINDS: ContentKind[] = ['channel', 'movie', 'show', 'episode'];
const RESERVED_CHARACTER = /[%:]/g;

function escapeField(text: string): string {
  return text.replace(RESERVED_CHARACTER, encodeURIComponent);
}

function formatTitleField(text: string): string {
  return escapeField(normalizeTitle(text));
}

/** Keeps punctuation: "Sport +1" and "Sport 1" are different channels. */
function formatChannelField(text: string): string {
  return escapeField(text.toLowerCase().replace(/\s+/g, ' ').trim());
}

/**
 * Returns the key of the entry's channel or movie, or of an episode's show. A
 * caller that already has `normalizeTitle(baseName)` passes it as normalizedName.
 */
export function createItemKey(
  {
    kind,
    baseName,
    group,
    year,
    language,
  }: Pick<ClassifiedEntry, 'kind' | 'baseName' | 'group' | 'year' | 'language'>,
  normalizedName = normalizeTitle(baseName),
): string {
  if (kind === 'channel') {
    const name = formatChannelField(baseName);
    return [kind, KEY_VERSION, formatChannelField(group), name].join(':');
  }
  const qualifier = kind === 'movie' ? group : language ?? '';
  return [
    kind === 'movie' ? 'movie' : 'show',
    KEY_VERSION,
    escapeField(normalizedName),
    year ?? '',
    year === null ? formatTitleField(qualifier) : '',
  ].join(':');
}

export function createEpisodeKey(
  showKey: string,
  {
    season,
    episode,
    episodeSuffix,
    episodeTitle,
  }: Pick<
    ClassifiedEntry,
    'season' | 'episode' | 'episodeSuffix' | 'episodeTitle'
  >,
): string {
  const prefix = `episode${showKey.slice('show'.length)}`;
  if (season === null || episode === null) {
    return `${prefix}::${formatTitleField(episodeTitle ?? '')}`;
  }
  const suffix = episodeSuffix && escapeField(episodeSuffix);
  const key = `${prefix}:${season}:${episode}${suffix}`;
  // Several extras of one season can all have the number 0.
  return episode === 0 && episodeTitle !== null
    ? `${key} ${formatTitleField(episodeTitle)}`
    : key;
}

/** Returns EPISODE with its suffix, or NAME. */
export function getEpisodeField(episodeKey: string): string {
  return episodeKey.slice(episodeKey.lastIndexOf(':') + 1);
}

/** Returns the number to display: "5", "5a", "5.5" or "5-6". */
export function getEpisodeNumber({
  contentKey,
  episode,
}: Pick<Episode, 'contentKey' | 'episode'>): string | null {
  return episode === null
    ? null
    : getEpisodeField(contentKey).replace(/ .*/, '');
}

export function getShowKey(episodeKey: string): string {
  return ['show', ...episodeKey.split(':').slice(1, -2)].join(':');
}

/**
 * Returns the show's key for an episode, and any other key unchanged. A key in
 * an unknown format, as from a newer version's backup, matches no item.
 */
export function getItemKey(contentKey: string): string {
  return contentKey.startsWith('episode:')
    ? getShowKey(contentKey)
    : contentKey;
}

export function getContentKind(contentKey: string): ContentKind {
  const kind = CONTENT_KINDS.find(name => contentKey.startsWith(`${name}:`));
  if (kind === undefined) {
    throw new Error(
      `contentKey must start with one of: ${CONTENT_KINDS.join(', ')}`,
    );
  }
  return kind;
}
