import {
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {countTitles, listTitles} from '../../database/titles';
import type {
  Title,
  TitleFilter,
  TitleKind,
  TitleSort,
} from '../../types/library';
import {
  LIBRARY_QUERY_KEY,
  useLibraryPages,
  useLibraryQuery,
} from '../libraryQueries';
import {useEnrichment} from '../metadata/enrichmentContext';

interface TitleGrid {
  query: UseInfiniteQueryResult<Title[]>;
  titles: Title[];
  titleCount: number | undefined;
  loadNextPage: () => void;
  reloadTitles: () => void;
}

/** Arriving records change neither the members nor the order until reloadTitles. */
export function useTitleGrid(
  kind: TitleKind,
  sort: TitleSort,
  filter: TitleFilter,
): TitleGrid {
  const {summaryStore} = useEnrichment();
  const queryClient = useQueryClient();
  const gridKey = ['titleGrid', kind, filter];

  const {query, loadNextPage} = useLibraryPages(
    [...gridKey, sort],
    async (database, cursor) => {
      const page = await listTitles(database, {kind, sort, filter, cursor});
      summaryStore.trackTitles(page.items.map(title => title.contentKey));
      return page;
    },
  );
  const {data: titleCount} = useLibraryQuery([...gridKey, 'count'], database =>
    countTitles(database, kind, filter),
  );

  // A title whose rating drops between two page reads is in both pages.
  const titles = useMemo(
    () => [
      ...new Map(query.data?.map(title => [title.contentKey, title])).values(),
    ],
    [query.data],
  );

  return {
    query,
    titles,
    titleCount,
    loadNextPage,
    reloadTitles: () =>
      void queryClient.invalidateQueries({
        queryKey: [LIBRARY_QUERY_KEY, ...gridKey],
      }),
  };
}
