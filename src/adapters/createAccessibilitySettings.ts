import {AccessibilityInfo} from 'react-native';
import {createStore} from 'zustand/vanilla';
import type {AccessibilitySettings, SystemSetting} from '../types/device';

function observeSetting(
  eventName: 'reduceMotionChanged' | 'screenReaderChanged',
  initialValue: Promise<boolean>,
): SystemSetting {
  const store = createStore<boolean>(() => false);
  const setEnabled = (isEnabled: boolean): void => store.setState(isEnabled);
  void initialValue.then(setEnabled);
  AccessibilityInfo.addEventListener(eventName, setEnabled);
  return {isEnabled: store.getState, onChange: store.subscribe};
}

export function createAccessibilitySettings(): AccessibilitySettings {
  return {
    reducedMotion: observeSetting(
      'reduceMotionChanged',
      AccessibilityInfo.isReduceMotionEnabled(),
    ),
    screenReader: observeSetting(
      'screenReaderChanged',
      AccessibilityInfo.isScreenReaderEnabled(),
    ),
  };
}
