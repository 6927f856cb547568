import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {useDependencies} from '../../hooks/appContexts';
import type {PlaybackSession} from '../../services/playback/createPlaybackSession';
import type {VideoPlayerProps} from '../../types/playback';
import {CastPlayer} from './CastPlayer';

interface Props {
  session: PlaybackSession;
  title: string;
}

/** Mounts the one player that the session is using. */
export function VideoOutput({session, title}: Props): ReactElement {
  const {SystemPlayer, VlcPlayer} = useDependencies().playback;
  const {decoder, isCasting, source, isPaused, trackSelection} = useStore(
    session.store,
  );
  const playerProps: VideoPlayerProps = {
    ref: session.attachPlayer,
    source,
    isPaused,
    trackSelection,
    onEvent: session.handleEvent,
  };
  if (isCasting) {
    return <CastPlayer {...playerProps} title={title} />;
  }
  return decoder === 'vlc' ? (
    <VlcPlayer {...playerProps} />
  ) : (
    <SystemPlayer {...playerProps} />
  );
}
