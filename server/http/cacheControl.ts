import {secondsInDay, secondsInHour} from 'date-fns/constants';

export const CACHE_CONTROL = {
  record: `public, max-age=${secondsInDay}`,
  /** For a response that repeats the request's Host header. */
  privateRecord: `private, max-age=${secondsInDay}`,
  noMatch: `public, max-age=${secondsInHour}`,
  poster: `public, max-age=${30 * secondsInDay}`,
  none: 'no-store',
};
