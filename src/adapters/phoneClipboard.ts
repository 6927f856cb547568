import SystemClipboard from '@react-native-clipboard/clipboard';
import CueshelfDevice from 'cueshelf-device';
import type {Clipboard} from '../types/device';

export const phoneClipboard: Clipboard = {
  hasUrl: () => CueshelfDevice.hasClipboardUrl(),
  readText: async () => {
    const text = await SystemClipboard.getString();
    // On Android, the library converts a clip without text to "null".
    return text === 'null' ? '' : text;
  },
};
