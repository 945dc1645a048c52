import {
  type Baseline,
  type TradingDay,
  balanceChange,
  limitsOf,
  netOfKind,
  tradingDayAt,
} from '@risk-guardian/core/limits';
import { type Big, type Decimal, HOUR_MS, big } from '@risk-guardian/core/values';
import type { DayOpening } from '../records/state';
import { type Account, type Holdings, NO_LIMITS } from './account';
import { STALE_AFTER_MS } from './prices';

/** What history says of a reset that we did not witness. It cannot give floating P&L, so equity is taken as the balance. */
export function openingFromHistory(
  { ledger }: Account,
  holdings: Holdings,
  { startsAt }: TradingDay,
): DayOpening {
  const since = ledger.dealsSince(startsAt);
  const balance = big(holdings.balance).minus(balanceChange(since));
  const credit = big(holdings.credit).minus(netOfKind('credit', since));
  const isEstimated =
    holdings.positions.some(({ openAt }) => openAt < startsAt) ||
    ledger.trades.some(({ openAt, closeAt }) => openAt < startsAt && closeAt !== null && closeAt >= startsAt);
  return { startsAt, balance: balance.toFixed(), equity: balance.plus(credit).toFixed(), isEstimated };
}

export function baselineOf({ ledger, state }: Account, opening: DayOpening): Baseline {
  const since = ledger.dealsSince(opening.startsAt);
  const cash = netOfKind('cash', since);
  const { closedBalance, endOfDayBalance, equity } = state.peaks;
  return {
    dayBalance: cash.plus(opening.balance).toFixed(),
    dayEquity: cash.plus(netOfKind('credit', since)).plus(opening.equity).toFixed(),
    peaks: { closedBalance, endOfDayBalance, equity },
  };
}

export function raisePeak(
  { state, recorder }: Account,
  peak: keyof Baseline['peaks'],
  value: Big | Decimal,
): void {
  if (big(state.peaks[peak]).gte(value)) return;
  state.peaks[peak] = typeof value === 'string' ? value : value.toFixed();
  recorder.saveState();
}

function bookedInLastHour({ ledger, today: { startsAt } }: Account): Big {
  return balanceChange(ledger.dealsSince(startsAt - HOUR_MS).filter(({ at }) => at < startsAt));
}

function seenSoFar(
  account: Account,
  { unexplained }: Holdings,
  peakBefore: Decimal | null,
): DayOpening['seen'] {
  return { lastHour: bookedInLastHour(account).plus(unexplained).toFixed(), peakBefore };
}

/** With a complete history in hand: the day opened on a wrong balance if a deal from before the reset came late. */
export function checkOpening(account: Account, holdings: Holdings): void {
  const { state, today } = account;
  const { day } = state;
  if (day?.startsAt !== today.startsAt || !day.seen || bookedInLastHour(account).eq(day.seen.lastHour))
    return;
  const opening = openingFromHistory(account, holdings, today);
  state.day = { seen: seenSoFar(account, holdings, day.seen.peakBefore), ...opening };
  if (day.seen.peakBefore !== null && big(state.peaks.endOfDayBalance).eq(day.balance))
    state.peaks.endOfDayBalance = day.seen.peakBefore;
  raisePeak(account, 'endOfDayBalance', opening.balance);
  account.recorder.saveState();
}

/** Brings the day's opening, the baseline and the limits up to date. */
export function refreshLimits(account: Account): void {
  const { state, holdings, today } = account;
  if (holdings && account.isLive && state.day?.startsAt !== today.startsAt) {
    state.day = { seen: seenSoFar(account, holdings, null), ...openingFromHistory(account, holdings, today) };
    account.recorder.saveState();
  }
  account.baseline =
    holdings && state.day?.startsAt === today.startsAt ? baselineOf(account, state.day) : null;
  account.limits = account.baseline ? limitsOf(account.rules, account.baseline) : NO_LIMITS;
}

/** Starts the next trading day if the reset has come. With the link down, its opening is left for the next sync. */
export function passReset(account: Account): boolean {
  const { state, holdings } = account;
  const now = account.now();
  if (now < account.today.resetsAt) return false;
  account.today = tradingDayAt(now, account.rules);
  state.lockouts = state.lockouts.filter(({ until }) => until > now);

  if (holdings && account.isLive) {
    const opening = openingFromHistory(account, holdings, account.today);
    const floating = big(holdings.equity).minus(holdings.balance).minus(holdings.credit);
    const isWitnessed = now - opening.startsAt < STALE_AFTER_MS && holdings.positions.length > 0;
    const witnessed = isWitnessed && { equity: floating.plus(opening.equity).toFixed(), isEstimated: false };
    state.day = { seen: seenSoFar(account, holdings, state.peaks.endOfDayBalance), ...opening, ...witnessed };
    raisePeak(account, 'endOfDayBalance', opening.balance);
    account.ledger.retire(now);
  }
  account.recorder.saveState();
  refreshLimits(account);
  return true;
}
