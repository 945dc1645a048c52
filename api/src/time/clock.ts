import type { Instant } from '@risk-guardian/core/values';

export type Cancel = () => void;

export interface Clock {
  now(): Instant;
  /** Milliseconds from no fixed origin, with fractions, for timing short steps. */
  stopwatchMs(): number;
  after(delayMs: number, run: () => void): Cancel;
}

/** Node fires a longer timer at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

export const systemClock: Clock = {
  now: () => Date.now(),
  stopwatchMs: () => performance.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, Math.min(Math.max(0, delayMs), LONGEST_TIMER_MS));
    return () => clearTimeout(timer);
  },
};

export function sleep(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.after(delayMs, resolve));
}

/** Stops waiting for `work` after a time and gives `late` in its place. The work itself goes on. */
export function withDeadline<T, Late>(
  clock: Clock,
  limitMs: number,
  work: Promise<T>,
  late: Late,
): Promise<T | Late> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(limitMs, () => resolve(late));
    work.then(resolve, reject).finally(cancel);
  });
}
