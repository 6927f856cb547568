import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Clock} from '../../types/device';
import type {Timeline} from '../../types/playback';
import type {Progress} from '../../types/records';
import {
  applyPosition,
  getResumePositionSec,
  isErrorClip,
} from './progressRules';

const SAVE_INTERVAL_MS = 10_000;
/** A decoder can seek to a key frame this far before the requested position. */
const SEEK_TOLERANCE_SEC = 15;
/** Events from before a seek report at most this much past its origin. */
const STALE_EVENT_RANGE_SEC = 3;
/** The last reported position of a complete stream is this close to its end. */
const END_TOLERANCE_SEC = 15;
/** A stream that opens at its very end plays nothing, which counts as a failure. */
const END_MARGIN_SEC = 1;

interface Seek {
  originSec: number;
  targetSec: number;
}

interface ProgressTrackerOptions {
  clock: Clock;
  startOver: boolean;
  readProgress: () => Progress | undefined;
  writeProgress: (progress: Progress) => void;
}

export interface ProgressTracker {
  /** The values for the seek bar. They change with every progress event. */
  timelineStore: StoreApi<Timeline>;
  /** Returns the start position of a new stream, and awaits its resume seek. */
  beginStream: () => number;
  /** Returns the target: positionSec, limited to the stream's duration. */
  beginSeek: (positionSec: number) => number;
  reportTimeline: (timeline: Timeline) => void;
  /** True when a stream that ends now has not delivered all of its content. */
  hasRemainingContent: () => boolean;
  saveProgress: () => void;
}

function clampPosition({positionSec, durationSec}: Timeline): number {
  const maxPositionSec =
    durationSec > 0 ? durationSec - END_MARGIN_SEC : Infinity;
  return Math.max(0, Math.min(positionSec, maxPositionSec));
}

function isSeekComplete(
  {originSec, targetSec}: Seek,
  positionSec: number,
): boolean {
  const midpointSec = (originSec + targetSec) / 2;
  return targetSec < originSec
    ? positionSec <= midpointSec
    : positionSec >= Math.max(midpointSec, targetSec - SEEK_TOLERANCE_SEC);
}

/** Keeps the position of one movie or episode across its streams, and saves it. */
export function createProgressTracker({
  clock,
  startOver,
  readProgress,
  writeProgress,
}: ProgressTrackerOptions): ProgressTracker {
  /** Excludes error clips and positions from before a seek has completed. */
  let resumePoint: Timeline = {
    positionSec: startOver ? 0 : getResumePositionSec(readProgress()),
    durationSec: readProgress()?.durationSec ?? 0,
  };
  let savedPositionSec = resumePoint.positionSec;
  let savedAt = clock.now();
  let pendingSeek: Seek | null = null;
  const timelineStore = createStore(() => resumePoint);

  function updateResumePoint({positionSec, durationSec}: Timeline): void {
    if (!isErrorClip(durationSec, resumePoint.durationSec)) {
      resumePoint = {
        positionSec,
        durationSec: durationSec || resumePoint.durationSec,
      };
    }
  }

  function saveProgress(): void {
    // Rewriting an unchanged position would override a newer synced record.
    if (resumePoint.positionSec === savedPositionSec) {
      return;
    }
    savedPositionSec = resumePoint.positionSec;
    savedAt = clock.now();
    const progress = applyPosition(readProgress(), resumePoint);
    if (progress) {
      writeProgress(progress);
    }
  }

  function reportTimeline(timeline: Timeline): void {
    if (pendingSeek && !isSeekComplete(pendingSeek, timeline.positionSec)) {
      // A stream that cannot seek plays on, and the seek bar follows it.
      if (
        timeline.positionSec >
        pendingSeek.originSec + STALE_EVENT_RANGE_SEC
      ) {
        timelineStore.setState(timeline);
      }
      return;
    }
    pendingSeek = null;
    timelineStore.setState(timeline);
    updateResumePoint(timeline);
    // Events drive saving, because timers stop in Android Picture in Picture.
    if (Math.abs(clock.now() - savedAt) >= SAVE_INTERVAL_MS) {
      saveProgress();
    }
  }

  return {
    timelineStore,
    beginStream: () => {
      const targetSec = clampPosition(resumePoint);
      pendingSeek = {originSec: 0, targetSec};
      timelineStore.setState(resumePoint);
      return targetSec;
    },
    beginSeek: positionSec => {
      const {positionSec: originSec, durationSec} = timelineStore.getState();
      const targetSec = clampPosition({positionSec, durationSec});
      pendingSeek = {originSec, targetSec};
      timelineStore.setState({positionSec: targetSec});
      updateResumePoint(timelineStore.getState());
      return targetSec;
    },
    reportTimeline,
    hasRemainingContent: () =>
      resumePoint.positionSec < resumePoint.durationSec - END_TOLERANCE_SEC,
    saveProgress,
  };
}
