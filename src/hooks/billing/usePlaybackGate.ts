import {useRoute} from '@react-navigation/native';
import {useCallback} from 'react';
import {checkPlaybackAccess} from '../../services/billing/billingWorkflows';
import type {PlaybackRequest} from '../../types/navigation';
import {useRootNavigation} from '../useRootNavigation';
import {useBillingContext} from './useBillingContext';

/**
 * The check before every start of playback. When it returns false, it has
 * opened the Paywall, which plays pendingRequest after a purchase.
 */
export function usePlaybackGate(): (
  pendingRequest: PlaybackRequest,
) => boolean {
  const context = useBillingContext();
  const navigation = useRootNavigation();
  const isInsidePlayer = useRoute().name === 'Player';

  return useCallback(
    pendingRequest => {
      if (checkPlaybackAccess(context)) {
        return true;
      }
      if (isInsidePlayer) {
        // A Player left in the stack would keep playing behind the Paywall.
        navigation.replace('Paywall', {pendingRequest});
      } else {
        navigation.navigate('Paywall', {pendingRequest});
      }
      return false;
    },
    [context, navigation, isInsidePlayer],
  );
}
