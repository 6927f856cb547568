import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlaylistFailure} from '../../types/playlist';
import {Notice} from '../feedback/Notice';

const HTTP_STATUS_HINTS: Record<number, 'unauthorizedHint' | 'notFoundHint'> = {
  401: 'unauthorizedHint',
  403: 'unauthorizedHint',
  404: 'notFoundHint',
};

interface Props {
  failure: PlaylistFailure | null | undefined;
}

export function PlaylistFailureNotice({failure}: Props): ReactElement | null {
  const {t} = useTranslation('playlists');
  if (!failure || failure.code === 'canceled') {
    return null;
  }
  if (failure.code === 'httpStatus') {
    const {statusCode} = failure;
    return (
      <Notice
        status="error"
        title={t('failures.httpStatus.title', {statusCode})}
        message={t(
          `failures.httpStatus.${HTTP_STATUS_HINTS[statusCode] ?? 'hint'}`,
        )}
      />
    );
  }
  return (
    <Notice
      status="error"
      title={t(`failures.${failure.code}.title`)}
      message={t(`failures.${failure.code}.hint`)}
    />
  );
}
