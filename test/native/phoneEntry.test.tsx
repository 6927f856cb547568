import './mockPhoneLibraries';
import '../support/mockCastModules';
import {writeFileSync} from 'node:fs';
import {downloadFile} from '@dr.pogodin/react-native-fs';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {buildPlaylist} from '../support/buildPlaylist';
import {importPlaylistUrl} from '../support/userActions';
import {readProjectFile} from './projectFiles';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const [appName, getComponent] = registerComponent.mock.calls[0];
const PhoneApp = getComponent();

test.each([
  'ios/Cueshelf/SceneDelegate.swift',
  'android/app/src/main/java/app/cueshelf/MainActivity.kt',
])('%s starts the component that index.js registers', path => {
  expect(readProjectFile(path)).toContain(`"${appName}"`);
});

test('index.js boots to the Welcome screen', async () => {
  render(<PhoneApp />);
  expect(
    await screen.findByRole('button', {name: 'Add from URL'}),
  ).toBeOnTheScreen();
});

test('a playlist imports through the phone adapters', async () => {
  jest.mocked(downloadFile).mockImplementation(({toFile}) => {
    const text = buildPlaylist({channels: ['News', 'Sport']});
    writeFileSync(toFile, text);
    const result = {jobId: 1, statusCode: 200, bytesWritten: text.length};
    return {jobId: 1, promise: Promise.resolve(result)};
  });
  render(<PhoneApp />);
  await screen.findByLabelText('Add from URL');

  await importPlaylistUrl('http://nas.test/list.m3u');

  expect(
    await screen.findByRole('button', {name: 'General, 2 channels'}),
  ).toBeOnTheScreen();
});
