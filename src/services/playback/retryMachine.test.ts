import {
  getRetryDeadline,
  INITIAL_RETRY_STATE,
  isReconnecting,
  reduceRetryState,
  type RetryEvent,
} from './retryMachine';

type Step = [timeMs: number, event: RetryEvent];

const ADVANCED: RetryEvent = {type: 'advanced'};
const READY: RetryEvent = {type: 'ready'};
const BUFFERING: RetryEvent = {type: 'buffering'};
const FAILED: RetryEvent = {type: 'failed', failure: 'network'};
const DEADLINE: RetryEvent = {type: 'deadlineReached'};
const PAUSED: RetryEvent = {type: 'suspensionChanged', isSuspended: true};
const RESUMED: RetryEvent = {type: 'suspensionChanged', isSuspended: false};
const FIRST_RETRY: Step[] = [
  [0, FAILED],
  [2000, DEADLINE],
];

/** Opens a stream at time zero and applies `steps`. */
function runSteps(...steps: Step[]) {
  return steps.reduce(
    (state, [timeMs, event]) => reduceRetryState(state, event, timeMs),
    reduceRetryState(INITIAL_RETRY_STATE, {type: 'opened'}, 0),
  );
}

function failAfterRetries(retryCount: number) {
  return runSteps(...Array(retryCount).fill(FIRST_RETRY).flat(), [0, FAILED]);
}

describe('the stall deadline', () => {
  test.each<[string, Step[], number | null]>([
    ['is 8 s after a load starts', [], 8000],
    ['is 8 s after the position last changed', [[5000, ADVANCED]], 13_000],
    ['is absent while the player is ready', [[5000, READY]], null],
    [
      'is 8 s after buffering starts',
      [
        [0, READY],
        [60_000, BUFFERING],
      ],
      68_000,
    ],
    [
      'is not extended by buffering events',
      [
        [0, ADVANCED],
        [7000, BUFFERING],
      ],
      8000,
    ],
    [
      'is absent while suspended',
      [
        [0, ADVANCED],
        [1000, PAUSED],
      ],
      null,
    ],
    [
      'restarts when playback resumes',
      [
        [0, ADVANCED],
        [1000, PAUSED],
        [60_000, RESUMED],
      ],
      68_000,
    ],
    ['is absent after closing', [[0, {type: 'closed'}]], null],
  ])('%s', (_, steps, expectedDeadline) => {
    expect(getRetryDeadline(runSteps(...steps))).toBe(expectedDeadline);
  });
});

test('a stall starts the first retry', () => {
  expect(runSteps([8000, DEADLINE])).toMatchObject({
    phase: 'waiting',
    retryCount: 1,
    failure: 'stalled',
  });
});

test('reloads after 2, 4, 8, 16 and 30 s', () => {
  const delaysMs = [0, 1, 2, 3, 4].map(failAfterRetries).map(getRetryDeadline);
  expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 30_000]);
});

test('stops when the fifth retry fails', () => {
  const state = failAfterRetries(5);
  expect(state.phase).toBe('unavailable');
  expect(getRetryDeadline(state)).toBeNull();
});

test('several errors from one load use one retry', () => {
  expect(runSteps([0, FAILED], [10, FAILED]).retryCount).toBe(1);
});

test('an unknown cause does not replace a known one', () => {
  const state = runSteps(...FIRST_RETRY, [
    3000,
    {type: 'failed', failure: 'unknown'},
  ]);
  expect(state.failure).toBe('network');
});

test('reconnecting lasts until the reloaded stream plays', () => {
  expect(isReconnecting(runSteps(...FIRST_RETRY))).toBe(true);
  expect(isReconnecting(runSteps(...FIRST_RETRY, [3000, ADVANCED]))).toBe(
    false,
  );
});

describe('the failure after a successful retry', () => {
  test.each<[string, Step[], number]>([
    [
      'is retry 1 after 30 s of playback',
      [
        [2000, READY],
        [32_000, FAILED],
      ],
      1,
    ],
    [
      'is retry 2 after less',
      [
        [2000, READY],
        [31_999, FAILED],
      ],
      2,
    ],
    [
      'does not count the stall as playback',
      [
        [2000, ADVANCED],
        [27_000, ADVANCED],
        [35_000, DEADLINE],
      ],
      2,
    ],
    [
      'does not count a pause as playback',
      [
        [2000, READY],
        [3000, PAUSED],
        [90_000, RESUMED],
        [91_000, FAILED],
      ],
      2,
    ],
    [
      'counts playback from before a pause',
      [
        [2000, READY],
        [40_000, PAUSED],
        [90_000, RESUMED],
        [91_000, FAILED],
      ],
      1,
    ],
  ])('%s', (_, steps, expectedRetryCount) => {
    expect(runSteps(...FIRST_RETRY, ...steps).retryCount).toBe(
      expectedRetryCount,
    );
  });
});
