import type {PlayerEventListener} from '../../types/playback';

/** AVPlayer pauses itself within this time before it reports an end or error. */
const AUTOMATIC_PAUSE_WINDOW_MS = 1000;

interface PauseSyncOptions {
  isPaused: boolean;
  sendCommand: (isPaused: boolean) => void;
  onEvent: PlayerEventListener;
}

export interface PauseSync {
  /** Passes the app's state to the native player. */
  requestPaused: (isPaused: boolean) => void;
  /** Passes the native player's state to the app. */
  reportPaused: (isPaused: boolean) => void;
  /** Reverts a native pause that was only the start of an end or error. */
  revertAutomaticPause: () => void;
}

/**
 * Synchronizes a pause state that both the app and the native player can change.
 * A native change is never sent back as a command, which could loop forever.
 */
export function createPauseSync({
  isPaused: isInitiallyPaused,
  sendCommand,
  onEvent,
}: PauseSyncOptions): PauseSync {
  let isNativePaused = isInitiallyPaused;
  let nativePausedAt: number | null = null;

  function reportPaused(isPaused: boolean): void {
    if (isPaused !== isNativePaused) {
      isNativePaused = isPaused;
      nativePausedAt = isPaused ? Date.now() : null;
      onEvent({type: 'pauseChanged', isPaused});
    }
  }

  return {
    requestPaused: isPaused => {
      if (isPaused !== isNativePaused) {
        isNativePaused = isPaused;
        nativePausedAt = null;
        sendCommand(isPaused);
      }
    },
    reportPaused,
    revertAutomaticPause: () => {
      if (
        nativePausedAt !== null &&
        Date.now() - nativePausedAt < AUTOMATIC_PAUSE_WINDOW_MS
      ) {
        reportPaused(false);
      }
    },
  };
}
