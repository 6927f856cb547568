import {screen} from '@testing-library/react-native';
import {buildPlaylist} from '../../../test/support/buildPlaylist';
import {createTestDependencies} from '../../../test/support/createTestDependencies';
import {renderApp} from '../../../test/support/renderApp';
import {pressButton} from '../../../test/support/userActions';

function renderWithClipboard(text) {
  const dependencies = createTestDependencies();
  dependencies.clipboard.text = text;
  return renderApp(dependencies);
}

test('disables Paste link when the clipboard holds no URL', async () => {
  await renderWithClipboard('shopping list');

  expect(screen.getByRole('button', {name: 'Paste link'})).toBeDisabled();
});

test.each([
  ['a link', ' https://nas.test/home.m3u\n'],
  ['a message with a link', 'Your list: https://nas.test/home.m3u Enjoy!'],
])('Paste link fills the form from %s', async (_, text) => {
  await renderWithClipboard(text);

  await pressButton('Paste link');

  expect(await screen.findByLabelText('Playlist URL')).toHaveDisplayValue(
    'https://nas.test/home.m3u',
  );
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('nas.test');
});

test('Import file prefills the name from the file name', async () => {
  const {files} = await renderApp();
  files.selectFile('Campus Lectures.m3u8', buildPlaylist({channels: ['A']}));

  await pressButton('Import file');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
    'Campus Lectures',
  );
});

test('links to Settings', async () => {
  await renderApp();

  await pressButton('Settings');

  expect(await screen.findByRole('button', {name: 'About'})).toBeOnTheScreen();
});
