import {parseAbstract} from './parseAbstract';

test.each([
  '<a href="https://spam.invalid/">free movie downloads</a> The best of all.',
  'Ein Wärter hütet ein Licht, das seit Jahren kein Schiff mehr braucht.',
])('the abstract %s is not a plot', abstract => {
  expect(parseAbstract(abstract)).toBeNull();
});
