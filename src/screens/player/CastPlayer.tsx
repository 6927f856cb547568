import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {useDependencies} from '../../hooks/appContexts';
import type {
  CastStream,
  VideoPlayerProps,
  VideoSource,
} from '../../types/playback';

/** Plays `source` on the connected Cast receiver, and displays nothing. */
export function CastPlayer({
  ref,
  source,
  isPaused,
  onEvent,
  title,
}: VideoPlayerProps & {title: string}): null {
  const {cast} = useDependencies().playback;
  const streamRef = useRef<CastStream | null>(null);
  const loadStream = useEffectEvent((videoSource: VideoSource) =>
    cast.loadStream({source: videoSource, title, isPaused, onEvent}),
  );

  useEffect(() => {
    streamRef.current = source && loadStream(source);
    return () => {
      streamRef.current?.stop();
      streamRef.current = null;
    };
  }, [source]);

  useEffect(() => streamRef.current?.setPaused(isPaused), [isPaused]);

  useImperativeHandle(ref, () => ({
    seek: positionSec => streamRef.current?.seek(positionSec),
  }));

  return null;
}
