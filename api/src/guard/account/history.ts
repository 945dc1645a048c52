import { setImmediate as nextTurn } from 'node:timers/promises';
import { BalanceWalk, type ResetClock, balanceChange, dealsSince } from '@risk-guardian/core/limits';
import { type Deal, dealNet } from '@risk-guardian/core/market';
import type { RuleSet } from '@risk-guardian/core/rules';
import { type Instant, big } from '@risk-guardian/core/values';
import type { AccountReading } from '../../bridge/bridge';
import type { Account } from './account';

/** About two milliseconds of work, after which other accounts' ticks get their turn. */
const DEALS_A_SLICE = 100;

/** Work that pauses at each `yield`, unless the history is short enough to need no pause. */
export type SlicedWork<Result> = Generator<void, Result>;

function* inSlices(deals: readonly Deal[], handle: (slice: readonly Deal[]) => void): SlicedWork<void> {
  for (let from = 0; from < deals.length; from += DEALS_A_SLICE) {
    if (from > 0) yield;
    handle(deals.slice(from, from + DEALS_A_SLICE));
  }
}

export async function runInSlices<Result>(work: SlicedWork<Result>): Promise<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    await nextTurn();
  }
}

export function trailsEndOfDay({ drawdownType, trailOn }: RuleSet): boolean {
  return drawdownType === 'trailing' && trailOn === 'endOfDayBalance';
}

/** Follows the balance from `from` to `now`, backing its start out of the reading. */
export function* walkBalance(
  reading: AccountReading,
  from: Instant,
  now: Instant,
  clock: ResetClock | null,
): SlicedWork<BalanceWalk> {
  const deals = dealsSince(from, reading.deals);
  let opening = big(reading.balance);
  yield* inSlices(deals, (slice) => {
    opening = opening.minus(balanceChange(slice));
  });
  const walk = new BalanceWalk(opening, clock);
  walk.reach(from);
  yield* inSlices(deals, (slice) => walk.pass(slice));
  walk.reach(now);
  return walk;
}

/** Takes in a sync's history, which starts at `from`: the start balance, the peaks, and the trades. */
export function* takeHistory(account: Account, reading: AccountReading, from: Instant): SlicedWork<void> {
  const { state, ledger } = account;
  const now = account.now();
  if (state.peaks.firstDeposit === null) {
    const deposit = reading.deals.find((deal) => deal.kind === 'cash' && dealNet(deal).gt(0));
    const amount = deposit ? dealNet(deposit) : big(reading.balance);
    if (amount.gt(0)) state.peaks.setFirstDeposit(amount.toFixed());
    account.adoptRules(account.rules);
  }

  const clock = trailsEndOfDay(account.rules) ? account.rules : null;
  // Deals at the very instant of a correction were already there to be corrected.
  const walk = yield* walkBalance(reading, Math.max(from, state.peaks.current.since + 1), now, clock);
  state.peaks.raise('closedBalance', walk.highest);
  state.peaks.raise('equity', walk.highest);
  if (walk.highestAtReset) state.peaks.raise('endOfDayBalance', walk.highestAtReset);

  yield* inSlices(reading.deals, (slice) => {
    ledger.absorb(slice);
    ledger.retire(Math.min(now, slice.at(-1)?.at ?? now));
  });
  ledger.retire(now);
}
