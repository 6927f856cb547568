import {
  act,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import {Dimensions, Platform} from 'react-native';
import Modal from 'react-native-modal';
import {buildPlaylist} from '../support/buildPlaylist';
import {createTestDependencies} from '../support/createTestDependencies';
import {closePlayer, playToPosition} from '../support/playerActions';
import {registerCleanup} from '../support/registerCleanup';
import {renderApp, renderAppWithPlaylist} from '../support/renderApp';
import {enterQuery} from '../support/searchActions';
import {
  performAccessibilityAction,
  pressButton,
  selectTab,
} from '../support/userActions';

const PLAYLIST = buildPlaylist({
  channels: ['Harbor HD', 'Harbor SD'],
  movies: ['Heat (1995)'],
  episodes: ['Haven S01E01', 'Haven S02E01'],
});

async function renderLibrary() {
  const dependencies = createTestDependencies();
  dependencies.metadataClient.addRecord({
    title: 'Heat',
    rating: 8,
    genres: ['Crime'],
    cast: ['A. Actor'],
    trailerUrl: 'https://backend.test/t/heat',
  });
  return renderAppWithPlaylist(PLAYLIST, dependencies);
}

async function playFavoriteMovie() {
  await renderLibrary();
  await selectTab('Movies');
  for (const buttonName of [/^Heat/, 'Favorite', 'Play']) {
    await pressButton(buttonName);
  }
  await playToPosition({positionSec: 60, durationSec: 600});
}

function expectLabeledControls() {
  const controls = screen.root.findAll(
    element =>
      typeof element.type === 'string' &&
      (element.props.onClick ||
        element.props.onAccessibilityAction ||
        element.type === 'TextInput') &&
      !isHiddenFromAccessibility(element),
  );
  const descriptions = controls.map(({type, props}) => ({
    label: props['aria-label'] ?? props.accessibilityLabel,
    role:
      props.role ??
      props.accessibilityRole ??
      // A native text field has its role built in.
      (type === 'TextInput' && 'textbox'),
  }));

  expect(descriptions).not.toEqual([]);
  expect(descriptions.filter(({label, role}) => !label || !role)).toEqual([]);
}

describe('every control has a label and a role', () => {
  test('Welcome', async () => {
    await renderApp();

    expectLabeledControls();
  });

  test.each([
    ['Channels', 'Channels', [], 'All channels'],
    ['the channel list', 'Channels', ['All channels'], /^Harbor/],
    ['the quality sheet', 'Channels', ['All channels', /^Harbor/], /^HD,/],
    [
      'the live player',
      'Channels',
      ['All channels', /^Harbor/, /^HD,/],
      'Close player',
    ],
    ['Movies', 'Movies', [], /^Heat/],
    ['the filter sheet', 'Movies', ['Filter'], 'Minimum rating'],
    ['the sort sheet', 'Movies', [/^Sort:/], 'Recently added'],
    ['Movie Detail', 'Movies', [/^Heat/], 'Trailer'],
    ['Wrong match', 'Movies', [/^Heat/, 'Wrong match?'], 'Find details'],
    [
      'the track sheet',
      'Movies',
      [/^Heat/, 'Play', 'Audio and subtitles'],
      /^VLC/,
    ],
    ['Shows', 'Shows', [], /^Haven/],
    ['Show Detail', 'Shows', [/^Haven/], 'Season 2'],
    ['the episode sheet', 'Shows', [/^Haven/, /^Options for/], 'Close'],
    ['Settings', 'Settings', [], 'Cloud Sync'],
    ['Add Playlist', 'Settings', ['Add Playlist'], 'Playlist URL'],
    ['Playlist Detail', 'Settings', ['Library'], 'Edit'],
    ['the delete dialog', 'Settings', ['Library', 'Delete'], 'Delete playlist'],
    ['Edit Playlist', 'Settings', ['Library', 'Edit'], 'Save'],
    ['Paywall', 'Settings', ['Free trial'], 'Terms of Use'],
    ['Backup', 'Settings', ['Backup and restore'], 'Save backup file'],
    ['Privacy', 'Settings', ['Privacy and data'], /^Erase all data/],
    ['About', 'Settings', ['About'], 'Open-source licenses'],
    ['Licenses', 'Settings', ['About', 'Open-source licenses'], 'Back'],
  ])('%s', async (_, tabName, buttonNames, expectedLabel) => {
    await renderLibrary();

    await selectTab(tabName);
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }
    await screen.findByLabelText(expectedLabel);

    expectLabeledControls();
  });

  test('the movie player', async () => {
    await playFavoriteMovie();

    expectLabeledControls();
  });

  test.each(['Favorites', 'Recents'])('%s', async tabName => {
    await playFavoriteMovie();
    await closePlayer();
    await pressButton('Back');

    await selectTab(tabName);
    await screen.findByLabelText('Play Heat');

    expectLabeledControls();
  });

  test.each([
    ['Search suggestions', []],
    ['Search results', ['See all results']],
  ])('%s', async (_, buttonNames) => {
    await renderLibrary();
    await pressButton('Search');

    await enterQuery('ha');
    await Promise.all(buttonNames.map(pressButton));
    await screen.findByLabelText(/^Haven/);

    expectLabeledControls();
  });
});

describe('screen readers', () => {
  test('the seek bar has the adjustable trait', async () => {
    await playFavoriteMovie();

    const slider = screen.getByLabelText('Seek bar');
    expect(slider).toHaveProp('accessibilityRole', 'adjustable');
    expect(slider).not.toHaveProp('role');
  });

  test('the minimum rating is adjusted in steps from zero', async () => {
    await renderLibrary();
    await selectTab('Movies');
    await pressButton('Filter');
    const slider = await screen.findByLabelText('Minimum rating');

    for (const actionName of ['decrement', 'increment']) {
      await performAccessibilityAction(slider, actionName);
    }

    expect(slider).toHaveAccessibilityValue({text: '0.5 and up'});
  });

  test('a tab states its role as a value on iOS only', async () => {
    await renderLibrary();

    const {props} = screen.getByRole('tab', {name: 'Movies'});
    expect(props.accessibilityValue.text).toBe(
      Platform.select({ios: 'Tab, 2 of 6'}),
    );
  });
});

describe('reduced motion', () => {
  async function renderWithReducedMotion() {
    const {accessibility} = await renderLibrary();
    await act(async () => accessibility.reducedMotion.setEnabled(true));
  }

  test('screens fade', async () => {
    await renderWithReducedMotion();

    const [stack] = screen.root.findAll(element => element.props.screenOptions);
    expect(stack.props.screenOptions.animation).toBe('fade');
  });

  test('sheets fade', async () => {
    await renderWithReducedMotion();

    await pressButton('All channels');
    await pressButton(/^Harbor/);
    await screen.findByText('Choose a quality');

    expect(screen.UNSAFE_getByType(Modal).props.animationIn).toBe('fadeIn');
  });
});

describe('200% text', () => {
  beforeEach(async () => {
    const window = Dimensions.get('window');
    registerCleanup(() => Dimensions.set({window}));
    Dimensions.set({window: {...window, width: 390, fontScale: 2}});
    await renderLibrary();
  });

  test('the six tabs take two rows', () => {
    expect(screen.getByRole('tab', {name: 'Favorites'})).toHaveStyle({
      flexBasis: '33%',
    });
  });

  test('a name in a list has twice as many lines', async () => {
    await pressButton('All channels');

    expect(await screen.findByText('Harbor')).toHaveProp('numberOfLines', 6);
  });
});
