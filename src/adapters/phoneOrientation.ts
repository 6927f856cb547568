import {Dimensions} from 'react-native';
import OrientationDirector, {
  Orientation as InterfaceOrientation,
} from 'react-native-orientation-director';
import type {Orientation} from '../types/device';

const MIN_TABLET_WIDTH_DP = 600;

function isTablet(): boolean {
  const {width, height} = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_WIDTH_DP;
}

export const phoneOrientation: Orientation = {
  setMode: mode => {
    if (mode === 'unlocked' || (mode === 'browse' && isTablet())) {
      OrientationDirector.unlock();
    } else if (mode === 'landscape') {
      OrientationDirector.lockTo(InterfaceOrientation.landscape);
    } else {
      OrientationDirector.lockTo(InterfaceOrientation.portrait);
    }
  },
};
