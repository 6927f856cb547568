import {useEffect, useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useDependencies} from './appContexts';

export function useIsMotionReduced(): boolean {
  const {reducedMotion} = useDependencies().accessibility;
  return useSyncExternalStore(reducedMotion.onChange, reducedMotion.isEnabled);
}

export function useIsScreenReaderEnabled(): boolean {
  const {screenReader} = useDependencies().accessibility;
  return useSyncExternalStore(screenReader.onChange, screenReader.isEnabled);
}

/** Announces `message` to screen readers each time it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
