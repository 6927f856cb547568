import {parse, type PlistObject} from 'plist';
import {readProjectFile} from './projectFiles';

function readPropertyList(fileName: string) {
  return parse(readProjectFile(`ios/Cueshelf/${fileName}`)) as PlistObject;
}

describe('Info.plist', () => {
  const info = readPropertyList('Info.plist');

  test('allows http://, with no other key that would cancel the setting', () => {
    expect(info.NSAppTransportSecurity).toEqual({NSAllowsArbitraryLoads: true});
  });

  test('explains local network access for media servers and Cast', () => {
    expect(info.NSLocalNetworkUsageDescription).toMatch(
      /media servers.*Chromecast/,
    );
  });

  test('has no permission text that the build does not need', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('allows discovery of the default Cast receiver', () => {
    expect(info.NSBonjourServices).toEqual([
      '_googlecast._tcp',
      '_CC1AD845._googlecast._tcp',
    ]);
  });

  test('has the background mode that Picture in Picture and AirPlay need', () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
  });

  test('lets an iPhone rotate to landscape', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  test('receives a copy of an M3U file through "Open with"', () => {
    expect(info).toMatchObject({
      CFBundleDocumentTypes: [{LSItemContentTypes: ['public.m3u-playlist']}],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  test('does not share the directory that contains playlists', () => {
    expect(info.UIFileSharingEnabled).toBeUndefined();
  });

  test('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(info.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
        ],
      },
    });
  });

  test('registers the icon font', () => {
    expect(info.UIAppFonts).toEqual(['MaterialDesignIcons.ttf']);
  });

  test('uses the dark appearance for system views', () => {
    expect(info.UIUserInterfaceStyle).toBe('Dark');
  });
});

test('the entitlements enable iCloud key-value storage and the account check', () => {
  expect(readPropertyList('Cueshelf.entitlements')).toEqual({
    'com.apple.developer.icloud-container-identifiers': ['iCloud.app.cueshelf'],
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': [
      'iCloud.app.cueshelf',
    ],
    'com.apple.developer.ubiquity-kvstore-identifier':
      '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPropertyList('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});
