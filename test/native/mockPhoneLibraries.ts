// Replaces each library that the phone adapters import and that needs native code.

jest.mock('@d11/react-native-fast-image', () => 'FastImage');
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../fakes/fakeReactNativeFs').createFakeReactNativeFs(),
);
jest.mock('@op-engineering/op-sqlite', () =>
  jest.requireActual('../fakes/fakeOpSqlite').createFakeOpSqlite(),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('cueshelf-billing', () => ({
  getActiveSubscriptions: async () => [],
  getFirstInstallTime: async () => Date.now(),
  onPurchasesChanged: () => ({remove: jest.fn()}),
}));
jest.mock('cueshelf-device', () => ({
  generateUuid: jest.requireActual('node:crypto').randomUUID,
  getBundleUrl: () => 'http://localhost:8081/index.bundle',
  hasClipboardUrl: async () => false,
}));
jest.mock('react-native-orientation-director', () => ({
  __esModule: true,
  default: {lockTo: jest.fn(), unlock: jest.fn()},
  Orientation: {},
}));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: (text: string) => Uint8Array.from(Buffer.from(text, 'base64')),
}));
