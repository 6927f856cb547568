import {FakeClock} from '../../../test/fakes/FakeClock';
import {createProgressTracker} from './createProgressTracker';

const STORED_PROGRESS = {positionSec: 300, durationSec: 1000, isWatched: false};

function startTracker({startOver = false} = {}) {
  const clock = new FakeClock();
  const savedPositions: number[] = [];
  const tracker = createProgressTracker({
    clock,
    startOver,
    readProgress: () => STORED_PROGRESS,
    writeProgress: progress => savedPositions.push(progress.positionSec),
  });
  return {
    clock,
    tracker,
    savedPositions,
    startPositionSec: tracker.beginStream(),
    reportPosition: (positionSec: number, durationSec = 1000) =>
      tracker.reportTimeline({positionSec, durationSec}),
  };
}

test('starts at the stored position', () => {
  expect(startTracker().startPositionSec).toBe(300);
});

test('starts at zero with startOver', () => {
  expect(startTracker({startOver: true}).startPositionSec).toBe(0);
});

test('saves every 10 s from events, without a timer', () => {
  const {clock, reportPosition, savedPositions} = startTracker();
  for (let positionSec = 301; positionSec <= 325; positionSec += 1) {
    clock.setTime(clock.now() + 1000);
    reportPosition(positionSec);
  }
  expect(savedPositions).toEqual([310, 320]);
});

test('saves nothing before the resume seek completes', () => {
  const {tracker, reportPosition, savedPositions} = startTracker();
  reportPosition(0.5);
  tracker.saveProgress();
  expect(savedPositions).toEqual([]);
});

test('accepts a resume seek that ends at an earlier key frame', () => {
  const {tracker, reportPosition, savedPositions} = startTracker();
  reportPosition(292);
  tracker.saveProgress();
  expect(savedPositions).toEqual([292]);
});

test('displays but does not save a stream that ignored the resume seek', () => {
  const {tracker, reportPosition, savedPositions} = startTracker();
  reportPosition(200);
  tracker.saveProgress();
  expect(tracker.timelineStore.getState().positionSec).toBe(200);
  expect(savedPositions).toEqual([]);
});

test.each([100, 290, 310, 700])(
  'ignores an event from before a seek to %i s',
  targetSec => {
    const {tracker, reportPosition} = startTracker();
    reportPosition(300);
    tracker.beginSeek(targetSec);
    reportPosition(300.5);
    expect(tracker.timelineStore.getState().positionSec).toBe(targetSec);
  },
);

test('saves the target of a seek that has not completed', () => {
  const {tracker, savedPositions} = startTracker();
  tracker.beginSeek(700);
  tracker.saveProgress();
  expect(savedPositions).toEqual([700]);
});

test.each([
  [-5, 0],
  [1005, 999],
])('limits a seek to %i s to %i s', (positionSec, expectedSec) => {
  expect(startTracker().tracker.beginSeek(positionSec)).toBe(expectedSec);
});

test('reopens a finished stream before its end', () => {
  const {tracker, reportPosition} = startTracker();
  reportPosition(1000);
  expect(tracker.beginStream()).toBe(999);
});

test('does not rewrite an unchanged position', () => {
  const {tracker, reportPosition, savedPositions} = startTracker();
  reportPosition(400);
  tracker.saveProgress();
  reportPosition(400);
  tracker.saveProgress();
  expect(savedPositions).toEqual([400]);
});

test('an error clip does not change where the next stream starts', () => {
  const {tracker, reportPosition} = startTracker({startOver: true});
  reportPosition(9, 10);
  expect(tracker.beginStream()).toBe(0);
});
