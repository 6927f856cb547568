import {screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';
import {getPlayer, waitForPlayer} from '../support/playerActions';
import {renderMovieGrid} from '../support/titleActions';
import {pressButton} from '../support/userActions';

test('Paywall', async () => {
  const {clock, billing} = await renderMovieGrid({movies: ['Heat (1995)']});
  clock.setTime(clock.now() + 91 * millisecondsInDay);
  await pressButton(/^Heat/);
  await pressButton('Play');
  expect(
    await screen.findByText(/Your 90 free days have ended/),
  ).toBeOnTheScreen();
  expect(getPlayer).toThrow();

  billing.restorableSubscription = billing.createSubscription();
  await pressButton('Restore Purchases');

  const {source} = await waitForPlayer();
  expect(source.url).toBe('http://media.test/movie/0.mp4');
});
