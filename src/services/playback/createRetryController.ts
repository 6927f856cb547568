import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Clock, Unsubscribe} from '../../types/device';
import type {PlaybackFailure} from '../../types/playback';
import {
  getRetryDeadline,
  INITIAL_RETRY_STATE,
  isStreamOpen,
  reduceRetryState,
  type RetryEvent,
  type RetryState,
} from './retryMachine';

interface RetryOptions {
  clock: Clock;
  /** The stream failed or stalled, and must be closed. */
  onFailure: (failure: PlaybackFailure) => void;
  /** The backoff has elapsed, and the stream must be opened. */
  onReload: () => void;
}

export interface RetryController {
  store: StoreApi<RetryState>;
  dispatch: (event: RetryEvent) => void;
}

/** Runs the retry state machine with one timer for its deadline. */
export function createRetryController({
  clock,
  onFailure,
  onReload,
}: RetryOptions): RetryController {
  const store = createStore(() => INITIAL_RETRY_STATE);
  let cancelTimer: Unsubscribe | undefined;

  function dispatch(event: RetryEvent): void {
    const previousState = store.getState();
    const state = reduceRetryState(previousState, event, clock.now());
    store.setState(state);

    cancelTimer?.();
    const deadline = getRetryDeadline(state);
    if (deadline !== null) {
      cancelTimer = clock.startTimer(
        () => dispatch({type: 'deadlineReached'}),
        deadline - clock.now(),
      );
    }

    const hasFailed =
      state.phase === 'waiting' || state.phase === 'unavailable';
    if (hasFailed && isStreamOpen(previousState)) {
      onFailure(state.failure);
    } else if (event.type === 'deadlineReached') {
      onReload();
    }
  }

  return {store, dispatch};
}
