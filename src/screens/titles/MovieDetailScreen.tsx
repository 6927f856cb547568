import type {ReactElement} from 'react';
import {useTitleDetails} from '../../hooks/metadata/useTitleDetails';
import type {RootScreenProps} from '../../types/navigation';
import {DetailFallback} from './detail/DetailFallback';
import {MovieDetail} from './movie/MovieDetail';

export function MovieDetailScreen({
  route,
}: RootScreenProps<'MovieDetail'>): ReactElement {
  const query = useTitleDetails(route.params.contentKey);
  return query.data ? (
    <MovieDetail details={query.data} />
  ) : (
    <DetailFallback query={query} />
  );
}
