import type {ReactElement} from 'react';
import {listEpisodes} from '../../database/episodes';
import {useLibraryQuery} from '../../hooks/libraryQueries';
import {useTitleDetails} from '../../hooks/metadata/useTitleDetails';
import type {RootScreenProps} from '../../types/navigation';
import {DetailFallback} from './detail/DetailFallback';
import {ShowDetail} from './show/ShowDetail';

export function ShowDetailScreen({
  route,
}: RootScreenProps<'ShowDetail'>): ReactElement {
  const {contentKey} = route.params;
  const detailsQuery = useTitleDetails(contentKey);
  const episodesQuery = useLibraryQuery(['episodes', contentKey], database =>
    listEpisodes(database, contentKey),
  );
  if (!detailsQuery.data) {
    return <DetailFallback query={detailsQuery} />;
  }
  if (!episodesQuery.data) {
    return <DetailFallback query={episodesQuery} />;
  }
  return (
    <ShowDetail details={detailsQuery.data} episodes={episodesQuery.data} />
  );
}
