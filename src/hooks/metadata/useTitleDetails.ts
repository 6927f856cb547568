import type {UseQueryResult} from '@tanstack/react-query';
import type {TitleDetails} from '../../types/metadata';
import {useLibraryQuery} from '../libraryQueries';
import {useEnrichment} from './enrichmentContext';
import {useSummaryListener} from './useSummaryListener';

/** Sends no request. The data is null when the title has left the library. */
export function useTitleDetails(
  contentKey: string,
): UseQueryResult<TitleDetails | null> {
  const {enricher} = useEnrichment();
  const query = useLibraryQuery(['titleDetails', contentKey], () =>
    enricher.readDetails(contentKey),
  );
  useSummaryListener(changes => {
    if (changes.some(change => change.contentKey === contentKey)) {
      void query.refetch();
    }
  });
  return query;
}
