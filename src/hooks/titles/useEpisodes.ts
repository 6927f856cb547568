import type {UseQueryResult} from '@tanstack/react-query';
import {listEpisodes} from '../../database/episodes';
import {getContentKind} from '../../services/playlist/contentKey';
import type {Episode} from '../../types/library';
import {useLibraryQuery} from '../libraryQueries';

/** The query is disabled unless contentKey belongs to a show. */
export function useEpisodes(contentKey: string): UseQueryResult<Episode[]> {
  return useLibraryQuery(
    ['episodes', contentKey],
    database => listEpisodes(database, contentKey),
    {enabled: getContentKind(contentKey) === 'show'},
  );
}
