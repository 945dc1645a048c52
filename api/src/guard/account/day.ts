import {
  type Baseline,
  NO_LIMITS,
  type TradingDay,
  limitsOf,
  tomorrowsBaseline,
  tradingDayAt,
} from '@risk-guardian/core/limits';
import { type Deal, dealNet, isTransfer } from '@risk-guardian/core/market';
import { type Big, HOUR_MS, type Instant, MINUTE_MS, big, sum } from '@risk-guardian/core/values';
import type { DayOpening } from '../state/day';
import type { Account, BrokerState } from './account';
import { ownEquity } from './equity';
import { STALE_AFTER_MS } from './prices';

/** If the clock is put back by less than this, the trading day stays. */
const LONGEST_STEP_BACK_MS = MINUTE_MS;

type Seen = NonNullable<DayOpening['seen']>;

/** What history says of a reset that we did not witness. It cannot give floating P&L, so equity is taken as the balance. */
export function openingFromHistory(
  { ledger }: Account,
  broker: BrokerState,
  { startsAt }: TradingDay,
): DayOpening {
  const balance = big(broker.balance).minus(ledger.balanceChange(startsAt)).toFixed();
  const isEstimated =
    broker.positions.some(({ openAt }) => openAt < startsAt) || ledger.wasHoldingAt(startsAt - 1);
  return { startsAt, balance, equity: balance, isEstimated };
}

export function baselineOf({ ledger, state }: Account, opening: DayOpening): Baseline {
  const moved = sum(ledger.transfersSince(opening.startsAt).map(dealNet));
  return {
    dayBalance: moved.plus(opening.balance).toFixed(),
    dayEquity: moved.plus(opening.equity).toFixed(),
    ...state.peaks.forBaseline,
  };
}

function bookedInLastHour({ ledger, today: { startsAt } }: Account): Big {
  return ledger.balanceChange(startsAt - HOUR_MS, startsAt);
}

function seenSoFar(account: Account, { unexplained }: BrokerState): Seen {
  const lastHour = bookedInLastHour(account).plus(unexplained).toFixed();
  return { lastHour, peakBefore: null, payoutPeakBefore: null, equityGap: null };
}

/** The end-of-day peaks follow the opening balance, also down, when it turns out to have been wrong. */
function reopen({ state: { day, peaks } }: Account, wrong: DayOpening, opening: DayOpening): void {
  const { peakBefore = null, payoutPeakBefore = null } = wrong.seen ?? {};
  day.open(opening);
  if (peakBefore !== null && big(peaks.current.endOfDayBalance).eq(wrong.balance))
    peaks.set({ endOfDayBalance: peakBefore });
  if (payoutPeakBefore !== null && big(peaks.lastPayout?.peaks.endOfDayBalance ?? 0).eq(wrong.balance))
    peaks.setSincePayout({ endOfDayBalance: payoutPeakBefore });
  peaks.raiseOverall('endOfDayBalance', opening.balance);
  if ((peaks.lastPayout?.at ?? Infinity) < opening.startsAt)
    peaks.raiseSincePayout('endOfDayBalance', opening.balance);
}

function isSmallBeside(value: Big, amount: Big): boolean {
  return value.abs().times(4).lt(amount.abs());
}

/** Ticks count credit before its deal is seen, so the day may have opened on an equity that had it. */
export function takeLateCredit({ state, ledger, today }: Account): void {
  const day = state.day.opening;
  if (!day?.seen?.equityGap || day.startsAt !== today.startsAt) return;
  const gap = big(day.seen.equityGap);
  const amount = ledger
    .dealsSince(day.startsAt - HOUR_MS, day.startsAt)
    .flatMap((deal) => (deal.kind === 'credit' ? dealNet(deal) : []))
    .find((credit) => isSmallBeside(gap.minus(credit), credit));
  if (!amount) return;
  const seen = { ...day.seen, equityGap: gap.minus(amount).toFixed() };
  state.day.open({ ...day, equity: big(day.equity).minus(amount).toFixed(), seen });
}

/**
 * Money that moved before the reset and shows up after it is mended at once, since until then a payout looks like a loss.
 * The opening equity may have had it already: a tick can overtake the deal.
 */
export function takeLateTransfers(account: Account, fresh: readonly Deal[]): void {
  const day = account.state.day.opening;
  if (!day?.seen || day.startsAt !== account.today.startsAt) return;
  const amount = sum(fresh.filter((deal) => deal.at < day.startsAt && isTransfer(deal)).map(dealNet));
  if (amount.isZero()) return;
  const lastHour = amount.plus(day.seen.lastHour);
  if (!bookedInLastHour(account).eq(lastHour)) return;

  const balance = amount.plus(day.balance).toFixed();
  const gap = day.seen.equityGap === null ? null : big(day.seen.equityGap);
  const hadIt = gap !== null && isSmallBeside(gap.minus(amount), amount);
  const lackedIt = gap !== null && isSmallBeside(gap, amount);
  const equity = hadIt ? day.equity : lackedIt ? amount.plus(day.equity).toFixed() : balance;
  const equityGap = hadIt ? gap.minus(amount).toFixed() : lackedIt ? day.seen.equityGap : null;
  reopen(account, day, {
    startsAt: day.startsAt,
    balance,
    equity,
    isEstimated: day.isEstimated || (gap !== null && equityGap === null),
    seen: { ...day.seen, lastHour: lastHour.toFixed(), equityGap },
  });
}

