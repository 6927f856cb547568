import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {STREAM_RELEASE_DELAY_MS} from '../../src/services/playback/createStreamConnection';
import type {PlayerEvent, Timeline} from '../../src/types/playback';
import {FakeClock} from '../fakes/FakeClock';
import {FAKE_PLAYER_TEST_ID, type FakePlayerState} from '../fakes/fakePlayback';
import {advanceClock} from './deviceActions';
import {pressButton, selectTab} from './userActions';

/** Returns the current state of the mounted fake player. */
export function getPlayer() {
  return screen.getByTestId(FAKE_PLAYER_TEST_ID, {includeHiddenElements: true})
    .props as FakePlayerState;
}

/** Waits until the player has opened a stream. */
export function waitForPlayer() {
  return waitFor(() => {
    const {source, ...player} = getPlayer();
    if (source === null) {
      throw new Error('The player has no source');
    }
    return {source, ...player};
  });
}

export async function emitPlayerEvents(...events: PlayerEvent[]) {
  const {onEvent} = await waitForPlayer();
  await act(async () => events.forEach(onEvent));
}

export function playToPosition(timeline: Timeline) {
  return emitPlayerEvents({type: 'advanced'}, {type: 'progress', timeline});
}

export async function closePlayer() {
  const showButton = screen.queryByRole('button', {name: 'Show controls'});
  if (showButton) {
    fireEvent.press(showButton);
  }
  fireEvent.press(await screen.findByRole('button', {name: 'Close player'}));
  await waitFor(() => expect(getPlayer).toThrow());
}

/** Lets the closed stream's release delay elapse. */
export async function waitForNextStream(clock: FakeClock) {
  await advanceClock(clock, STREAM_RELEASE_DELAY_MS);
}

/** From any tab. Plays a movie up to `timeline` and returns to Movies. */
export async function watchMovie(name: RegExp, timeline: Timeline) {
  await selectTab('Movies');
  await pressButton(name);
  await pressButton('Play');
  await playToPosition(timeline);
  await closePlayer();
  await pressButton('Back');
}
