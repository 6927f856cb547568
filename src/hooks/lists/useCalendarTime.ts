import {endOfDay} from 'date-fns/endOfDay';
import {useEffect, useState} from 'react';
import {combineSubscriptions} from '../../services/combineSubscriptions';
import {useDependencies} from '../appContexts';
import {subscribeToAppState} from '../subscribeToAppState';

/** Returns a timestamp in the current local day, and re-renders at midnight. */
export function useCalendarTime(): number {
  const {clock} = useDependencies();
  const [time, setTime] = useState(() => clock.now());

  useEffect(() => {
    const updateTime = (): void => setTime(clock.now());
    const nextMidnight = endOfDay(time).getTime() + 1;
    return combineSubscriptions([
      clock.startTimer(updateTime, nextMidnight - time),
      // Timers do not run while the app is suspended.
      subscribeToAppState(updateTime),
    ]);
  }, [clock, time]);

  return time;
}
