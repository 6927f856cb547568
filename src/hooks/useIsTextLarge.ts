import {useWindowDimensions} from 'react-native';
import {LARGE_FONT_SCALE} from '../themes/theme';

/** When true, layouts omit decorative icons and stack their rows. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
