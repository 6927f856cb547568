import {useEffect, useEffectEvent} from 'react';
import {Linking} from 'react-native';
import {useRootNavigation} from '../useRootNavigation';
import {useCopyPlaylistFile} from './useCopyPlaylistFile';

/** Opens Add Playlist for a file that arrives through "Open with Cueshelf". */
export function useOpenWith(): void {
  const navigation = useRootNavigation();
  const copyFile = useCopyPlaylistFile(file => {
    // Closes the player, which would otherwise keep playing underneath.
    navigation.popTo('Home');
    navigation.push('AddPlaylist', {sourceType: 'file', file});
  });
  const openUri = useEffectEvent((uri: string | null) => {
    if (uri && /^(file|content):/.test(uri)) {
      copyFile(uri);
    }
  });

  useEffect(() => {
    void Linking.getInitialURL().then(uri => openUri(uri));
    const subscription = Linking.addEventListener('url', ({url}) =>
      openUri(url),
    );
    return () => subscription.remove();
  }, []);
}
