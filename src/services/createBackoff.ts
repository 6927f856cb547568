import type {Clock, Unsubscribe} from '../types/device';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;
const MAX_RETRY_AFTER_MS = 24 * 60 * 60_000;

interface Backoff {
  isWaiting: () => boolean;
  recordSuccess: () => void;
  recordFailure: (retryAfterMs: number | null) => void;
  /** Ends the exponential delay. A Retry-After delay stays in effect. */
  resetDelay: () => void;
  cancelTimers: () => void;
}

type TimerName = 'exponential' | 'retryAfter';

/** The delay doubles with each consecutive failure. */
export function createBackoff(clock: Clock, onElapsed: () => void): Backoff {
  const timers = new Map<TimerName, Unsubscribe>();
  let nextDelayMs = INITIAL_DELAY_MS;

  function cancelTimer(name: TimerName): void {
    timers.get(name)?.();
    timers.delete(name);
  }

  function startTimer(name: TimerName, delayMs: number): void {
    cancelTimer(name);
    const cancel = clock.startTimer(() => {
      timers.delete(name);
      onElapsed();
    }, delayMs);
    timers.set(name, cancel);
  }

  return {
    isWaiting: () => timers.size > 0,
    recordSuccess: () => {
      nextDelayMs = INITIAL_DELAY_MS;
    },
    recordFailure: retryAfterMs => {
      if (retryAfterMs !== null) {
        startTimer('retryAfter', Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
      }
      // Concurrent requests that fail together count as one failure.
      if (!timers.has('exponential')) {
        startTimer('exponential', nextDelayMs);
        nextDelayMs = Math.min(nextDelayMs * 2, MAX_DELAY_MS);
      }
    },
    resetDelay: () => {
      cancelTimer('exponential');
      nextDelayMs = INITIAL_DELAY_MS;
    },
    cancelTimers: () => [...timers.keys()].forEach(cancelTimer),
  };
}
