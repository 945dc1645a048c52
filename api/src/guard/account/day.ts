import {
  type Baseline,
  type TradingDay,
  balanceChange,
  NO_LIMITS,
  limitsOf,
  netOfKind,
  tradingDayAt,
} from '@risk-guardian/core/limits';
import { type Big, type Decimal, HOUR_MS, big } from '@risk-guardian/core/values';
import type { DayOpening } from '../state/day';
import { type Account, type BrokerState } from './account';
import { STALE_AFTER_MS } from './prices';

/** What history says of a reset that we did not witness. It cannot give floating P&L, so equity is taken as the balance. */
export function openingFromHistory(
  { ledger }: Account,
  broker: BrokerState,
  { startsAt }: TradingDay,
): DayOpening {
  const since = ledger.dealsSince(startsAt);
  const balance = big(broker.balance).minus(balanceChange(since));
  const credit = big(broker.credit).minus(netOfKind('credit', since));
  const isEstimated =
    broker.positions.some(({ openAt }) => openAt < startsAt) ||
    ledger.trades.some(({ openAt, closeAt }) => openAt < startsAt && closeAt !== null && closeAt >= startsAt);
  return { startsAt, balance: balance.toFixed(), equity: balance.plus(credit).toFixed(), isEstimated };
}

export function baselineOf({ ledger, state }: Account, opening: DayOpening): Baseline {
  const since = ledger.dealsSince(opening.startsAt);
  const cash = netOfKind('cash', since);
  const { closedBalance, endOfDayBalance, equity } = state.peaks.current;
  return {
    dayBalance: cash.plus(opening.balance).toFixed(),
    dayEquity: cash.plus(netOfKind('credit', since)).plus(opening.equity).toFixed(),
    peaksSincePayout: null,
    peaks: { closedBalance, endOfDayBalance, equity },
  };
}

function bookedInLastHour({ ledger, today: { startsAt } }: Account): Big {
  return balanceChange(ledger.dealsSince(startsAt - HOUR_MS).filter(({ at }) => at < startsAt));
}

function seenSoFar(
  account: Account,
  { unexplained }: BrokerState,
  peakBefore: Decimal | null,
): DayOpening['seen'] {
  return { lastHour: bookedInLastHour(account).plus(unexplained).toFixed(), peakBefore };
}

/** With a complete history in hand: the day opened on a wrong balance if a deal from before the reset came late. */
export function checkOpening(account: Account, broker: BrokerState): void {
  const { state, today } = account;
  const day = state.day.opening;
  if (day?.startsAt !== today.startsAt || !day.seen || bookedInLastHour(account).eq(day.seen.lastHour))
    return;
  const opening = openingFromHistory(account, broker, today);
  state.day.open({ seen: seenSoFar(account, broker, day.seen.peakBefore), ...opening });
  if (day.seen.peakBefore !== null && big(state.peaks.current.endOfDayBalance).eq(day.balance))
    state.peaks.set({ endOfDayBalance: day.seen.peakBefore });
  state.peaks.raise('endOfDayBalance', opening.balance);
}

/** Brings the day's opening, the baseline and the limits up to date. */
export function refreshLimits(account: Account): void {
  const { state, broker, today } = account;
  if (broker && account.isLive && state.day.opening?.startsAt !== today.startsAt) {
    state.day.open({ seen: seenSoFar(account, broker, null), ...openingFromHistory(account, broker, today) });
  }
  account.baseline =
    broker && state.day.opening?.startsAt === today.startsAt ? baselineOf(account, state.day.opening) : null;
  account.limits = account.baseline ? limitsOf(account.rules, account.baseline) : NO_LIMITS;
}

/** Starts the next trading day if the reset has come. With the link down, its opening is left for the next sync. */
export function passReset(account: Account): boolean {
  const { state, broker } = account;
  const now = account.now();
  if (now < account.today.resetsAt) return false;
  account.today = tradingDayAt(now, account.rules);
  state.lockouts.dropEnded(now);

  if (broker && account.isLive) {
    const opening = openingFromHistory(account, broker, account.today);
    const floating = big(broker.equity).minus(broker.balance).minus(broker.credit);
    const isWitnessed = now - opening.startsAt < STALE_AFTER_MS && broker.positions.length > 0;
    const witnessed = isWitnessed && { equity: floating.plus(opening.equity).toFixed(), isEstimated: false };
    state.day.open({
      seen: seenSoFar(account, broker, state.peaks.current.endOfDayBalance),
      ...opening,
      ...witnessed,
    });
    state.peaks.raise('endOfDayBalance', opening.balance);
    account.ledger.retire(now);
  }
  refreshLimits(account);
  return true;
}
