import {fireEventAsync, screen} from '@testing-library/react-native';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {findRowImage, listHeadings} from '../../../test/support/listActions';
import {waitForPlayer} from '../../../test/support/playerActions';
import {
  renderAppWithPlaylist,
  restartApp,
} from '../../../test/support/renderApp';
import {
  enterQuery,
  expectSuggestions,
  submitQuery,
} from '../../../test/support/searchActions';
import {setFontScale} from '../../../test/support/setFontScale';
import {
  importPlaylistFile,
  pressButton,
} from '../../../test/support/userActions';

const PLAYLIST = buildPlaylist({
  channels: ['Harbor News'],
  movies: ['Harbor Lights (2019)', 'M (1931)', '乱 (1985)'],
  episodes: ['The Old Harbor (2022) S01E01'],
});
const CHANNEL_LABEL = 'Harbor News, Channel, General';
const MOVIE_LABEL = 'Harbor Lights, Movie, 2019';
const SHOW_LABEL = 'The Old Harbor, Show, 2022';

async function openSearch(playlist = PLAYLIST) {
  const dependencies = await renderAppWithPlaylist(playlist);
  await pressButton('Search');
  return dependencies;
}

function createNames(count: number) {
  return Array.from({length: count}, (_, index) => `Harbor ${index + 1}`);
}

function listRecentQueries() {
  return screen
    .queryAllByRole('button', {name: /^Search for /})
    .map(chip => chip.props.accessibilityLabel.replace('Search for ', ''));
}

