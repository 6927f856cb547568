import {useStore} from 'zustand';
import type {Progress} from '../types/records';
import {useStores} from './appContexts';

/** Re-renders only when the progress of contentKey changes. */
export function useProgress(contentKey: string): Progress | undefined {
  const {progress} = useStores();
  return useStore(
    progress,
    state => state.activeRecords.get(contentKey)?.value,
  );
}
