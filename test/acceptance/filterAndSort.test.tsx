import {waitFor} from '@testing-library/react-native';
import {
  listCardLabels,
  renderMovieGrid,
  selectSort,
  setMinRating,
} from '../support/titleActions';
import {pressButton} from '../support/userActions';

test('Filter and sort', async () => {
  await renderMovieGrid({
    movies: ['Birch (2002)', 'Cedar (2003)', 'Alder (2001)'],
    records: [
      {title: 'Birch', rating: 6},
      {title: 'Cedar', rating: 8.1},
    ],
  });

  await selectSort('Rating');
  await waitFor(() =>
    expect(listCardLabels()).toEqual([
      'Cedar, 2003, Rated 8.1',
      'Birch, 2002, Rated 6.0',
      'Alder, 2001',
    ]),
  );

  await pressButton('Filter');
  await setMinRating(7);
  await pressButton('Show 1 movie');
  await waitFor(() =>
    expect(listCardLabels()).toEqual(['Cedar, 2003, Rated 8.1']),
  );
});
