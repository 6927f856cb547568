import SystemClipboard from '@react-native-clipboard/clipboard';
import CueshelfDevice from 'cueshelf-device';
import {phoneClipboard} from './phoneClipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({getString: jest.fn()}));
jest.mock('cueshelf-device', () => ({hasClipboardUrl: jest.fn()}));

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([true, false])(
  'hasUrl reports %s without reading the clip',
  async hasUrl => {
    jest.mocked(CueshelfDevice.hasClipboardUrl).mockResolvedValue(hasUrl);
    expect(await phoneClipboard.hasUrl()).toBe(hasUrl);
    expect(SystemClipboard.getString).not.toHaveBeenCalled();
  },
);

test.each([
  ['http://nas.test/list.m3u', 'http://nas.test/list.m3u'],
  ['null', ''],
])('readText maps the native value %j to %j', async (value, expectedText) => {
  jest.mocked(SystemClipboard.getString).mockResolvedValue(value);
  expect(await phoneClipboard.readText()).toBe(expectedText);
});
