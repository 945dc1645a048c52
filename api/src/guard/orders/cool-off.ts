import {
  COOL_OFF_MS,
  type TiltSignal,
  hourlyThreshold,
  overtradeTrigger,
  revengeTrigger,
  tiltScore,
} from '@risk-guardian/core/coach';
import { LOCKOUT_REASONS } from '@risk-guardian/core/limits';
import type { Entry } from '@risk-guardian/core/market';
import { type Decimal, HOUR_MS, type Instant, big } from '@risk-guardian/core/values';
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
  const signal = [
    revengeTrigger(attempt.symbol, attempt.at, ledger.closedTrades(), ledger.habits),
    overtradeTrigger(
      attempt.at,
      lastHour.sort((a, b) => a.at - b.at),
      ledger.habits,
      lastCoolOff?.since,
    ),
  ].find((trigger) => trigger && big(attempt.volume).gte(trigger.minVolume));
  if (!signal || !account.rules.coolOffs) return false;
  const score =
    signal.kind === 'overtrade'
      ? tiltScore(lastHour.length, hourlyThreshold(ledger.habits))
      : tiltScore(attempt.volume, signal.minVolume);

  const until = attempt.at + COOL_OFF_MS;
  const message = `${LOCKOUT_REASONS.coolOff} ${signal.message}`;
  account.log('coolOff', signal.kind, message, { until, score });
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
      ? revengeTrigger(latest.symbol, latest.openAt, others, habits)
      : null;
  return {
    signals: [
      { kind: 'overtrade', score: tiltScore(tradesLastHour, hourlyThreshold(habits)) },
      ...(latest && revenge
        ? [{ kind: revenge.kind, score: tiltScore(latest.volume, revenge.minVolume) }]
        : []),
    ],
    tradesLastHour,
    hourlyThreshold: hourlyThreshold(habits),
    lossesInARow: habits.lossesInARow,
    lastLossAt: closed.findLast(({ net }) => Number(net) < 0)?.closeAt ?? null,
  };
}
