import type {Episode} from '../../types/library';
import type {Timeline} from '../../types/playback';
import type {Progress} from '../../types/records';
import {sortEpisodes} from '../titles/seasons';
import {canResume, hasReachedWatchedPosition} from './progressRules';

const UP_NEXT_REMAINING_SEC = 20;

export interface NextEpisode {
  episode: Episode;
  /** 'play' and 'rewatch' start from the beginning. */
  action: 'play' | 'resume' | 'rewatch';
}

/** Selects the first unwatched episode. Returns null when episodes is empty. */
export function selectNextEpisode(
  episodes: readonly Episode[],
  getProgress: (contentKey: string) => Progress | undefined,
): NextEpisode | null {
  const sortedEpisodes = sortEpisodes(episodes);
  const episode = sortedEpisodes.find(
    ({contentKey}) => !getProgress(contentKey)?.isWatched,
  );
  if (episode) {
    const isResumable = canResume(getProgress(episode.contentKey));
    return {episode, action: isResumable ? 'resume' : 'play'};
  }
  const [firstEpisode] = sortedEpisodes;
  return firstEpisode ? {episode: firstEpisode, action: 'rewatch'} : null;
}

/** Selects the episode listed after contentKey, watched or not, for Up next. */
export function selectFollowingEpisode(
  episodes: readonly Episode[],
  contentKey: string,
): Episode | null {
  const sortedEpisodes = sortEpisodes(episodes);
  const index = sortedEpisodes.findIndex(
    episode => episode.contentKey === contentKey,
  );
  return index === -1 ? null : sortedEpisodes[index + 1] ?? null;
}

/** Up next appears only once leaving the episode marks it watched. */
export function isUpNextDue({positionSec, durationSec}: Timeline): boolean {
  return (
    hasReachedWatchedPosition(positionSec, durationSec) &&
    durationSec - positionSec <= UP_NEXT_REMAINING_SEC
  );
}
