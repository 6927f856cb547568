import {convertCuratedRecord} from '../curated';
import type {SourceTitle} from '../sourceTitle';
import {suspectAdultCasts} from './suspectAdultCasts';

const ADULT_CAST = ['A', 'B', 'C'];

function createTitle(
  cast: string[],
  adultContent: SourceTitle['adultContent'],
) {
  const record = {kind: 'movie', title: 'Harbor', year: 1975, cast} as const;
  return {...convertCuratedRecord(record), adultContent};
}

function assessUnlabeledTitles(cast: string[], titleCount = 1) {
  const titles = suspectAdultCasts([
    ...Array(2).fill(createTitle(ADULT_CAST, 'confirmed')),
    ...Array(titleCount).fill(createTitle(cast, 'unknown')),
  ]);
  return titles.at(-1)?.adultContent;
}

test('a cast of adult performers makes a title suspected', () => {
  expect(assessUnlabeledTitles(ADULT_CAST)).toBe('suspected');
});

test('two adult performers are too few', () => {
  expect(assessUnlabeledTitles(['A', 'B'])).toBe('unknown');
});

test('adult performers in a larger cast are ignored', () => {
  const cast = [...ADULT_CAST, 'D', 'E', 'F', 'G'];
  expect(assessUnlabeledTitles(cast)).toBe('unknown');
});

test('performers with mostly other credits are ignored', () => {
  expect(assessUnlabeledTitles(ADULT_CAST, 3)).toBe('unknown');
});
