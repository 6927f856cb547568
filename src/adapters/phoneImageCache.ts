import FastImage from '@d11/react-native-fast-image';
import type {ImageCache} from '../types/device';

export const phoneImageCache: ImageCache = {
  clear: async () => {
    await FastImage.clearMemoryCache();
    await FastImage.clearDiskCache();
  },
};
