import type {Clock} from '../types/device';

/** Rejects after timeoutMs. It does not cancel the work behind `promise`. */
export function awaitWithTimeout<Result>(
  clock: Clock,
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new Error(`No result within timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(cancelTimer);
  });
}
