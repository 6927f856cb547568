import {useTranslation} from 'react-i18next';
import {restorePurchases} from '../../services/billing/billingWorkflows';
import {useShowToast} from '../appContexts';
import {useExclusiveMutation} from '../useExclusiveMutation';
import {useBillingContext} from './useBillingContext';

interface RestoreState {
  startRestore: () => void;
  isRestoring: boolean;
}

export function useRestorePurchases(): RestoreState {
  const {t} = useTranslation('subscription');
  const context = useBillingContext();
  const showToast = useShowToast();
  const {provider} = context.billing;

  const {mutate, isPending} = useExclusiveMutation({
    mutationFn: () => restorePurchases(context),
    onSuccess: outcome => {
      if (outcome === 'restored') {
        showToast({status: 'success', message: t('restored')});
      } else if (outcome === 'notFound') {
        showToast({status: 'error', message: t(`${provider}.notFound`)});
      }
    },
    onError: () =>
      showToast({status: 'error', message: t(`${provider}.unreachable`)}),
  });
  return {startRestore: () => mutate(), isRestoring: isPending};
}
