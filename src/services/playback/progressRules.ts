import type {Progress} from '../../types/records';

const MIN_RESUME_POSITION_SEC = 30;
const WATCHED_FRACTION = 0.9;
/** A stream below this part of the stored duration is a provider's error clip. */
const MIN_DURATION_FRACTION = 0.5;

export function canResume(progress: Progress | undefined): boolean {
  return (
    progress !== undefined &&
    !progress.isWatched &&
    progress.positionSec > MIN_RESUME_POSITION_SEC
  );
}

export function getResumePositionSec(progress: Progress | undefined): number {
  return progress && canResume(progress) ? progress.positionSec : 0;
}

/** Returns the played part, 0 to 1. A watched item counts as complete. */
export function getProgressFraction(progress: Progress | undefined): number {
  if (progress?.isWatched) {
    return 1;
  }
  if (!progress || progress.durationSec === 0) {
    return 0;
  }
  return Math.min(1, progress.positionSec / progress.durationSec);
}

/** Returns the value to store for "Mark watched". */
export function applyWatchedMark(progress: Progress | undefined): Progress {
  const durationSec = progress?.durationSec ?? 0;
  return {positionSec: durationSec, durationSec, isWatched: true};
}

export function hasReachedWatchedPosition(
  positionSec: number,
  durationSec: number,
): boolean {
  return durationSec > 0 && positionSec / durationSec >= WATCHED_FRACTION;
}

/** A duration of zero is unknown, and never identifies an error clip. */
export function isErrorClip(
  durationSec: number,
  expectedDurationSec: number,
): boolean {
  return (
    durationSec > 0 && durationSec < expectedDurationSec * MIN_DURATION_FRACTION
  );
}

/** Returns the value to store for a position, or null to keep storedProgress. */
export function applyPosition(
  storedProgress: Progress | undefined,
  {positionSec, durationSec}: Omit<Progress, 'isWatched'>,
): Progress | null {
  const isReplayStart =
    storedProgress?.isWatched === true &&
    positionSec <= MIN_RESUME_POSITION_SEC;
  if (
    durationSec === 0 ||
    isReplayStart ||
    isErrorClip(durationSec, storedProgress?.durationSec ?? 0)
  ) {
    return null;
  }
  return {
    positionSec: Math.min(positionSec, durationSec),
    durationSec,
    isWatched: hasReachedWatchedPosition(positionSec, durationSec),
  };
}
