import { type Instant, SECOND_MS } from '@risk-guardian/core/values';

/** The wait after each read of a run. The last stays under the 10 s in which an unconfirmed order is settled. */
const GAPS_MS = [1, 1, 1, 1, 2, 4, 8].map((seconds) => seconds * SECOND_MS);
/** A read this long after the last starts a new run. */
const QUIET_MS = 15 * SECOND_MS;

/** The provider meters fresh reads, so those that keep being asked for, or keep failing, come further apart. */
export class ReadPace {
  nextAt: Instant = -Infinity;
  #lastAt: Instant = -Infinity;
  #inARow = 0;

  noteAsked(now: Instant): void {
    this.#inARow = now - this.#lastAt < QUIET_MS ? Math.min(this.#inARow + 1, GAPS_MS.length - 1) : 0;
    this.#lastAt = now;
    this.nextAt = now + (GAPS_MS[this.#inARow] ?? 0);
  }
}
