import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import {SkeletonRows} from './Skeleton';

interface Props {
  query: {isError: boolean; refetch: () => Promise<unknown>};
  skeleton?: ReactElement;
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
}: Props): ReactElement {
  const {t} = useTranslation();
  if (!query.isError) {
    return skeleton;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('errors.loadTitle')}
      message={t('errors.loadMessage')}
      action={{label: t('actions.retry'), onPress: () => void query.refetch()}}
    />
  );
}
