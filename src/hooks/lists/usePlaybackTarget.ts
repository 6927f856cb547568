import {listEpisodes} from '../../database/episodes';
import type {Content} from '../../types/library';
import {useLibraryQuery} from '../libraryQueries';
import {useNextEpisode} from '../titles/useNextEpisode';

/** Returns `content`, or for a show its next episode once the episodes load. */
export function usePlaybackTarget(content: Content): Content | undefined {
  const isShow = content.kind === 'show';
  const {data: episodes = []} = useLibraryQuery(
    ['episodes', content.contentKey],
    database => listEpisodes(database, content.contentKey),
    {enabled: isShow},
  );
  const nextEpisode = useNextEpisode(episodes);
  return isShow ? nextEpisode?.episode : content;
}
