import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/controls/ListRow';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {useShowToast} from '../../hooks/appContexts';
import {useClearMetadata} from '../../hooks/metadata/useClearMetadata';

export function ClearCacheRow(): ReactElement {
  const {t} = useTranslation('titles');
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate: clearCache, isPending} = useMutation({
    mutationFn: useClearMetadata(),
    onSuccess: () =>
      showToast({status: 'success', message: t('clearCache.done')}),
    onError: () =>
      showToast({status: 'error', message: t('clearCache.failed')}),
  });
  return (
    <>
      <ListRow
        icon="broom"
        label={t('clearCache.label')}
        description={t('clearCache.description')}
        accessory={null}
        disabled={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="broom"
        title={t('clearCache.title')}
        message={t('clearCache.message')}
        confirmLabel={t('clearCache.confirm')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          clearCache();
        }}
      />
    </>
  );
}
