import {useStore} from 'zustand';
import type {MatchCorrection} from '../../types/records';
import {useStores} from '../appContexts';

/** Setting null restores the automatic match. */
export function useCorrection(
  contentKey: string,
): [MatchCorrection | undefined, (value: MatchCorrection | null) => void] {
  const {corrections} = useStores();
  const correction = useStore(
    corrections,
    state => state.activeRecords.get(contentKey)?.value,
  );
  return [
    correction,
    value => corrections.getState().setValue(contentKey, value),
  ];
}
