import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {emitAppState} from '../support/deviceActions';
import {
  closePlayer,
  emitPlayerEvents,
  getPlayer,
  playToPosition,
  waitForNextStream,
  waitForPlayer,
} from '../support/playerActions';
import {restartApp} from '../support/renderApp';
import {renderEpisodePlayer, renderMoviePlayer} from '../support/renderPlayer';
import {pressButton, selectTab} from '../support/userActions';

/** Returns the content of every Text, on any screen, that renders during `action`. */
async function listRenderedTexts(action: () => Promise<void>) {
  const renderSpy = jest.spyOn(Text.prototype, 'render');
  await action();
  const texts = renderSpy.mock.contexts.map(text =>
    [text.props.children].flat().join(''),
  );
  renderSpy.mockRestore();
  return texts;
}

describe('render counts', () => {
  const MOVIES = ['Heat (1995)', 'Alien (1979)'];

  test('a progress event renders only the seek bar', async () => {
    await renderMoviePlayer(MOVIES);
    await playToPosition({positionSec: 300, durationSec: 3600});
    const playerProps = getPlayer();

    const texts = await listRenderedTexts(() =>
      playToPosition({positionSec: 301, durationSec: 3600}),
    );

    expect(texts).toEqual(['5:01', '−54:59']);
    expect(getPlayer()).toBe(playerProps);
  });

  test('a progress save renders its own title and no other', async () => {
    const {clock} = await renderMoviePlayer(MOVIES);
    await playToPosition({positionSec: 290, durationSec: 3600});
    clock.setTime(clock.now() + 10_000);

    const texts = await listRenderedTexts(() =>
      playToPosition({positionSec: 300, durationSec: 3600}),
    );

    expect(texts).toContain('Resume · 55 min left');
    expect(texts).not.toContain('Alien');
  });
});

test('progress survives when the app is killed in the background', async () => {
  const dependencies = await renderMoviePlayer();
  await playToPosition({positionSec: 300, durationSec: 3600});

  await emitAppState('background');
  // A killed app cannot write, unlike the unmount in restartApp.
  jest.spyOn(dependencies.recordStorage, 'setMany').mockResolvedValue();
  await restartApp(dependencies);

  await selectTab('Movies');
  await pressButton(/^Continue watching Heat/);
  expect((await waitForPlayer()).source.startPositionSec).toBe(300);
});

test('closing before the resume seek completes keeps the saved position', async () => {
  await renderMoviePlayer();
  await playToPosition({positionSec: 300, durationSec: 3600});
  await closePlayer();

  await pressButton(/^Resume/);
  await playToPosition({positionSec: 0.5, durationSec: 3600});
  await closePlayer();

  expect(screen.getByLabelText('Resume · 55 min left')).toBeOnTheScreen();
});

describe('Up next', () => {
  async function renderEndOfEpisode() {
    const dependencies = await renderEpisodePlayer();
    await playToPosition({positionSec: 990, durationSec: 1000});
    return dependencies;
  }

  test('closes the episode, then plays the following one', async () => {
    const {clock} = await renderEndOfEpisode();
    await pressButton('Play next episode');
    expect(getPlayer().source).toBeNull();
    await waitForNextStream(clock);
    expect((await waitForPlayer()).source.url).toBe(
      'http://media.test/series/1.mp4',
    );
  });

  test('returns at the end after it was dismissed', async () => {
    await renderEndOfEpisode();
    await pressButton('Dismiss Up next');
    expect(screen.queryByText('S1 E2 · Low Water')).toBeNull();
    await emitPlayerEvents({type: 'ended'});
    expect(screen.getByText('S1 E2 · Low Water')).toBeOnTheScreen();
  });

  test('opens the paywall when the trial has ended meanwhile', async () => {
    const {clock, billing} = await renderEndOfEpisode();
    await act(async () => billing.setStatus('expired'));
    await pressButton('Play next episode');
    await waitForNextStream(clock);
    expect(
      await screen.findByText('Keep watching with Cueshelf Premium'),
    ).toBeOnTheScreen();
  });
});
