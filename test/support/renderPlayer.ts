import {buildPlaylist} from './buildPlaylist';
import {waitForPlayer} from './playerActions';
import {renderAppWithPlaylist} from './renderApp';
import {pressButton, selectTab} from './userActions';

/** Launches a fresh install with `movies`, and plays the one named Heat. */
export async function renderMoviePlayer(movies = ['Heat (1995)']) {
  const dependencies = await renderAppWithPlaylist(buildPlaylist({movies}));
  await selectTab('Movies');
  await pressButton(/^Heat/);
  await pressButton('Play');
  await waitForPlayer();
  return dependencies;
}

/** Launches a fresh install and plays the first of two episodes. */
export async function renderEpisodePlayer() {
  const episodes = ['Harbor S01E01 Arrival', 'Harbor S01E02 Low Water'];
  const dependencies = await renderAppWithPlaylist(buildPlaylist({episodes}));
  await selectTab('Shows');
  await pressButton(/^Harbor/);
  await pressButton('Next Episode · S1 E1');
  await waitForPlayer();
  return dependencies;
}

/** Launches a fresh install and plays a live channel. */
export async function renderChannelPlayer() {
  const dependencies = await renderAppWithPlaylist(
    buildPlaylist({channels: ['News']}),
  );
  await pressButton('All channels');
  await pressButton(/^News/);
  await waitForPlayer();
  return dependencies;
}
