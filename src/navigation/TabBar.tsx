import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {Route} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {IconName} from '../components/base/Icon';
import {Text} from '../components/base/Text';
import {Touchable} from '../components/controls/Touchable';
import {useTabRole} from '../hooks/useTabRole';
import {colors} from '../themes/theme';
import type {TabParamList} from '../types/navigation';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Channels: 'television-classic',
  Movies: 'movie-open',
  Shows: 'play-box-multiple',
  Favorites: 'heart',
  Recents: 'history',
  Settings: 'cog',
};

/** The width that the longest label needs at fontScale 1. */
const MIN_TAB_WIDTH_DP = 52;

/** Uses two rows of three when six labels do not fit in one row. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const getTabRole = useTabRole(state.routes.length);
  const {width, fontScale} = useWindowDimensions();
  const isSingleRow =
    width / state.routes.length >= MIN_TAB_WIDTH_DP * fontScale;

  function selectTab(route: Route<string>): void {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color =
          colors.navigation[isSelected ? 'activeTab' : 'inactiveTab'];
        return (
          <Touchable
            key={route.key}
            {...getTabRole(index)}
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={[styles.tab, !isSingleRow && styles.wideTab]}>
            <MaterialDesignIcons
              aria-hidden
              name={TAB_ICONS[name]}
              size={24}
              color={color}
            />
            <Text variant="tab" maxFontSizeMultiplier={2} style={{color}}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderTopColor: colors.navigation.border,
    backgroundColor: colors.navigation.background,
  },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 7,
  },
  wideTab: {flexBasis: '33%'},
});
