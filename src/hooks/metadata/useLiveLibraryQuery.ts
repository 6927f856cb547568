import {keepPreviousData, type UseQueryResult} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import type {Database} from '../../database/openDatabase';
import type {Unsubscribe} from '../../types/device';
import {useDependencies} from '../appContexts';
import {useLibraryQuery} from '../libraryQueries';
import {useSummaryListener} from './useSummaryListener';

const REFETCH_INTERVAL_MS = 1000;

/** A library query that runs again, throttled, while records arrive. */
export function useLiveLibraryQuery<Data>(
  key: readonly unknown[],
  readData: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const {clock} = useDependencies();
  const query = useLibraryQuery(key, readData, {
    placeholderData: keepPreviousData,
  });
  const cancelTimerRef = useRef<Unsubscribe>(null);

  useSummaryListener(() => {
    cancelTimerRef.current ??= clock.startTimer(() => {
      cancelTimerRef.current = null;
      void query.refetch();
    }, REFETCH_INTERVAL_MS);
  });
  useEffect(() => () => cancelTimerRef.current?.(), []);

  return query;
}
