import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {
  type NextEpisode,
  selectNextEpisode,
} from '../../services/playback/nextEpisode';
import type {Episode} from '../../types/library';
import {useStores} from '../appContexts';

/** Re-renders only when the target or its action changes. */
export function useNextEpisode(episodes: Episode[]): NextEpisode | null {
  return useStore(
    useStores().progress,
    useShallow(({activeRecords}) =>
      selectNextEpisode(
        episodes,
        contentKey => activeRecords.get(contentKey)?.value,
      ),
    ),
  );
}
