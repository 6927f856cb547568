import FastImage from '@d11/react-native-fast-image';
import CueshelfDevice from 'cueshelf-device';
import {phoneImageCache} from './phoneImageCache';

jest.mock('@d11/react-native-fast-image', () => ({
  clearDiskCache: jest.fn(),
  clearMemoryCache: jest.fn(),
}));
jest.mock('cueshelf-device', () => ({clearCookies: jest.fn()}));

test('clears the memory cache and the disk cache', async () => {
  await phoneImageCache.clear();
  expect(FastImage.clearMemoryCache).toHaveBeenCalled();
  expect(FastImage.clearDiskCache).toHaveBeenCalled();
});

test('deletes the cookies of image, playlist and stream servers', async () => {
  await phoneImageCache.clear();
  expect(CueshelfDevice.clearCookies).toHaveBeenCalled();
});
