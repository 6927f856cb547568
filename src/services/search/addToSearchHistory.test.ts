import {addToSearchHistory} from './addToSearchHistory';

test('a query replaces an older one that differs in case or accents', () => {
  const history = [
    {query: 'news', at: 2},
    {query: 'amelie', at: 1},
  ];
  expect(addToSearchHistory(history, {query: 'Amélie', at: 3})).toEqual([
    {query: 'Amélie', at: 3},
    {query: 'news', at: 2},
  ]);
});
