import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {Dimensions} from 'react-native';
import {useDependencies} from '../appContexts';

/**
 * Lets the focused screen follow the device. The result rotates the screen,
 * which also works under the system's rotation lock.
 */
export function usePlayerOrientation(): () => void {
  const {orientation} = useDependencies();

  useFocusEffect(
    useCallback(() => {
      orientation.setMode('unlocked');
      return () => orientation.setMode('browse');
    }, [orientation]),
  );

  return () => {
    const {width, height} = Dimensions.get('window');
    orientation.setMode(width > height ? 'portrait' : 'landscape');
  };
}
