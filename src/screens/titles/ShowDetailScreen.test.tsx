import {screen} from '@testing-library/react-native';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {
  closePlayer,
  playToPosition,
  waitForPlayer,
} from '../../../test/support/playerActions';
import {renderAppWithPlaylist} from '../../../test/support/renderApp';
import {pressButton, selectTab} from '../../../test/support/userActions';

const EPISODES = [
  'Harbor S01E01 Arrival',
  'Harbor S01E02 Low Water',
  'Harbor S02E01 Thaw',
  'Harbor S00E01 Bloopers',
];

async function openShow(episodes = EPISODES) {
  await renderAppWithPlaylist(buildPlaylist({episodes}));
  await selectTab('Shows');
  await pressButton('Harbor');
  await screen.findByText(/^Next Episode/);
}

async function selectEpisodeOption(episodeName: string, option: string) {
  await pressButton(`Options for ${episodeName}`);
  await pressButton(option);
}

test('lists Specials after the regular seasons', async () => {
  await openShow();

  const tabs = screen.getAllByRole('tab', {name: /^(Season|Specials)/});

  expect(tabs.map(tab => tab.props.accessibilityLabel)).toEqual([
    'Season 1',
    'Season 2',
    'Specials',
  ]);
});

test('a show without details offers "Wrong match?" above its episodes', async () => {
  await openShow();

  const [firstButton] = screen.getAllByRole('button', {
    name: /^(Wrong match|Episode 1)/,
  });

  expect(firstButton).toHaveAccessibleName('Wrong match?');
});

test('the segments of an episode have separate numbers', async () => {
  await openShow(['Harbor S01E05a Ebb', 'Harbor S01E05b Flood']);

  expect(screen.getByText('E5a')).toBeOnTheScreen();
  expect(screen.getByText('E5b')).toBeOnTheScreen();
});

test('plays an episode of the selected season', async () => {
  await openShow();

  await selectTab('Season 2');
  await pressButton('Episode 1, Thaw');

  expect((await waitForPlayer()).source.url).toBe(
    'http://media.test/series/2.mp4',
  );
});

test('Next Episode resumes an episode in progress', async () => {
  await openShow();
  await pressButton('Next Episode · S1 E1');
  await playToPosition({positionSec: 600, durationSec: 2400});
  await closePlayer();
  await screen.findByRole('button', {name: 'Episode 1, Arrival, 30 min left'});

  await pressButton('Next Episode · S1 E1');

  expect((await waitForPlayer()).source.startPositionSec).toBe(600);
});

test('Mark previous episodes watched covers earlier seasons but no special', async () => {
  await openShow();
  await selectTab('Season 2');

  await selectEpisodeOption('Thaw', 'Mark previous episodes watched');

  await screen.findByText('Next Episode · S2 E1');
  await selectTab('Specials');
  expect(await screen.findByLabelText('Episode 1, Bloopers')).toBeOnTheScreen();
});

test('Mark unwatched makes the episode the next one again', async () => {
  await openShow();
  await selectEpisodeOption('Arrival', 'Mark watched');
  await screen.findByText('Next Episode · S1 E2');

  await selectEpisodeOption('Arrival', 'Mark unwatched');

  expect(await screen.findByText('Next Episode · S1 E1')).toBeOnTheScreen();
});

test('Rewatch plays the first episode from the beginning', async () => {
  await openShow(EPISODES.slice(0, 2));
  await selectEpisodeOption('Arrival', 'Mark watched');
  await selectEpisodeOption('Low Water', 'Mark watched');

  await pressButton('Rewatch');

  expect((await waitForPlayer()).source).toMatchObject({
    url: 'http://media.test/series/0.mp4',
    startPositionSec: 0,
  });
});

test('mounts only the first rows of a season with 1,000 episodes', async () => {
  await openShow(
    Array.from({length: 1000}, (_, index) => `Harbor S01E${index}`),
  );

  const rows = await screen.findAllByLabelText(/^Episode \d+$/);

  expect(rows.length).toBeLessThan(50);
});
