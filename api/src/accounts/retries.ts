import { MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { Cancel, Clock } from '../time/clock';

const FIRST_WAIT_MS = 2 * SECOND_MS;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;

/** At most one waiting retry a key, each after twice the wait of the last. */
export class Retries {
  readonly #clock: Clock;
  readonly #waiting = new Map<string, { count: number; cancel: Cancel }>();
  #isClosed = false;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  count(key: string): number {
    return this.#waiting.get(key)?.count ?? 0;
  }

  later(key: string, run: () => void): void {
    if (this.#isClosed) return;
    const count = this.count(key);
    this.forget(key);
    const cancel = this.#clock.after(Math.min(FIRST_WAIT_MS * 2 ** count, LONGEST_WAIT_MS), run);
    this.#waiting.set(key, { count: count + 1, cancel });
  }

  forget(key: string): void {
    this.#waiting.get(key)?.cancel();
    this.#waiting.delete(key);
  }

  close(): void {
    this.#isClosed = true;
    for (const key of this.#waiting.keys()) this.forget(key);
  }
}
