import type { Instant } from '@risk-guardian/core/values';
import type { Cancel, Clock } from './clock';

interface Timer {
  at: Instant;
  run: () => void;
}

interface AdvanceHooks {
  /** Called at each instant that has timers, before they run. */
  beforeTimers?(): void;
  /** Waits for what those timers started. By default, one turn of the event loop. */
  settle?(): Promise<void>;
}

export function nextTurn(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A clock that moves only when told. */
export class ManualClock implements Clock {
  #now: Instant;
  /** The next to run is last. */
  readonly #timers: Timer[] = [];

  constructor(now: Instant) {
    this.#now = now;
  }

  now(): Instant {
    return this.#now;
  }

  stopwatchMs(): number {
    return this.#now;
  }

  after(delayMs: number, run: () => void): Cancel {
    const timer = { at: this.#now + Math.max(0, Math.ceil(delayMs)), run };
    this.#timers.splice(this.#countLaterThan(timer.at), 0, timer);
    return () => {
      const index = this.#timers.indexOf(timer, this.#countLaterThan(timer.at));
      if (index >= 0) this.#timers.splice(index, 1);
    };
  }

  /** Runs each timer at its own instant, those of one instant in the order they were set. */
  async advanceTo(until: Instant, { beforeTimers, settle = nextTurn }: AdvanceHooks = {}): Promise<void> {
    if (until < this.#now) throw new RangeError('A clock cannot be moved back');
    for (let next = this.#timers.at(-1); next && next.at <= until; next = this.#timers.at(-1)) {
      this.#now = Math.max(this.#now, next.at);
      beforeTimers?.();
      // Timers set by these wait for the next round, so that promises can settle in between.
      for (const timer of this.#timers.slice(this.#countLaterThan(this.#now)).reverse()) {
        const index = this.#timers.lastIndexOf(timer);
        if (index < 0) continue;
        this.#timers.splice(index, 1);
        timer.run();
      }
      await settle();
    }
    this.#now = Math.max(this.#now, until);
  }

  advanceBy(delayMs: number, hooks?: AdvanceHooks): Promise<void> {
    return this.advanceTo(this.#now + delayMs, hooks);
  }

  #countLaterThan(at: Instant): number {
    let [low, high] = [0, this.#timers.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.#timers[middle]?.at ?? at) > at) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
