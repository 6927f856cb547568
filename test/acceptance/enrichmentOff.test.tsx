import {screen, within} from '@testing-library/react-native';
import {buildPlaylist} from '../support/buildPlaylist';
import {renderAppWithPlaylist} from '../support/renderApp';
import {listImages} from '../support/titleActions';
import {
  importPlaylistFile,
  pressButton,
  selectTab,
  toggleSwitch,
} from '../support/userActions';

const MOVIE_PLAYLIST = `#EXTM3U
#EXTINF:-1 tvg-logo="http://media.test/heat.jpg",Heat (1995)
http://media.test/movie/1.mp4`;

test('Enrichment off', async () => {
  const dependencies = await renderAppWithPlaylist(
    buildPlaylist({channels: ['News']}),
  );
  const {metadataClient} = dependencies;
  metadataClient.addRecord({
    title: 'Heat',
    posterUrl: 'https://backend.test/p/1',
  });

  await selectTab('Settings');
  await toggleSwitch('Enrich Movies and Shows');
  await importPlaylistFile(dependencies, MOVIE_PLAYLIST, 'Films');
  await selectTab('Movies');

  const card = await screen.findByRole('button', {name: 'Heat, 1995'});
  // The placeholder and the caption each display the title.
  expect(
    within(card).getAllByText('Heat', {includeHiddenElements: true}),
  ).toHaveLength(2);
  await pressButton('Heat, 1995');
  await screen.findByText('Details are turned off');
  expect(listImages()).toEqual([]);
  expect(metadataClient.queries).toEqual([]);
});
