import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {Title} from '../../types/library';
import {useDependencies, useShowToast} from '../appContexts';
import {usePreference} from '../usePreference';
import {useEnrichment} from './enrichmentContext';

export interface DetailsRequest {
  requestDetails: () => void;
  isRequesting: boolean;
  /** The user has chosen to send this title, so its poster may load too. */
  wasRequested: boolean;
}

export function useDetailsRequest(title: Title): DetailsRequest {
  const {t} = useTranslation('titles');
  const {enricher} = useEnrichment();
  const {connectivity} = useDependencies();
  const [isEnrichEnabled] = usePreference('enrichEnabled');
  const showToast = useShowToast();
  const {mutate, isPending, isIdle} = useMutation({
    mutationFn: () => enricher.requestDetails(title),
    onSettled: isCached => {
      if (!isCached) {
        showToast({status: 'error', message: t('metadata.requestFailed')});
      }
    },
  });

  function requestDetails(): void {
    if (!isEnrichEnabled) {
      return;
    }
    if (connectivity.isConnected()) {
      mutate();
    } else {
      showToast({status: 'info', message: t('metadata.offline')});
    }
  }

  return {requestDetails, isRequesting: isPending, wasRequested: !isIdle};
}
