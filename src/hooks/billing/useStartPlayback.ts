import {useCallback} from 'react';
import type {PlaybackRequest} from '../../types/navigation';
import {useRootNavigation} from '../useRootNavigation';
import {usePlaybackGate} from './usePlaybackGate';

/** Opens the Player, or the Paywall when the entitlement has expired. */
export function useStartPlayback(): (request: PlaybackRequest) => void {
  const navigation = useRootNavigation();
  const authorizePlayback = usePlaybackGate();
  return useCallback(
    request => {
      if (authorizePlayback(request)) {
        navigation.navigate('Player', request);
      }
    },
    [navigation, authorizePlayback],
  );
}
