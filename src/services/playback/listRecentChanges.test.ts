import {listRecentChanges} from './listRecentChanges';

test('an episode replaces only the other episodes of its show', () => {
  const recentKeys = [
    'episode:1:harbor:2020::1:1',
    'episode:1:other:2020::1:1',
    'movie:1:harbor:2020:',
  ];
  expect(
    listRecentChanges(recentKeys, 'episode:1:harbor:2020::1:2', 7),
  ).toEqual([
    ['episode:1:harbor:2020::1:1', null],
    ['episode:1:harbor:2020::1:2', {playedAt: 7}],
  ]);
});
