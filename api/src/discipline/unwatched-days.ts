import { type ResetClock, tradingDayAt } from '@risk-guardian/core/limits';
import { type Instant, MINUTE_MS, countWhile } from '@risk-guardian/core/values';
import type { Database } from '../db/database';

/** A restart or a brief drop of the link does not cost the trader a day of their streak. */
const SHORTEST_GAP_MS = 5 * MINUTE_MS;

interface Gap {
  from: Instant;
  until: Instant;
}

/** The trading dates on which a trade was held while the guard was not watching. Call `addHeld` for each trade. */
export class UnwatchedDays {
  readonly dates = new Set<string>();
  readonly #gaps: readonly Gap[];
  readonly #clock: ResetClock;

  private constructor(gaps: readonly Gap[], clock: ResetClock) {
    this.#gaps = gaps;
    this.#clock = clock;
  }

  static async read(
    db: Database,
    accountId: string,
    clock: ResetClock,
    now: Instant,
  ): Promise<UnwatchedDays> {
    const rows = await db.read
      .selectFrom('unwatched')
      .selectAll()
      .where('account_id', '=', accountId)
      .orderBy('from_at')
      .execute();
    const gaps = rows.map((row) => ({ from: row.from_at, until: row.until_at ?? now }));
    return new UnwatchedDays(
      gaps.filter(({ from, until }) => until - from >= SHORTEST_GAP_MS),
      clock,
    );
  }

  addHeld(openAt: Instant, closeAt: Instant): void {
    const first = countWhile(this.#gaps, ({ until }) => until <= openAt);
    const end = countWhile(this.#gaps, ({ from }) => from < closeAt);
    for (const gap of this.#gaps.slice(first, end)) {
      for (let at = Math.max(openAt, gap.from); at <= Math.min(closeAt, gap.until);) {
        const day = tradingDayAt(at, this.#clock);
        this.dates.add(day.date);
        at = day.resetsAt;
      }
    }
  }
}
