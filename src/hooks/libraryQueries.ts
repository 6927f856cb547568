import {
  type InfiniteData,
  QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Database} from '../database/openDatabase';
import type {Page, PageCursor} from '../types/library';
import {useDatabase} from './appContexts';

/** The first element of the key of every query that reads the database. */
export const LIBRARY_QUERY_KEY = 'library';

/** Local data changes only through the app, which invalidates its queries. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

export function invalidateLibrary(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({queryKey: [LIBRARY_QUERY_KEY]});
}

export function useLibraryQuery<Data>(
  key: readonly unknown[],
  readData: (database: Database) => Promise<Data>,
  options?: Pick<
    UseQueryOptions<Data>,
    'enabled' | 'placeholderData' | 'staleTime'
  >,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: [LIBRARY_QUERY_KEY, ...key],
    queryFn: () => readData(database),
    ...options,
  });
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

interface LibraryPages<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  loadNextPage: () => void;
}

export function useLibraryPages<Item>(
  key: readonly unknown[],
  readPage: (
    database: Database,
    cursor: PageCursor | null,
  ) => Promise<Page<Item>>,
): LibraryPages<Item> {
  const database = useDatabase();
  const query = useInfiniteQuery({
    queryKey: [LIBRARY_QUERY_KEY, ...key],
    queryFn: ({pageParam}) => readPage(database, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    select: flattenPages<Item>,
  });
  return {
    query,
    loadNextPage: () => void query.fetchNextPage({cancelRefetch: false}),
  };
}
