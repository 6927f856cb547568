const reactNativePreset = require('@react-native/jest-preset');

const PACKAGES_TO_TRANSFORM = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  '@noble/hashes',
];

const sharedConfig = {
  roots: ['src', 'server', 'dev', 'bench', 'test'].map(
    directory => `<rootDir>/${directory}`,
  ),
  transformIgnorePatterns: [
    `node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`,
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...reactNativePreset.haste, defaultPlatform: platform},
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: {
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeLibraries.ts'],
    testMatch: ['**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
  };
}

module.exports = {
  // The first render in a worker transforms React Native when the cache is cold.
  testTimeout: 120_000,
  // Screen tests grow a worker's heap to gigabytes. Such a worker needs more than
  // the 500 ms that Jest allows for its exit, so it is restarted between files.
  workerIdleMemoryLimit: '512MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/adapters/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
