import {
  COOL_OFF_MS,
  type TiltSignal,
  hourlyThreshold,
  overtradeSignal,
  revengeSignal,
} from '@risk-guardian/core/coach';
import { LOCKOUT_REASONS } from '@risk-guardian/core/limits';
import type { Entry } from '@risk-guardian/core/market';
import { type Decimal, HOUR_MS, type Instant } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { imposeLockout } from '../limits/lockouts';

export interface CoachState {
  signals: Pick<TiltSignal, 'kind' | 'score'>[];
  tradesLastHour: number;
  hourlyThreshold: number;
  lossesInARow: number;
  lastLossAt: Instant | null;
}

interface Attempt {
  symbol: string;
  volume: Decimal;
  at: Instant;
}

function inHourBefore(at: Instant, entries: readonly Entry[]): Entry[] {
  return entries.filter((entry) => entry.at <= at && at - entry.at < HOUR_MS);
}

/** Scores an entry against the trader's habits and starts a cool-off if it calls for one. `earlier` leaves the entry itself out. */
export function coachEntry(account: Account, attempt: Attempt, earlier: readonly Entry[]): boolean {
  const { ledger, state } = account;
  const lastCoolOff = state.lockouts.all.findLast(({ cause }) => cause === 'coolOff');
  if (lastCoolOff && attempt.at < lastCoolOff.until) return false;

  const lastHour = inHourBefore(attempt.at, earlier);
  // The trades that started one cool-off cannot start the next by themselves.
  const hasTradedSince = lastHour.some(({ at }) => at > (lastCoolOff?.since ?? -Infinity));
  const signal = [
    revengeSignal(attempt, ledger.closedTrades(), ledger.habits),
    hasTradedSince ? overtradeSignal(lastHour.length, ledger.habits) : null,
  ].find((candidate) => candidate?.startsCoolOff);
  if (!signal) return false;

  const until = attempt.at + COOL_OFF_MS;
  const message = `${LOCKOUT_REASONS.coolOff} ${signal.message}`;
  account.log('coolOff', signal.kind, message, { until, score: signal.score });
  if (imposeLockout(account, { cause: 'coolOff', since: attempt.at, until }))
    account.alert('coolOff', 'Time to cool off', message);
  return true;
}

export function coachState(account: Account): CoachState {
  const { ledger } = account;
  const { habits } = ledger;
  const now = account.now();
  const closed = ledger.closedTrades();
  const tradesLastHour = inHourBefore(now, ledger.entriesSince(now - HOUR_MS)).length;
  const latest = ledger.trades.at(-1);
  const others = closed.filter((trade) => trade !== latest);
  const revenge =
    latest && now - latest.openAt < COOL_OFF_MS
      ? revengeSignal({ ...latest, at: latest.openAt }, others, habits)
      : null;
  return {
    signals: [overtradeSignal(tradesLastHour, habits), ...(revenge ? [revenge] : [])].map(
      ({ kind, score }) => ({ kind, score }),
    ),
    tradesLastHour,
    hourlyThreshold: hourlyThreshold(habits),
    lossesInARow: habits.lossesInARow,
    lastLossAt: closed.findLast(({ net }) => Number(net) < 0)?.closeAt ?? null,
  };
}
