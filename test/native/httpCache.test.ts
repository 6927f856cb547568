import {readProjectFile} from './projectFiles';

test('iOS has a shared URL cache without capacity', () => {
  expect(readProjectFile('ios/Cueshelf/AppDelegate.swift')).toContain(
    'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
  );
});

test('Android sets an OkHttp factory without a cache before React Native loads', () => {
  expect(
    readProjectFile(
      'android/app/src/main/java/app/cueshelf/MainApplication.kt',
    ),
  ).toMatch(
    /setOkHttpClientFactory \{.*createClientBuilder\(\).*loadReactNative\(this\)/s,
  );
});
