import type {Clock} from '../../src/types/device';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** A clock whose time and timers advance only through its methods. */
export class FakeClock implements Clock {
  private timers = new Set<Timer>();
  private currentTime: number;

  constructor(startTime = Date.UTC(2027, 0, 15, 12)) {
    this.currentTime = startTime;
  }

  now = () => this.currentTime;

  startTimer = (callback: () => void, delayMs: number) => {
    const timer = {dueAt: this.currentTime + delayMs, callback};
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  };

  /** Advances by durationMs and runs the timers that become due, in order. */
  advanceTime(durationMs: number) {
    const endTime = this.currentTime + durationMs;
    let timer = this.findNextTimer(endTime);
    while (timer) {
      this.timers.delete(timer);
      this.currentTime = Math.max(this.currentTime, timer.dueAt);
      timer.callback();
      timer = this.findNextTimer(endTime);
    }
    this.currentTime = endTime;
  }

  /** Changes the time without running timers, like a change in system settings. */
  setTime(time: number) {
    for (const timer of this.timers) {
      timer.dueAt += time - this.currentTime;
    }
    this.currentTime = time;
  }

  private findNextTimer(endTime: number): Timer | undefined {
    return [...this.timers]
      .filter(timer => timer.dueAt <= endTime)
      .sort((first, second) => first.dueAt - second.dueAt)[0];
  }
}
