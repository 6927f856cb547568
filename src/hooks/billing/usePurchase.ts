import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {purchaseSubscription} from '../../services/billing/billingWorkflows';
import type {PurchaseOutcome} from '../../types/billing';
import {useExclusiveMutation} from '../useExclusiveMutation';
import {useBillingContext} from './useBillingContext';

interface PurchaseState {
  priceQuery: UseQueryResult<string>;
  startPurchase: () => void;
  isPurchasing: boolean;
  outcome: PurchaseOutcome | 'failed' | undefined;
}

export function usePurchase(): PurchaseState {
  const context = useBillingContext();
  const priceQuery = useQuery({
    queryKey: ['yearlyPrice'],
    queryFn: () => context.billing.getYearlyPrice(),
  });
  const {mutate, isPending, isError, data} = useExclusiveMutation({
    mutationFn: () => purchaseSubscription(context),
  });
  return {
    priceQuery,
    startPurchase: () => mutate(),
    isPurchasing: isPending,
    outcome: isError ? 'failed' : data,
  };
}
