import {useEffect, useState} from 'react';
import {useDependencies} from '../appContexts';
import {useIsScreenReaderEnabled} from '../useAccessibility';

const HIDE_DELAY_MS = 4000;

interface ControlsVisibility {
  isVisible: boolean;
  /** Null while the controls cannot hide. */
  toggleVisibility: (() => void) | null;
  restartHideTimer: () => void;
}

/** Hides the controls after inactivity, unless isHeld or a screen reader is on. */
export function useControlsVisibility(isHeld: boolean): ControlsVisibility {
  const {clock} = useDependencies();
  const canHide = !useIsScreenReaderEnabled() && !isHeld;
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
