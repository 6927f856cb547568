import {screen} from '@testing-library/react-native';
import {SYNC_DELAY_MS} from '../../src/services/sync/startCloudSync';
import {emitAppState} from '../support/appState';
import {buildPlaylist} from '../support/buildPlaylist';
import {addFavoriteChannel} from '../support/listActions';
import {advanceClock} from '../support/playerActions';
import {renderAppWithPlaylist} from '../support/renderApp';
import {selectTab} from '../support/userActions';

test('Sync default', async () => {
  const {syncStore, clock} = await renderAppWithPlaylist(
    buildPlaylist({channels: ['Harbor News']}),
  );
  await selectTab('Settings');
  expect(
    await screen.findByRole('switch', {name: 'Cloud Sync'}),
  ).not.toBeChecked();

  await addFavoriteChannel('Harbor News');
  await advanceClock(clock, SYNC_DELAY_MS);
  await emitAppState('background');
  await emitAppState('active');

  expect(syncStore.callCount).toBe(0);
});
