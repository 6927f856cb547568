import {TabBarLayoutContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../themes/theme';

interface ContentPadding {
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Padding for scrolling content. Inside the tabs, the tab bar has the inset. */
export function useContentPadding(): ContentPadding {
  const isInsideTabs = useContext(TabBarLayoutContext) !== undefined;
  const {bottom} = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + (isInsideTabs ? 0 : bottom),
  };
}
