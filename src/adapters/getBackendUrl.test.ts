import CueshelfDevice from 'cueshelf-device';
import {getBackendUrl} from './getBackendUrl';

jest.mock('cueshelf-device', () => ({getBundleUrl: jest.fn()}));

test('returns the configured address', () => {
  expect(getBackendUrl('https://backend.test')).toBe('https://backend.test');
});

test.each([
  ['a simulator', 'http://localhost:8081/index.bundle?dev=true', 'localhost'],
  ['an emulator', 'http://10.0.2.2:8081/index.bundle', '10.0.2.2'],
  ['a phone on Wi-Fi', 'http://192.168.1.20:8081/index.bundle', '192.168.1.20'],
  ['an embedded bundle', 'assets://index.android.bundle', 'localhost'],
])(
  'without configuration, %s reaches the development machine',
  (_, bundleUrl, expectedHost) => {
    jest.mocked(CueshelfDevice.getBundleUrl).mockReturnValue(bundleUrl);
    expect(getBackendUrl(null)).toBe(`http://${expectedHost}:8787`);
  },
);
