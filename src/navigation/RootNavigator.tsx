import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {type ReactElement, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useIsMotionReduced} from '../hooks/accessibility';
import {useDependencies} from '../hooks/appContexts';
import {ChannelListScreen} from '../screens/channels/ChannelListScreen';
import {PlayerScreen} from '../screens/player/PlayerScreen';
import {AddPlaylistScreen} from '../screens/playlists/AddPlaylistScreen';
import {EditPlaylistScreen} from '../screens/playlists/EditPlaylistScreen';
import {PlaylistDetailScreen} from '../screens/playlists/PlaylistDetailScreen';
import {BackupScreen} from '../screens/privacy/BackupScreen';
import {PrivacyScreen} from '../screens/privacy/PrivacyScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import {AboutScreen} from '../screens/settings/AboutScreen';
import {LicensesScreen} from '../screens/settings/LicensesScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {PaywallScreen} from '../screens/subscription/PaywallScreen';
import {MovieDetailScreen} from '../screens/titles/MovieDetailScreen';
import {ShowDetailScreen} from '../screens/titles/ShowDetailScreen';
import {navigationTheme} from '../themes/libraryThemes';
import type {RootStackParamList} from '../types/navigation';
import {HomeRoute} from './HomeRoute';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const {orientation} = useDependencies();
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => orientation.setMode('browse'), [orientation]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'slide_from_right',
          // A hidden FlashList measures zero height and mounts every item.
          detachPreviousScreen: false,
          cardStyle: styles.card,
        }}>
        <Stack.Screen name="Home" component={HomeRoute} />
        <Stack.Screen name="AddPlaylist" component={AddPlaylistScreen} />
        <Stack.Screen name="PlaylistDetail" component={PlaylistDetailScreen} />
        <Stack.Screen name="EditPlaylist" component={EditPlaylistScreen} />
        <Stack.Screen name="ChannelList" component={ChannelListScreen} />
        <Stack.Screen name="MovieDetail" component={MovieDetailScreen} />
        <Stack.Screen name="ShowDetail" component={ShowDetailScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen
          name="Player"
          component={PlayerScreen}
          options={{animation: 'fade', gestureEnabled: false}}
        />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="StandaloneSettings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
