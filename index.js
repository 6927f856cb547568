import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {createPhoneDependencies} from './src/adapters/createPhoneDependencies';
import {App} from './src/App';

const dependencies = createPhoneDependencies();

function PhoneApp() {
  return createElement(App, {dependencies});
}

AppRegistry.registerComponent(appName, () => PhoneApp);
