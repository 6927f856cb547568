/// <reference types="vite/client" />
import {AppRegistry} from 'react-native';
import {App} from '../../src/App';
import {createPreviewDependencies} from './createPreviewDependencies';
import './preview.css';
import type {PreviewSettings} from './PreviewSettings';

/** Defined by startPreviewServer. */
declare const PREVIEW_SETTINGS: PreviewSettings;

AppRegistry.registerComponent('Cueshelf', () => App);
AppRegistry.runApplication('Cueshelf', {
  rootTag: document.getElementById('root'),
  initialProps: {dependencies: createPreviewDependencies(PREVIEW_SETTINGS)},
});
