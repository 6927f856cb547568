import {type ReactNode, useEffect} from 'react';
import {AppState} from 'react-native';
import {refreshEntitlementInBackground} from '../../services/billing/billingWorkflows';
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
    const unsubscribe = context.billing.onChange(() =>
      refreshEntitlementInBackground(context),
    );
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        refreshEntitlementInBackground(context);
      }
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [context]);

  return children;
}
