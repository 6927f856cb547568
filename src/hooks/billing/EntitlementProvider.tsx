import {type ReactNode, useEffect} from 'react';
import {refreshEntitlementInBackground} from '../../services/billing/billingWorkflows';
import {combineSubscriptions} from '../../services/combineSubscriptions';
import {subscribeToAppState} from '../subscribeToAppState';
import {useBillingContext} from './useBillingContext';

/** Keeps the stored entitlement current. It never delays its children. */
export function EntitlementProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const context = useBillingContext();

  useEffect(() => {
    refreshEntitlementInBackground(context);
    return combineSubscriptions([
      context.billing.onChange(() => refreshEntitlementInBackground(context)),
      subscribeToAppState(state => {
        if (state === 'active') {
          refreshEntitlementInBackground(context);
        }
      }),
    ]);
  }, [context]);

  return children;
}
