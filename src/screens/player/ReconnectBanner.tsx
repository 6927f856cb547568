import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';
import {useStore} from 'zustand';
import type {PlaybackSession} from '../../services/playback/createPlaybackSession';
import {
  isReconnecting,
  MAX_RETRY_COUNT,
} from '../../services/playback/retryMachine';
import {colors} from '../../themes/theme';
import {Banner} from './Banner';

export function ReconnectBanner({
  session,
}: {
  session: PlaybackSession;
}): ReactElement | null {
  const {t} = useTranslation('player');
  const retryCount = useStore(session.retryStore, retry =>
    isReconnecting(retry) ? retry.retryCount : null,
  );
  if (retryCount === null) {
    return null;
  }
  return (
    <Banner
      isWarning
      icon={
        <ActivityIndicator
          size={18}
          color={colors.accent.warning}
          aria-hidden
        />
      }
      title={t('retry.reconnecting', {
        retryCount,
        maxRetryCount: MAX_RETRY_COUNT,
      })}
    />
  );
}
