import {
  applyPosition,
  applyWatchedMark,
  canResume,
  getProgressFraction,
} from './progressRules';

function createProgress(positionSec: number, isWatched = false) {
  return {positionSec, durationSec: 1000, isWatched};
}

describe('canResume', () => {
  test.each([
    ['no progress', undefined, false],
    ['exactly 30 s', createProgress(30), false],
    ['over 30 s', createProgress(30.5), true],
    ['a watched item', createProgress(950, true), false],
  ])('%s', (_, progress, expected) => {
    expect(canResume(progress)).toBe(expected);
  });
});

describe('getProgressFraction', () => {
  test.each([
    ['no progress', undefined, 0],
    ['a partly played item', createProgress(250), 0.25],
    [
      'an unplayed item marked watched',
      {positionSec: 0, durationSec: 0, isWatched: true},
      1,
    ],
  ])('%s', (_, progress, expected) => {
    expect(getProgressFraction(progress)).toBe(expected);
  });
});

describe('applyPosition', () => {
  test.each([
    [899, false],
    [900, true],
  ])('at %i s of 1000 s, isWatched is %s', (positionSec, isWatched) => {
    expect(applyPosition(undefined, {positionSec, durationSec: 1000})).toEqual(
      createProgress(positionSec, isWatched),
    );
  });

  test('stores nothing while the duration is unknown', () => {
    expect(
      applyPosition(undefined, {positionSec: 60, durationSec: 0}),
    ).toBeNull();
  });

  test('stores nothing from a stream under half the stored duration', () => {
    expect(
      applyPosition(createProgress(300), {positionSec: 490, durationSec: 499}),
    ).toBeNull();
  });

  test('keeps the watched mark during the first 30 s of a replay', () => {
    expect(
      applyPosition(createProgress(950, true), createProgress(30)),
    ).toBeNull();
  });

  test('removes the watched mark once a replay passes 30 s', () => {
    expect(
      applyPosition(createProgress(950, true), createProgress(31)),
    ).toEqual(createProgress(31));
  });
});

test('applyWatchedMark keeps the known duration', () => {
  expect(applyWatchedMark(createProgress(300))).toEqual(
    createProgress(1000, true),
  );
});
