import {useEffect, useState} from 'react';
import {useIsScreenReaderEnabled} from '../accessibility';
import {useDependencies} from '../appContexts';

const HIDE_DELAY_MS = 4000;

interface ControlsVisibility {
  isVisible: boolean;
  /** Null while the controls cannot hide. */
  toggleVisibility: (() => void) | null;
  restartHideTimer: () => void;
}

/** Hides the controls after inactivity, but never while a screen reader is on. */
export function useControlsVisibility(
  isHidingDisabled: boolean,
): ControlsVisibility {
  const {clock} = useDependencies();
  const canHide = !useIsScreenReaderEnabled() && !isHidingDisabled;
  const [isHidden, setIsHidden] = useState(false);
  const [interactionCount, setInteractionCount] = useState(0);
  if (isHidden && !canHide) {
    setIsHidden(false);
  }

  useEffect(() => {
    if (isHidden || !canHide) {
      return undefined;
    }
    return clock.startTimer(() => setIsHidden(true), HIDE_DELAY_MS);
  }, [clock, canHide, isHidden, interactionCount]);

  return {
    isVisible: !isHidden,
    toggleVisibility: canHide ? () => setIsHidden(!isHidden) : null,
    restartHideTimer: () => setInteractionCount(count => count + 1),
  };
}
