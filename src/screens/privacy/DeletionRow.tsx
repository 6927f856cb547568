import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/controls/ListRow';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {
  type DeletionScope,
  useDataDeletion,
} from '../../hooks/privacy/useDataDeletion';

const ICONS = {history: 'history', allData: 'delete-forever'} as const;

export function DeletionRow({scope}: {scope: DeletionScope}): ReactElement {
  const {t} = useTranslation('privacy');
  const [isConfirming, setIsConfirming] = useState(false);
  const {startDeletion, isDeleting} = useDataDeletion(scope);
  return (
    <>
      <ListRow
        icon={ICONS[scope]}
        label={t(`deletion.${scope}.label`)}
        labelColor={scope === 'allData' ? 'error' : 'primary'}
        description={
          isDeleting
            ? t('deletion.inProgress')
            : t(`deletion.${scope}.description`)
        }
        accessory={null}
        disabled={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={ICONS[scope]}
        title={t(`deletion.${scope}.title`)}
        message={t(`deletion.${scope}.message`)}
        confirmLabel={t(`deletion.${scope}.confirm`)}
        onConfirm={() => {
          setIsConfirming(false);
          startDeletion();
        }}
      />
    </>
  );
}
