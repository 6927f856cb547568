import {useMemo} from 'react';
import type {BillingContext} from '../../services/billing/billingWorkflows';
import {useDependencies, useStores} from '../appContexts';

export function useBillingContext(): BillingContext {
  const {billing, clock} = useDependencies();
  const {entitlement} = useStores();
  return useMemo(
    () => ({billing, clock, entitlement}),
    [billing, clock, entitlement],
  );
}
