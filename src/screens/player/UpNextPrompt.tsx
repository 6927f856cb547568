import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {IconButton} from '../../components/controls/IconButton';
import {useStartPlayback} from '../../hooks/billing/useStartPlayback';
import {useContentHeading} from '../../hooks/playback/useContentHeading';
import type {PlaybackSession} from '../../services/playback/createPlaybackSession';
import {isUpNextDue} from '../../services/playback/nextEpisode';
import type {Episode} from '../../types/library';
import {Banner} from './Banner';

interface Props {
  session: PlaybackSession;
  episode: Episode;
}

export function UpNextPrompt({session, episode}: Props): ReactElement | null {
  const {t} = useTranslation('player');
  const startPlayback = useStartPlayback();
  const {subtitle} = useContentHeading(episode);
  const hasEnded = useStore(session.store, state => state.hasEnded);
  const isDue = useStore(session.timelineStore, isUpNextDue);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!hasEnded && (!isDue || isDismissed)) {
    return null;
  }
  return (
    <Banner title={t('upNext.title')} description={subtitle}>
      <IconButton
        icon="skip-next"
        label={t('upNext.play')}
        color="accent"
        onPress={() =>
          session.close(() => startPlayback({contentKey: episode.contentKey}))
        }
      />
      {!hasEnded && (
        <IconButton
          icon="close"
          label={t('upNext.dismiss')}
          background="none"
          onPress={() => setIsDismissed(true)}
        />
      )}
    </Banner>
  );
}
