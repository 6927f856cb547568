import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import type {PlayerEvent, Timeline} from '../../src/types/playback';
import {FAKE_PLAYER_TEST_ID, type FakePlayerState} from '../fakes/fakePlayback';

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
