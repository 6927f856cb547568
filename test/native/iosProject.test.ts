import {readdirSync} from 'node:fs';
import {XcodeProject} from '@bacons/xcode';
import {version} from '../../package.json';
import {readProjectFile, resolveProjectPath} from './projectFiles';

const target = XcodeProject.open(
  resolveProjectPath('ios/Cueshelf.xcodeproj/project.pbxproj'),
).rootObject.getMainAppTarget();

describe.each(['Debug', 'Release'])('the %s configuration', name => {
  const configuration =
    target?.props.buildConfigurationList.props.buildConfigurations.find(
      ({props}) => props.name === name,
    );
  const settings: Record<string, unknown> = {
    ...configuration?.props.buildSettings,
  };

  test.each([
    ['PRODUCT_BUNDLE_IDENTIFIER', 'app.cueshelf'],
    ['MARKETING_VERSION', version],
    ['IPHONEOS_DEPLOYMENT_TARGET', '16.0'],
    ['CODE_SIGN_ENTITLEMENTS', 'Cueshelf/Cueshelf.entitlements'],
    ['DEVELOPMENT_TEAM', '$(CUESHELF_APPLE_TEAM_ID)'],
  ])('sets %s to %s', (key, expectedValue) => {
    expect(settings[key]).toBe(expectedValue);
  });
});

test('the target compiles every Swift file', () => {
  const compiledNames = target
    ?.getSourcesBuildPhase()
    .props.files.map(file => file.props.fileRef?.props.name);
  const swiftNames = readdirSync(resolveProjectPath('ios/Cueshelf')).filter(
    name => name.endsWith('.swift'),
  );
  expect(new Set(compiledNames)).toEqual(new Set(swiftNames));
});

test('the target bundles the privacy manifest', () => {
  const resourceNames = target
    ?.getResourcesBuildPhase()
    .props.files.map(file => file.props.fileRef?.props.name);
  expect(resourceNames).toContain('PrivacyInfo.xcprivacy');
});

test('the Podfile targets iOS 16', () => {
  expect(readProjectFile('ios/Podfile')).toMatch(/^platform :ios, '16\.0'$/m);
});

test('the Podfile pins the Cast SDK', () => {
  expect(readProjectFile('ios/Podfile')).toMatch(
    /^ +pod 'google-cast-sdk', '[\d.]+'$/m,
  );
});

test('Cast starts with analytics off', () => {
  expect(readProjectFile('ios/Cueshelf/AppDelegate.swift')).toMatch(
    /disableAnalyticsLogging = true.*setSharedInstanceWith\(options\)/s,
  );
});
