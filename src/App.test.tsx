import {screen} from '@testing-library/react-native';
import {createTestDependencies} from '../test/support/createTestDependencies';
import {renderApp} from '../test/support/renderApp';
import {pressButton} from '../test/support/userActions';

test('explains a database that fails to open, and opens it on retry', async () => {
  const dependencies = createTestDependencies();
  jest
    .spyOn(dependencies.sqlEngine, 'openConnections')
    .mockRejectedValueOnce(new Error('disk I/O error'));

  await renderApp(dependencies, 'Try again');
  expect(
    screen.getByText('Your library could not be opened'),
  ).toBeOnTheScreen();
  await pressButton('Try again');

  expect(await screen.findByLabelText('Add from URL')).toBeOnTheScreen();
});

test('offers recovery after a component throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const dependencies = createTestDependencies();
  dependencies.orientation.setMode.mockImplementationOnce(() => {
    throw new Error('setMode failed');
  });

  await renderApp(dependencies, 'Try again');
  await pressButton('Try again');

  expect(await screen.findByLabelText('Add from URL')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('deletes the file of a killed import at launch', async () => {
  const dependencies = createTestDependencies();
  dependencies.files.selectFile('home.m3u', '#EXTM3U');
  await dependencies.files.pickFile({fileName: 'partial.m3u', maxBytes: 100});

  await renderApp(dependencies);

  expect(await dependencies.files.listFileNames()).toEqual([]);
});
