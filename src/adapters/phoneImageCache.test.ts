import FastImage from '@d11/react-native-fast-image';
import {phoneImageCache} from './phoneImageCache';

jest.mock('@d11/react-native-fast-image', () => ({
  clearDiskCache: jest.fn(),
  clearMemoryCache: jest.fn(),
}));

test('clears the memory cache and the disk cache', async () => {
  await phoneImageCache.clear();
  expect(FastImage.clearMemoryCache).toHaveBeenCalled();
  expect(FastImage.clearDiskCache).toHaveBeenCalled();
});
