import {screen} from '@testing-library/react-native';
import {SYNC_DELAY_MS} from '../../src/services/sync/startCloudSync';
import {buildPlaylist} from '../support/buildPlaylist';
import {advanceClock, emitAppState} from '../support/deviceActions';
import {addFavoriteChannel} from '../support/listActions';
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
