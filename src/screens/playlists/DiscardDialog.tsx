import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {useRootNavigation} from '../../hooks/useRootNavigation';

interface Props {
  hasChanges: boolean;
  onDiscard?: () => void;
}

/** Asks before going back from a form. A saved form leaves with `popTo`. */
export function DiscardDialog({hasChanges, onDiscard}: Props): ReactElement {
  const {t} = useTranslation('playlists');
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({data: {action}}) => {
    if (action.type === 'POP_TO') {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function discardChanges(): void {
    setBlockedAction(undefined);
    onDiscard?.();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== undefined}
      icon="pencil-off-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
