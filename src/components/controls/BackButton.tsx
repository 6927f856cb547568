import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {IconButton} from './IconButton';

export function BackButton({
  background,
}: {
  background?: 'surface' | 'overlay';
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('actions.back')}
      background={background}
      onPress={() => navigation.goBack()}
    />
  );
}
