import {useTranslation} from 'react-i18next';
import {type AccessibilityProps, Platform} from 'react-native';

/** React Native maps role="tab" to no trait on iOS, so the value states it. */
export function useTabRole(
  tabCount: number,
): (index: number) => AccessibilityProps {
  const {t} = useTranslation();
  return index => ({
    role: 'tab',
    'aria-valuetext': Platform.select({
      ios: t('tabPosition', {tabNumber: index + 1, tabCount}),
    }),
  });
}
