import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {createPhoneDependencies} from './src/adapters/createPhoneDependencies';
import {deleteInterruptedDownloads} from './src/adapters/files/deleteInterruptedDownloads';
import {App} from './src/App';

// After a failure, the next launch repeats the deletion.
deleteInterruptedDownloads().catch(() => undefined);

const dependencies = createPhoneDependencies();

function PhoneApp() {
  return createElement(App, {dependencies});
}

AppRegistry.registerComponent(appName, () => PhoneApp);
