import {useImperativeHandle, useState} from 'react';
import {Platform, View} from 'react-native';
import type {
  Decoder,
  PlaybackDependencies,
  ReceiverButtonProps,
  VideoPlayerProps,
} from '../../src/types/playback';
import {FakeCast} from './FakeCast';

export const FAKE_PLAYER_TEST_ID = 'video-player';

/** The props that a fake player received, and the commands that it recorded. */
export interface FakePlayerState extends Omit<VideoPlayerProps, 'ref'> {
  decoder: Decoder;
  lastSeekSec: number | null;
  isInPictureInPicture: boolean;
}

/** Emits nothing by itself; see test/support/playerActions.ts. */
function FakePlayer({ref, ...props}: VideoPlayerProps & {decoder: Decoder}) {
  const [lastSeekSec, setLastSeekSec] = useState<number | null>(null);
  const [isInPictureInPicture, setIsInPictureInPicture] = useState(false);
  useImperativeHandle(ref, () => ({
    seek: setLastSeekSec,
    enterPictureInPicture: () => setIsInPictureInPicture(true),
  }));
  const state: FakePlayerState = {...props, lastSeekSec, isInPictureInPicture};
  return <View testID={FAKE_PLAYER_TEST_ID} {...state} />;
}

function FakeReceiverButton({label}: ReceiverButtonProps) {
  return <View accessible role="button" aria-label={label} />;
}

export function createFakePlayback() {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    SystemPlayer: (props: VideoPlayerProps) => (
      <FakePlayer decoder="system" {...props} />
    ),
    VlcPlayer: (props: VideoPlayerProps) => (
      <FakePlayer decoder="vlc" {...props} />
    ),
    cast: new FakeCast(),
    CastButton: FakeReceiverButton,
    AirPlayButton: Platform.OS === 'ios' ? FakeReceiverButton : null,
  } satisfies PlaybackDependencies;
}
