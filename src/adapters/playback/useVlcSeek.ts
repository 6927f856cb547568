import {useEffect, useState} from 'react';

/** Both platforms ignore this value, whereas an unset prop seeks to zero. */
const NO_SEEK = -1;
/** Long enough for the prop to reach the native view before it is reset. */
const SEEK_RESET_DELAY_MS = 250;

interface VlcSeek {
  /** The value of the `seek` prop: 0 to 1, or NO_SEEK. */
  seekFraction: number;
  seek: (positionSec: number) => void;
}

/**
 * Seeks through the prop, because Fabric repeats the library's seek() with each
 * later prop update. A seek waits until durationSec is positive.
 */
export function useVlcSeek(
  startPositionSec: number,
  durationSec: number,
): VlcSeek {
  const [targetSec, setTargetSec] = useState(
    startPositionSec > 0 ? startPositionSec : null,
  );
  const isSeeking = targetSec !== null && durationSec > 0;

  useEffect(() => {
    if (!isSeeking) {
      return undefined;
    }
    const timer = setTimeout(() => setTargetSec(null), SEEK_RESET_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSeeking, targetSec]);

  return {
    seekFraction: isSeeking ? Math.min(1, targetSec / durationSec) : NO_SEEK,
    seek: setTargetSec,
  };
}
