import type {PlaybackFailure} from '../../types/playback';

const STALL_TIMEOUT_MS = 8000;
const RETRY_DELAYS_MS = [2000, 4000, 8000, 16_000, 30_000];
/** Playback of this length resets retryCount. */
const HEALTHY_DURATION_MS = 30_000;

export const MAX_RETRY_COUNT = RETRY_DELAYS_MS.length;

export interface RetryState {
  /** The stream is open while loading, playing or buffering. */
  phase:
    | 'closed'
    | 'loading'
    | 'playing'
    | 'buffering'
    | 'waiting'
    | 'unavailable';
  /** The number of the current retry; zero for the first load. */
  retryCount: number;
  /** The latest known cause. */
  failure: PlaybackFailure;
  /** True while no data is expected: paused, casting or ended. */
  isSuspended: boolean;
  playingSince: number | null;
  /** The start of a possible stall; null while the player reports 'ready'. */
  inactiveSince: number | null;
  /** Set while waiting. */
  reloadAt: number | null;
}

export type RetryEvent =
  | {type: 'opened' | 'closed' | 'advanced' | 'ready' | 'buffering'}
  | {type: 'suspensionChanged'; isSuspended: boolean}
  | {type: 'failed'; failure: PlaybackFailure}
  /** The time from getRetryDeadline has come. */
  | {type: 'deadlineReached'};

export const INITIAL_RETRY_STATE: RetryState = {
  phase: 'closed',
  retryCount: 0,
  failure: 'unknown',
  isSuspended: false,
  playingSince: null,
  inactiveSince: null,
  reloadAt: null,
};

export function isStreamOpen({phase}: RetryState): boolean {
  return phase === 'loading' || phase === 'playing' || phase === 'buffering';
}

export function isReconnecting({phase, retryCount}: RetryState): boolean {
  return phase === 'waiting' || (phase === 'loading' && retryCount > 0);
}

/** Returns the time of the next reload or stall timeout, if either is pending. */
export function getRetryDeadline(state: RetryState): number | null {
  if (!isStreamOpen(state)) {
    return state.reloadAt;
  }
  return state.isSuspended || state.inactiveSince === null
    ? null
    : state.inactiveSince + STALL_TIMEOUT_MS;
}

export function reduceRetryState(
  state: RetryState,
  event: RetryEvent,
  now: number,
): RetryState {
  const closedState = {...INITIAL_RETRY_STATE, isSuspended: state.isSuspended};
  switch (event.type) {
    case 'opened':
      return startLoading(closedState, now);
    case 'closed':
      return closedState;
    case 'advanced':
      return confirmPlayback(state, now, now);
    case 'ready':
      return confirmPlayback(state, null, now);
    case 'buffering':
      return state.phase === 'playing'
        ? {
            ...state,
            phase: 'buffering',
            inactiveSince: state.inactiveSince ?? now,
          }
        : state;
    case 'suspensionChanged':
      return changeSuspension(state, event.isSuspended, now);
    case 'failed':
      return countFailure(state, event.failure, now);
    case 'deadlineReached':
      return state.phase === 'waiting'
        ? startLoading(state, now)
        : countFailure(state, 'stalled', now);
  }
}

function startLoading(state: RetryState, now: number): RetryState {
  return {...state, phase: 'loading', inactiveSince: now, reloadAt: null};
}

function confirmPlayback(
  state: RetryState,
  inactiveSince: number | null,
  now: number,
): RetryState {
  if (!isStreamOpen(state)) {
    return state;
  }
  const playingSince = state.playingSince ?? now;
  return {...state, phase: 'playing', playingSince, inactiveSince};
}

/** Suspended time counts neither as a stall nor as healthy playback. */
function changeSuspension(
  state: RetryState,
  isSuspended: boolean,
  now: number,
): RetryState {
  if (isSuspended === state.isSuspended) {
    return state;
  }
  return {
    ...state,
    isSuspended,
    retryCount: getEffectiveRetryCount(state, now),
    playingSince: state.playingSince === null ? null : now,
    inactiveSince: state.inactiveSince === null ? null : now,
  };
}

function countFailure(
  state: RetryState,
  failure: PlaybackFailure,
  now: number,
): RetryState {
  if (!isStreamOpen(state)) {
    return state;
  }
  const retryCount = getEffectiveRetryCount(state, now);
  const delayMs = RETRY_DELAYS_MS[retryCount];
  const failedState = {
    ...state,
    failure: failure === 'unknown' && retryCount > 0 ? state.failure : failure,
    playingSince: null,
  };
  if (delayMs === undefined) {
    return {...failedState, phase: 'unavailable'};
  }
  return {
    ...failedState,
    phase: 'waiting',
    retryCount: retryCount + 1,
    reloadAt: now + delayMs,
  };
}

function getEffectiveRetryCount(state: RetryState, now: number): number {
  const {isSuspended, playingSince, inactiveSince, retryCount} = state;
  const isHealthy =
    !isSuspended &&
    playingSince !== null &&
    (inactiveSince ?? now) - playingSince >= HEALTHY_DURATION_MS;
  return isHealthy ? 0 : retryCount;
}
