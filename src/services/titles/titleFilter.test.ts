import {
  countActiveCriteria,
  EMPTY_FILTER,
  setYearBound,
  toggleGenre,
} from './titleFilter';

test('a year range counts as one criterion', () => {
  expect(
    countActiveCriteria({...EMPTY_FILTER, minYear: 1990, maxYear: 2000}),
  ).toBe(1);
});

test('the group of ungrouped titles counts as a criterion', () => {
  expect(countActiveCriteria({...EMPTY_FILTER, group: ''})).toBe(1);
});

test('toggling a selected genre removes only that genre', () => {
  const filter = {...EMPTY_FILTER, genres: ['Crime', 'Drama']};

  expect(toggleGenre(filter, 'Crime').genres).toEqual(['Drama']);
});

test('a bound that passes the other bound moves it', () => {
  const filter = {...EMPTY_FILTER, maxYear: 2000};

  expect(setYearBound(filter, 'minYear', 2010)).toMatchObject({
    minYear: 2010,
    maxYear: 2010,
  });
});
