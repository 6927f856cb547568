import type {PlayerEventListener} from '../../types/playback';

interface TimelineReporter {
  reportPosition: (
    positionSec: number | null,
    durationSec: number | undefined,
  ) => void;
  /** True once the position has changed since the last reset. */
  hasAdvanced: () => boolean;
  /** Call it at a seek or load, whose position jump is not playback. */
  reset: () => void;
}

/** Players report an unknown time as null, a negative number, NaN or Infinity. */
function isKnownTime(timeSec: number | null | undefined): timeSec is number {
  return typeof timeSec === 'number' && timeSec >= 0 && timeSec < Infinity;
}

/** Emits 'progress' for each valid position, and calls onAdvance for a change. */
export function createTimelineReporter(
  onEvent: PlayerEventListener,
  onAdvance?: () => void,
): TimelineReporter {
  let previousPositionSec: number | null = null;
  let hasAdvanced = false;
  return {
    reportPosition: (positionSec, durationSec) => {
      if (!isKnownTime(positionSec)) {
        return;
      }
      if (previousPositionSec !== null && positionSec !== previousPositionSec) {
        hasAdvanced = true;
        onAdvance?.();
      }
      previousPositionSec = positionSec;
      onEvent({
        type: 'progress',
        timeline: {
          positionSec,
          durationSec: isKnownTime(durationSec) ? durationSec : 0,
        },
      });
    },
    hasAdvanced: () => hasAdvanced,
    reset: () => {
      previousPositionSec = null;
      hasAdvanced = false;
    },
  };
}
