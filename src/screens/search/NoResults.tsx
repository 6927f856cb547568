import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useAnnouncement} from '../../hooks/accessibility';

export function NoResults({query}: {query: string}): ReactElement {
  const {t} = useTranslation('search');
  useAnnouncement(t('noResultsTitle'));
  return (
    <EmptyState
      icon="magnify-close"
      title={t('noResultsTitle')}
      message={t('noResultsMessage', {query})}
    />
  );
}
