import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {ChannelsScreen} from '../screens/channels/ChannelsScreen';
import {FavoritesScreen} from '../screens/lists/FavoritesScreen';
import {RecentsScreen} from '../screens/lists/RecentsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {MoviesScreen} from '../screens/titles/MoviesScreen';
import {ShowsScreen} from '../screens/titles/ShowsScreen';
import type {TabParamList} from '../types/navigation';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

interface Props {
  initialTab: keyof TabParamList;
}

export function TabNavigator({initialTab}: Props): ReactElement {
  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="initialRoute"
      tabBar={props => <TabBar {...props} />}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Channels" component={ChannelsScreen} />
      <Tabs.Screen name="Movies" component={MoviesScreen} />
      <Tabs.Screen name="Shows" component={ShowsScreen} />
      <Tabs.Screen name="Favorites" component={FavoritesScreen} />
      <Tabs.Screen name="Recents" component={RecentsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
