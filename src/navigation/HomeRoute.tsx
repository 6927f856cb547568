import type {ReactElement} from 'react';
import {useOpenWith} from '../hooks/playlists/useOpenWith';
import {usePlaylists} from '../hooks/playlists/usePlaylists';
import {StartupScreen} from '../screens/startup/StartupScreen';
import {WelcomeScreen} from '../screens/welcome/WelcomeScreen';
import {selectFirstContentTab} from '../services/playlist/selectFirstContentTab';
import {TabNavigator} from './TabNavigator';

export function HomeRoute(): ReactElement {
  const {data: playlists, isError, refetch} = usePlaylists();
  useOpenWith();

  if (!playlists) {
    return <StartupScreen hasFailed={isError} onRetry={() => void refetch()} />;
  }
  if (playlists.length === 0) {
    return <WelcomeScreen />;
  }
  const reports = playlists.map(playlist => playlist.report);
  return <TabNavigator initialTab={selectFirstContentTab(reports)} />;
}
