import type { ResetClock } from '@risk-guardian/core/limits';
import { type AccountHistory, withDeals } from '@risk-guardian/core/progress';
import { type Instant, MINUTE_MS } from '@risk-guardian/core/values';
import type { AccountReading } from '../../bridge/bridge';
import type { Account } from './account';
import {
  type SlicedWork,
  balanceBefore,
  inSlices,
  isWholeHistory,
  noteEndOfDayPeakSincePayout,
  runInSlices,
} from './history';

const RETRY_MS = 5 * MINUTE_MS;

/** Whether the archived days were cut by the clock that is in force. */
export function hasCurrentDays({ state, rules }: Account): boolean {
  const clock = state.archive.history?.clock;
  return clock?.resetTimezone === rules.resetTimezone && clock.resetTime === rules.resetTime;
}

/** Days that the provider no longer serves stay as the old clock cut them. */
function* daysUnder(
  clock: ResetClock,
  history: AccountHistory,
  { deals, balance }: AccountReading,
  through: Instant,
): SlicedWork<AccountHistory['days']> {
  const isWhole = isWholeHistory(yield* balanceBefore(deals, balance));
  const kept = isWhole ? [] : history.days.filter(({ startsAt }) => startsAt <= (deals[0]?.at ?? Infinity));
  const from = kept.at(-1)?.resetsAt ?? 0;
  let recut: AccountHistory = { ...history, clock, days: kept, transfers: [] };
  yield* inSlices(
    deals.filter(({ at }) => from <= at && at < through),
    (slice) => (recut = withDeals(recut, slice)),
  );
  return recut.days;
}

/** After a change of clock, cuts the archived days again from the broker's history. */
export class PastDays {
  /** Infinity while a read is under way. */
  #dueAt: Instant = 0;

  constructor(
    private readonly account: Account,
    private readonly onDone: () => void,
  ) {}

  /** Returns when to look again. */
  review(now: Instant): Instant {
    const { account } = this;
    if (hasCurrentDays(account)) return Infinity;
    if (now < this.#dueAt) return this.#dueAt;
    this.#dueAt = Infinity;
    this.#recut()
      .then(() => (this.#dueAt = 0))
      .catch((error: unknown) => {
        account.services.log.debug(
          { err: error, accountId: account.identity.id },
          'past days could not be read',
        );
        this.#dueAt = account.now() + RETRY_MS;
      })
      .finally(this.onDone);
    return Infinity;
  }

  async #recut(): Promise<void> {
    const { link, rules, state } = this.account;
    const { history, current } = state.archive;
    if (!history || !link) throw new Error('The broker has not been read');
    const clock = { resetTimezone: rules.resetTimezone, resetTime: rules.resetTime };
    const reading = history.days.length > 0 ? await link.read(0) : null;
    const days = reading ? await runInSlices(daysUnder(clock, history, reading, current.through)) : [];
    if (reading) await runInSlices(noteEndOfDayPeakSincePayout(this.account, reading, 0));
    // If the archive has moved on meanwhile, the next review starts again.
    if (state.archive.history === history) state.archive.amendHistory({ clock, days });
  }
}
