import {keepPreviousData} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {
  listContinueWatching,
  selectCandidateKeys,
} from '../../services/titles/continueWatching';
import type {Episode, Title, TitleKind} from '../../types/library';
import {useStores} from '../appContexts';
import {useLibraryQuery} from '../libraryQueries';

/** A change of position alone causes neither a query nor a render. */
export function useContinueWatching(kind: TitleKind): (Title | Episode)[] {
  const {progress} = useStores();
  const candidateStates = useStore(
    progress,
    useShallow(({activeRecords}) =>
      selectCandidateKeys(activeRecords, kind).flatMap(contentKey => [
        contentKey,
        activeRecords.get(contentKey)?.value.isWatched,
      ]),
    ),
  );
  const {data} = useLibraryQuery(
    ['continueWatching', kind, candidateStates],
    database =>
      listContinueWatching(database, progress.getState().activeRecords, kind),
    {placeholderData: keepPreviousData},
  );
  return data ?? [];
}
