import {useIsFocused} from '@react-navigation/native';
import {useStore} from 'zustand';
import {
  computeEntitlement,
  countRemainingTrialDays,
} from '../../services/billing/entitlement';
import type {Entitlement} from '../../types/billing';
import {useDependencies, useStores} from '../appContexts';

export function useEntitlement(): Entitlement & {
  remainingTrialDayCount: number;
} {
  const {clock} = useDependencies();
  const record = useStore(useStores().entitlement, state => state.value);
  // A tab stays mounted for days. Rendering on focus reads the clock again.
  useIsFocused();
  const now = clock.now();
  const entitlement = computeEntitlement(record, now);
  return {
    ...entitlement,
    remainingTrialDayCount: countRemainingTrialDays(
      entitlement.trialEndsAt,
      now,
    ),
  };
}
