import {setImmediate} from 'node:timers/promises';

/** Lets promise chains that wait on no timer or I/O run to their end. */
export function flushPromises() {
  return setImmediate();
}
