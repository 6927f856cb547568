import {endOfDay} from 'date-fns/endOfDay';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useDependencies} from '../appContexts';

/** Returns a timestamp in the current local day, and re-renders at midnight. */
export function useCalendarTime(): number {
  const {clock} = useDependencies();
  const [time, setTime] = useState(() => clock.now());

  useEffect(() => {
    const updateTime = (): void => setTime(clock.now());
    const nextMidnight = endOfDay(time).getTime() + 1;
    const cancelTimer = clock.startTimer(updateTime, nextMidnight - time);
    // Timers do not run while the app is suspended.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      cancelTimer();
      subscription.remove();
    };
  }, [clock, time]);

  return time;
}
