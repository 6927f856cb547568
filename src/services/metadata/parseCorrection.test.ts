import {parseCorrection} from './parseCorrection';

test.each([
  [' Heat ', ' 1995', 1995],
  ['Heat', ' ', null],
])('accepts title %j and year %j', (titleText, yearText, year) => {
  expect(parseCorrection(titleText, yearText).correction).toEqual({
    type: 'replaced',
    title: 'Heat',
    year,
  });
});

test('rejects a blank title', () => {
  expect(parseCorrection(' ', '')).toMatchObject({
    correction: null,
    isTitleValid: false,
  });
});

test.each(['95', '19.5', 'soon', '9999'])('rejects the year %s', yearText => {
  expect(parseCorrection('Heat', yearText)).toMatchObject({
    correction: null,
    isYearValid: false,
  });
});
