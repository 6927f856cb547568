import {version} from '../../package.json';
import {readProjectFile} from './projectFiles';

const rootScript = readProjectFile('android/build.gradle');
const appScript = readProjectFile('android/app/build.gradle');

test('minSdkVersion is the minimum of libVLC', () => {
  expect(rootScript).toMatch(/^ +minSdkVersion = 26$/m);
});

test('the app and the Cast library use one pinned SDK version', () => {
  expect(rootScript).toMatch(/^ +castFrameworkVersion = "[\d.]+"$/m);
  expect(appScript).toContain(
    'play-services-cast-framework:${rootProject.ext.castFrameworkVersion}',
  );
});

test('applicationId is app.cueshelf', () => {
  expect(appScript).toContain('applicationId "app.cueshelf"');
});

test('versionName equals the package version', () => {
  expect(appScript).toContain(`versionName "${version}"`);
});

test('a release is never signed with the debug key', () => {
  expect(appScript.match(/signingConfig \S+/g)).toEqual([
    'signingConfig signingConfigs.release',
  ]);
});

test.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
  '%s comes from the environment',
  name => {
    expect(appScript).toMatch(
      new RegExp(`${name} .*System\\.getenv\\("CUESHELF_`),
    );
  },
);

test.each(['newArchEnabled', 'hermesEnabled', 'edgeToEdgeEnabled'])(
  '%s is true',
  name => {
    expect(readProjectFile('android/gradle.properties').split('\n')).toContain(
      `${name}=true`,
    );
  },
);
