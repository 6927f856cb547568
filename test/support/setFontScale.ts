import {Dimensions} from 'react-native';
import {registerCleanup} from './registerCleanup';

/** Also sets a phone's width. React Native's Jest preset has a fontScale of 2. */
export function setFontScale(fontScale: number) {
  const window = Dimensions.get('window');
  registerCleanup(() => Dimensions.set({window}));
  Dimensions.set({window: {...window, width: 390, fontScale}});
}
