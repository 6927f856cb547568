import {useSyncExternalStore} from 'react';
import type {CastStatus} from '../../types/playback';
import {useDependencies} from '../appContexts';

export function useCastStatus(): CastStatus {
  const {cast} = useDependencies().playback;
  return useSyncExternalStore(cast.onChange, cast.getStatus);
}
