import {readdirSync} from 'node:fs';
import {
  type Document,
  DOMParser,
  type Element,
  onErrorStopParsing,
} from '@xmldom/xmldom';
import {colors} from '../../src/themes/theme';
import {readProjectFile, resolveProjectPath} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

function readXml(path: string) {
  return new DOMParser({onError: onErrorStopParsing}).parseFromString(
    readProjectFile(`${MAIN_DIRECTORY}/${path}`),
    'text/xml',
  );
}

function listElements(parent: Document | Element, tagName: string) {
  return Array.from(parent.getElementsByTagName(tagName));
}

function listValues(elements: Element[], attributeName: string) {
  return elements.flatMap(element => element.getAttribute(attributeName) ?? []);
}

const manifest = readXml('AndroidManifest.xml');
const [application] = listElements(manifest, 'application');
const activities = listElements(manifest, 'activity');
const [mainActivity] = activities;

describe('permissions', () => {
  function listPermissions(mergeRule: string | null) {
    const elements = listElements(manifest, 'uses-permission').filter(
      element => element.getAttribute('tools:node') === mergeRule,
    );
    return listValues(elements, 'android:name');
  }

  test('only network access is requested', () => {
    expect(listPermissions(null)).toEqual([
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE',
    ]);
  });

  test("libraries' unused permissions are removed", () => {
    expect(listPermissions('remove')).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
    ]);
  });
});

test.each([
  ['android:usesCleartextTraffic', 'true'],
  ['android:allowBackup', 'false'],
  ['android:dataExtractionRules', '@xml/data_extraction_rules'],
])('the application sets %s to %s', (name, expectedValue) => {
  expect(application.getAttribute(name)).toBe(expectedValue);
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes files and databases',
  tagName => {
    const [rules] = listElements(
      readXml('res/xml/data_extraction_rules.xml'),
      tagName,
    );
    expect(listValues(listElements(rules, 'exclude'), 'domain')).toEqual(
      expect.arrayContaining(['root', 'file', 'database']),
    );
  },
);

test('the activity enters Picture in Picture without being recreated', () => {
  expect(mainActivity.getAttribute('android:supportsPictureInPicture')).toBe(
    'true',
  );
  expect(mainActivity.getAttribute('android:configChanges')).toContain(
    'orientation|screenLayout|screenSize|smallestScreenSize',
  );
});

test.each([
  ['android:mimeType', 'audio/x-mpegurl'],
  ['android:mimeType', 'application/vnd.apple.mpegurl'],
  ['android:pathSuffix', '.m3u'],
  ['android:pathSuffix', '.m3u8'],
])('"Open with" matches %s %s', (name, expectedValue) => {
  expect(listValues(listElements(mainActivity, 'data'), name)).toContain(
    expectedValue,
  );
});

test('Cast has its options provider and the activity that the provider names', () => {
  expect(
    listValues(listElements(application, 'meta-data'), 'android:value'),
  ).toContain('com.reactnative.googlecast.GoogleCastOptionsProvider');
  expect(listValues(activities, 'android:name')).toContain(
    'com.reactnative.googlecast.RNGCExpandedControllerActivity',
  );
});

test("the window background equals the theme's", () => {
  const background = listElements(
    readXml('res/values/colors.xml'),
    'color',
  ).find(element => element.getAttribute('name') === 'background');
  expect(background?.textContent).toBe(colors.background.primary);
});

test.each(['AndroidManifest.xml', 'res/values/styles.xml'])(
  'every file resource that %s refers to exists',
  path => {
    const definedResources = readdirSync(
      resolveProjectPath(`${MAIN_DIRECTORY}/res`),
      {encoding: 'utf8', recursive: true},
    ).map(resourcePath =>
      resourcePath.replace(/^(\w+).*\/(\w+)\..*/, '@$1/$2'),
    );
    const references = readProjectFile(`${MAIN_DIRECTORY}/${path}`).match(
      /@(drawable|mipmap|xml)\/\w+/g,
    );
    expect(
      references?.filter(name => !definedResources.includes(name)),
    ).toEqual([]);
  },
);
