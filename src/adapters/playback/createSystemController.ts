import type {VideoRef} from 'react-native-video';
import type {
  PlayerEventListener,
  VideoPlayerHandle,
} from '../../types/playback';
import {createPauseSync} from './createPauseSync';
import {PHONE_PLATFORM} from './phonePlatform';
import {
  createAvPlayerEvents,
  createExoPlayerEvents,
  type SystemEvents,
} from './systemEvents';

interface SystemController extends SystemEvents {
  attachVideo: (video: VideoRef | null) => void;
  requestPaused: (isPaused: boolean) => void;
  handle: VideoPlayerHandle;
}

/** The commands and event handlers of one react-native-video view. */
export function createSystemController(
  isInitiallyPaused: boolean,
  onEvent: PlayerEventListener,
): SystemController {
  let video: VideoRef | null = null;
  const pauseSync = createPauseSync({
    isPaused: isInitiallyPaused,
    // Commands work in Android Picture in Picture, where props are not mounted.
    sendCommand: isPaused => (isPaused ? video?.pause() : video?.resume()),
    onEvent,
  });
  const {handlers, resetPosition} =
    PHONE_PLATFORM === 'android'
      ? createExoPlayerEvents(onEvent, pauseSync)
      : createAvPlayerEvents(onEvent, pauseSync);

  return {
    attachVideo: videoRef => {
      video = videoRef;
    },
    requestPaused: pauseSync.requestPaused,
    resetPosition,
    handle: {
      seek: positionSec => {
        resetPosition();
        video?.seek(positionSec);
      },
      enterPictureInPicture: () => video?.enterPictureInPicture(),
    },
    handlers: {
      ...handlers,
      onAudioBecomingNoisy: () =>
        onEvent({type: 'pauseChanged', isPaused: true}),
      // On Android, the library keeps playing through a phone call or an alarm.
      onAudioFocusChanged: ({hasAudioFocus}) => {
        if (!hasAudioFocus) {
          onEvent({type: 'pauseChanged', isPaused: true});
        }
      },
      onRestoreUserInterfaceForPictureInPictureStop: () =>
        video?.restoreUserInterfaceForPictureInPictureStopCompleted(true),
      // The answer above is a prop, so it reaches iOS again only after a reset.
      onPictureInPictureStatusChanged: ({isActive}) => {
        if (isActive && PHONE_PLATFORM === 'ios') {
          video?.restoreUserInterfaceForPictureInPictureStopCompleted(false);
        }
      },
    },
  };
}
