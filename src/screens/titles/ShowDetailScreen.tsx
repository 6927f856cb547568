import type {ReactElement} from 'react';
import {useTitleDetails} from '../../hooks/metadata/useTitleDetails';
import {useEpisodes} from '../../hooks/titles/useEpisodes';
import type {RootScreenProps} from '../../types/navigation';
import {DetailFallback} from './detail/DetailFallback';
import {ShowDetail} from './show/ShowDetail';

export function ShowDetailScreen({
  route,
}: RootScreenProps<'ShowDetail'>): ReactElement {
  const {contentKey} = route.params;
  const detailsQuery = useTitleDetails(contentKey);
  const episodesQuery = useEpisodes(contentKey);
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