/** With a complete history in hand: the day opened on a wrong balance if a deal from before the reset came late. */
export function checkOpening(account: Account, broker: BrokerState): void {
  takeLateCredit(account);
  const { state, today } = account;
  const day = state.day.opening;
  if (day?.startsAt !== today.startsAt || !day.seen || bookedInLastHour(account).eq(day.seen.lastHour))
    return;
  const seen = { ...day.seen, lastHour: seenSoFar(account, broker).lastHour, equityGap: null };
  reopen(account, day, { seen, ...openingFromHistory(account, broker, today) });
}

/** With the link down over a reset, the last that was seen stands in for the opening. Nothing is judged by it. */
function provisionalBaseline(account: Account, broker: BrokerState): Baseline {
  const opening = openingFromHistory(account, broker, account.today);
  const known = baselineOf(account, opening);
  return {
    ...tomorrowsBaseline(known, opening.balance),
    dayBalance: known.dayBalance,
    dayEquity: known.dayEquity,
  };
}

/** Brings the day's opening, the baseline and the limits up to date. */
export function refreshLimits(account: Account): void {
  const { state, broker, today } = account;
  if (broker && account.isLive && state.day.opening?.startsAt !== today.startsAt)
    state.day.open({ seen: seenSoFar(account, broker), ...openingFromHistory(account, broker, today) });
  const { opening } = state.day;
  account.baseline =
    broker &&
    (opening?.startsAt === today.startsAt
      ? baselineOf(account, opening)
      : provisionalBaseline(account, broker));
  account.limits = account.baseline ? limitsOf(account.rules, account.baseline) : NO_LIMITS;
}

/** While a held symbol is quoted at zero, equity is our own guess. The broker's last figure is better, if it is recent. */
function witnessedEquity(broker: BrokerState, now: Instant): { equity: Big; isEstimated: boolean } {
  const { lastReported } = broker;
  const isRecent = lastReported !== null && now - lastReported.at < 2 * STALE_AFTER_MS;
  return { equity: big(isRecent ? lastReported.equity : broker.equity), isEstimated: lastReported !== null };
}

function openDay(account: Account, broker: BrokerState, now: Instant): void {
  const { state, prices, today } = account;
  const { current, lastPayout } = state.peaks;
  const opening = openingFromHistory(account, broker, today);
  const seen: Seen = {
    ...seenSoFar(account, broker),
    peakBefore: current.endOfDayBalance,
    payoutPeakBefore: lastPayout?.peaks.endOfDayBalance ?? null,
  };
  const isOnTime = now - account.clock.whenBothReach(today.startsAt) < STALE_AFTER_MS;
  if (isOnTime && broker.positions.length > 0 && Number(broker.equity) !== 0) {
    const { equity, isEstimated } = witnessedEquity(broker, now);
    const equityGap = equity.minus(ownEquity(prices, broker).equity).minus(broker.unexplained).toFixed();
    const witnessed = equity.minus(broker.balance).plus(opening.balance).toFixed();
    state.day.open({ ...opening, equity: witnessed, isEstimated, seen: { ...seen, equityGap } });
  } else state.day.open({ seen, ...opening });
  state.peaks.raiseOverall('endOfDayBalance', opening.balance);
  if ((lastPayout?.at ?? Infinity) < today.startsAt)
    state.peaks.raiseSincePayout('endOfDayBalance', opening.balance);
  account.ledger.retire(Math.min(now, account.brokerTime(now)));
}

/** When the day ends by our clock. A broker whose clock is behind ours has not reset yet, so we wait for it. */
export function nextResetAt({ clock, today }: Account): Instant {
  return clock.whenBothReach(today.resetsAt);
}

/** Starts the trading day that it now is, if that is another. With the link down, its opening is left for the next sync. */
export function passReset(account: Account): boolean {
  const { state, broker, today } = account;
  const now = account.now();
  const hasGoneBack = now < today.startsAt - LONGEST_STEP_BACK_MS;
  if (now < nextResetAt(account) && !hasGoneBack) return false;
  account.today = tradingDayAt(now, account.rules);
  state.lockouts.dropEnded(now);
  if (broker && account.isLive && !hasGoneBack) openDay(account, broker, now);
  refreshLimits(account);
  return true;
}
