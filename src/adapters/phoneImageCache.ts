import FastImage from '@d11/react-native-fast-image';
import CueshelfDevice from 'cueshelf-device';
import type {ImageCache} from '../types/device';

export const phoneImageCache: ImageCache = {
  clear: async () => {
    // Images, playlist downloads and streams share the system's cookie store.
    CueshelfDevice.clearCookies();
    await FastImage.clearMemoryCache();
    await FastImage.clearDiskCache();
  },
};
