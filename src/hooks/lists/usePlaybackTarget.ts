import type {Content} from '../../types/library';
import {useEpisodes} from '../titles/useEpisodes';
import {useNextEpisode} from '../titles/useNextEpisode';

/** Returns `content`, or for a show its next episode once the episodes load. */
export function usePlaybackTarget(content: Content): Content | undefined {
  const {data: episodes = []} = useEpisodes(content.contentKey);
  const nextEpisode = useNextEpisode(episodes);
  return content.kind === 'show' ? nextEpisode?.episode : content;
}
