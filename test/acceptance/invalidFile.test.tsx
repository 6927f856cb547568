import {screen} from '@testing-library/react-native';
import {renderApp, restartApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

test('Invalid file', async () => {
  const dependencies = await renderApp();
  dependencies.files.selectFile(
    'notes.m3u',
    '#EXTINF:-1,News\nhttp://media.test/1.m3u8\n',
  );

  await pressButton('Import file');
  await pressButton('Add');

  expect(await screen.findByText(/not an M3U/)).toBeOnTheScreen();
  expect(await dependencies.files.listFileNames()).toEqual([]);
  await restartApp(dependencies);
  expect(screen.getByRole('button', {name: 'Add from URL'})).toBeOnTheScreen();
});
