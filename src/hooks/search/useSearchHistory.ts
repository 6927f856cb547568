import {useStore} from 'zustand';
import {addToSearchHistory} from '../../services/search/addToSearchHistory';
import {useDependencies, useStores} from '../appContexts';

interface SearchHistoryState {
  /** Newest first. */
  queries: string[];
  saveQuery: (query: string) => void;
  clearQueries: () => void;
}

export function useSearchHistory(): SearchHistoryState {
  const {clock} = useDependencies();
  const {value: history, setValue} = useStore(useStores().searchHistory);
  return {
    queries: history.map(({query}) => query),
    saveQuery: query =>
      setValue(addToSearchHistory(history, {query, at: clock.now()})),
    clearQueries: () => setValue([]),
  };
}