describe('suggestions', () => {
  test('appear from the second character', async () => {
    await openSearch();
    await enterQuery('h');
    expect(screen.getByText('Search your playlists')).toBeOnTheScreen();

    await enterQuery('ha');
    await expectSuggestions([CHANNEL_LABEL, MOVIE_LABEL, SHOW_LABEL]);
  });

  test('appear for one Han character', async () => {
    await openSearch();
    await enterQuery('乱');
    await expectSuggestions(['乱, Movie, 1985']);
  });

  test('are limited to 8', async () => {
    await openSearch(buildPlaylist({channels: createNames(9)}));
    await enterQuery('harbor');
    expect(await screen.findAllByTestId('suggestion')).toHaveLength(8);
  });

  test('ignore case and accents, also in non-Latin names', async () => {
    const namesByQuery = {
      AMELIE: 'Amélie',
      елка: 'Ёлка',
      isik: 'Işık',
      巨人: '進撃の巨人',
      الجزيرة: 'قناة الجَزيرة',
    };
    await openSearch(buildPlaylist({channels: Object.values(namesByQuery)}));
    for (const [query, name] of Object.entries(namesByQuery)) {
      await enterQuery(query);
      await expectSuggestions([`${name}, Channel, General`]);
    }
  });

  test('treat quotes, wildcards and FTS operators as plain text', async () => {
    await openSearch(
      buildPlaylist({channels: ['Now or Never', 'Not News', '100% Hits']}),
    );
    const cases: [query: string, expectedNames: string[]][] = [
      ['OR', ['Now or Never']],
      ['never OR hits', []],
      ['news NOT', ['Not News']],
      ['NEAR(now never)', []],
      ['"never', ['Now or Never']],
      ['%%', []],
      ['100%', ['100% Hits']],
      ['**', []],
    ];
    for (const [query, expectedNames] of cases) {
      await enterQuery(query);
      await expectSuggestions(
        expectedNames.map(name => `${name}, Channel, General`),
      );
      expect(screen.queryByText('This could not be loaded')).toBeNull();
    }
  });

  test('open the detail screen of a title', async () => {
    await openSearch();
    await enterQuery('lights');
    await pressButton(MOVIE_LABEL);
    expect(await screen.findByText('Mark watched')).toBeOnTheScreen();
  });

  test('play a channel', async () => {
    await openSearch();
    await enterQuery('news');
    await pressButton(CHANNEL_LABEL);
    expect((await waitForPlayer()).source.url).toBe(
      'http://media.test/live/0.m3u8',
    );
  });

  test('fill the field from their arrow button', async () => {
    await openSearch();
    await enterQuery('lights');
    await pressButton('Fill in Harbor Lights');
    expect(screen.getByDisplayValue('Harbor Lights')).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('are grouped into Channels, Movies and Shows', async () => {
    await openSearch();
    await enterQuery('harbor');
    await pressButton('See all results');
    await screen.findByRole('heading', {name: 'Shows'});
    const texts = screen
      .getAllByText(/Harbor|^(Channels|Movies|Shows)$/)
      .map(text => text.props.children);
    expect(texts).toEqual([
      'Channels',
      'Harbor News',
      'Movies',
      'Harbor Lights',
      'Shows',
      'The Old Harbor',
    ]);
  });

  test('include a title of one letter, and omit empty groups', async () => {
    await openSearch();
    await submitQuery('m');
    await screen.findByRole('button', {name: 'M, Movie, 1931'});
    expect(listHeadings()).toEqual(['Movies']);
  });

  test('expand a long group on request', async () => {
    await openSearch(
      buildPlaylist({
        channels: createNames(5),
        movies: ['Harbor Lights (2019)'],
      }),
    );
    await submitQuery('harbor');
    await screen.findByRole('heading', {name: 'Movies'});
    expect(screen.queryByText('Harbor 5')).toBeNull();

    await pressButton('More channels');
    expect(await screen.findByText('Harbor 5')).toBeOnTheScreen();
  });

  test('name the playlist of each channel when there are several', async () => {
    const dependencies = await renderAppWithPlaylist(PLAYLIST);
    await importPlaylistFile(
      dependencies,
      buildPlaylist({channels: ['Harbor News']}),
      'Cabin',
    );
    await pressButton('Search');
    await submitQuery('news');
    expect(await screen.findByText('General · Library')).toBeOnTheScreen();
    expect(screen.getByText('General · Cabin')).toBeOnTheScreen();
  });

  test('toggle the favorite of a channel on long press', async () => {
    await openSearch();
    await submitQuery('news');
    await fireEventAsync(
      await screen.findByLabelText('Harbor News, General'),
      'longPress',
    );
    expect(
      screen.getByLabelText('Remove Harbor News from Favorites'),
    ).toBeOnTheScreen();
  });

  test('quote the query verbatim when nothing matches', async () => {
    await openSearch();
    await submitQuery('$t(clear) {{query}}');
    expect(
      await screen.findByText('matches “$t(clear) {{query}}”', {exact: false}),
    ).toBeOnTheScreen();
  });
});

describe('recent queries', () => {
  test('are the last 10, newest first, after a restart', async () => {
    const dependencies = await openSearch();
    const queries = createNames(11);
    for (const query of queries) {
      await submitQuery(query);
    }
    await restartApp(dependencies);
    await pressButton('Search');
    expect(listRecentQueries()).toEqual(queries.slice(1).reverse());
  });

  test('omit blank text and text that was only typed', async () => {
    await openSearch();
    await submitQuery('  ');
    await enterQuery('harbor');
    await pressButton('Clear text');
    expect(screen.getByText('Search your playlists')).toBeOnTheScreen();
  });

  test('include the query of an opened suggestion', async () => {
    await openSearch();
    await enterQuery('lights');
    await pressButton(MOVIE_LABEL);
    await screen.findByText('Mark watched');
    await pressButton('Back');
    expect(await screen.findByLabelText('Search for lights')).toBeOnTheScreen();
  });

  test('repeat their search when pressed', async () => {
    await openSearch();
    await submitQuery('old');
    await pressButton('Clear text');
    await pressButton('Search for old');
    expect(
      await screen.findByRole('heading', {name: 'Shows'}),
    ).toBeOnTheScreen();
  });

  test('are deleted from storage by Clear', async () => {
    const {recordStorage} = await openSearch();
    await submitQuery('regatta');
    await pressButton('Clear text');
    await pressButton('Clear recent searches');
    expect(listRecentQueries()).toEqual([]);
    expect([...recordStorage.values.values()].join()).not.toContain('regatta');
  });
});

test.each([
  ['suggestions', enterQuery],
  ['results', submitQuery],
])('%s read images from the cache only', async (_, runSearch) => {
  setFontScale(1);
  await openSearch(
    PLAYLIST.replaceAll(':-1', ':-1 tvg-logo="http://media.test/logo.png"'),
  );
  await runSearch('harbor');
  expect(await findRowImage(/^Harbor News,/)).toHaveProp('isCacheOnly', true);
  expect(await findRowImage(/^Harbor Lights,/)).toHaveProp('isCacheOnly', true);
});
