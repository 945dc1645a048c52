import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  BalanceWalk,
  type ResetClock,
  balanceChange,
  dealsSince,
  netOfKind,
} from '@risk-guardian/core/limits';
import { type Deal, dealNet, isTransfer } from '@risk-guardian/core/market';
import { emptyHistory } from '@risk-guardian/core/progress';
import type { RuleSet } from '@risk-guardian/core/rules';
import { type Big, type Instant, big, greatest } from '@risk-guardian/core/values';
import type { AccountReading, Snapshot } from '../../bridge/bridge';
import type { Account } from './account';
import { notePeaks } from './peaks';

/** About two milliseconds of work, after which other accounts' ticks get their turn. */
const DEALS_A_SLICE = 100;
/** Brokers round, so history may miss the balance by this much and still be whole. */
const ROUNDING = 1;

/** Work that pauses at each `yield`, unless the history is short enough to need no pause. */
export type SlicedWork<Result> = Generator<void, Result>;

type Deals = Pick<AccountReading, 'deals' | 'balance'>;

/** Sees each slice of a sync's history while the ledger still holds it. */
export type HistoryReader = (deals: readonly Deal[], balanceBefore: Big) => void;

export function* inSlices(
  deals: readonly Deal[],
  handle: (slice: readonly Deal[]) => void,
): SlicedWork<void> {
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

/** The balance before the first of `deals`, which end at `balance`. */
export function* balanceBefore(deals: readonly Deal[], balance: string): SlicedWork<Big> {
  let opening = big(balance);
  yield* inSlices(deals, (slice) => {
    opening = opening.minus(balanceChange(slice));
  });
  return opening;
}

export function isWholeHistory(openingBalance: Big): boolean {
  return openingBalance.abs().lt(ROUNDING);
}

/** Follows the balance from `from` to `now`, backing its start out of the reading. */
export function* walkBalance(
  reading: Deals,
  from: Instant,
  now: Instant,
  clock: ResetClock | null,
): SlicedWork<BalanceWalk> {
  const deals = dealsSince(from, reading.deals);
  const walk = new BalanceWalk(yield* balanceBefore(deals, reading.balance), clock);
  walk.reach(from);
  yield* inSlices(deals, (slice) => walk.pass(slice));
  walk.reach(now);
  return walk;
}

/** In a history cut short, the first deposit in sight may be a small later one, so the balance stands in for it. */
function noteStartBalance(account: Account, { deals, balance }: Snapshot, opening: Big): void {
  const deposit = deals.find((deal) => isTransfer(deal) && dealNet(deal).gt(0));
  const amount = deposit && opening.abs().times(2).lt(dealNet(deposit)) ? dealNet(deposit) : big(balance);
  if (amount.gt(0)) account.state.peaks.setFirstDeposit(amount.toFixed());
  account.adoptRules(account.rules);
}

/** Release 0.2.0 stored no history, and counted credit in the day's opening equity and in the equity peak. */
function takeOutCredit({ state }: Account, { credit, deals }: Snapshot): void {
  const { opening } = state.day;
  if (!opening) return;
  const creditThen = big(credit).minus(netOfKind('credit', dealsSince(opening.startsAt, deals)));
  state.day.open({ ...opening, equity: big(opening.equity).minus(creditThen).toFixed() });
  const { equity, closedBalance } = state.peaks.current;
  state.peaks.set({ equity: greatest(big(closedBalance), big(equity).minus(credit)).toFixed() });
}

/** Kept up whatever is trailed, unlike the overall end-of-day peak, which the rule editor reads when it is first needed. */
export function* noteEndOfDayPeakSincePayout(
  account: Account,
  known: Deals,
  from: Instant,
): SlicedWork<void> {
  const { peaks } = account.state;
  const payout = peaks.lastPayout;
  if (!payout) return;
  const start = Math.max(from, payout.at + 1, payout.peaks.since + 1);
  const { highestAtReset } = yield* walkBalance(known, start, account.now(), account.rules);
  const isSamePayout = peaks.lastPayout?.dealId === payout.dealId;
  if (highestAtReset && isSamePayout) peaks.raiseSincePayout('endOfDayBalance', highestAtReset);
}

function* noteEndOfDayPeak(account: Account, known: Deals, from: Instant): SlicedWork<void> {
  const { peaks } = account.state;
  // Deals at the very instant of a correction were already there to be corrected.
  const start = Math.max(from, peaks.current.since + 1);
  const { highestAtReset } = yield* walkBalance(known, start, account.now(), account.rules);
  if (highestAtReset) peaks.raiseOverall('endOfDayBalance', highestAtReset);
}

/** Takes in a sync's history, which starts at `from`: the start balance, the peaks, the payouts and the trades. */
export function* takeHistory(
  account: Account,
  snapshot: Snapshot,
  from: Instant,
  read: HistoryReader,
): SlicedWork<void> {
  const { state, ledger } = account;
  const now = account.brokerTime(account.now());
  let balance = yield* balanceBefore(snapshot.deals, snapshot.balance);
  if (state.archive.history === null) {
    takeOutCredit(account, snapshot);
    state.archive.restart(emptyHistory(account.rules));
  }
  if (from === 0 ? !isWholeHistory(balance) : snapshot.isHistoryCutShort)
    state.archive.amendHistory({ isCutShort: true });
  if (state.peaks.firstDeposit === null) noteStartBalance(account, snapshot, balance);

  if (state.peaks.current.since < Math.max(from, 1))
    for (const name of ['closedBalance', 'equity'] as const) state.peaks.raiseOverall(name, balance);
  const payoutAt = snapshot.deals.findIndex(({ id }) => id === state.peaks.lastPayout?.dealId);
  let passed = 0;
  yield* inSlices(snapshot.deals, (slice) => {
    ledger.absorb(slice);
    read(slice, balance);
    balance = notePeaks(state.peaks, slice, balance, payoutAt - passed);
    passed += slice.length;
    ledger.retire(Math.min(now, slice.at(-1)?.at ?? now));
  });
  if (trailsEndOfDay(account.rules)) yield* noteEndOfDayPeak(account, snapshot, from);
  yield* noteEndOfDayPeakSincePayout(account, snapshot, from);
  ledger.retire(now);
}
