import {
  REVENGE_WINDOW_MS,
  type TiltSignal,
  hourlyThreshold,
  overtradeTrigger,
  revengeTrigger,
  tiltScore,
  tradesInHourBefore,
} from '@risk-guardian/core/coach';
import { LOCKOUT_REASONS } from '@risk-guardian/core/limits';
import { COOL_OFF_MS, type CoolOffTrigger } from '@risk-guardian/core/orders';
import { type Decimal, type Instant } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { imposeLockout } from '../limits/lockouts';

export interface CoachState {
  signals: TiltSignal[];
  tradesLastHour: number;
  hourlyThreshold: number;
  lossesInARow: number;
  lastLossAt: Instant | null;
}

/** What would start a cool-off for an entry in `symbol` at `at`. `earlier` are the entries before it, oldest first. */
export function coolOffTriggers(
  { ledger, state, rules }: Account,
  symbol: string,
  at: Instant,
  earlier: readonly { at: Instant }[],
): CoolOffTrigger[] {
  if (!rules.coolOffs) return [];
  const lastCoolOff = state.lockouts.all.findLast(({ cause }) => cause === 'coolOff');
  return [
    revengeTrigger(symbol, at, ledger.closedTrades(), ledger.habits),
    overtradeTrigger(at, earlier, ledger.habits, lastCoolOff?.since),
  ].filter((trigger) => trigger !== null);
}

export function startCoolOff(account: Account, trigger: CoolOffTrigger, volume: Decimal, at: Instant): void {
  const until = at + COOL_OFF_MS;
  const message = `${LOCKOUT_REASONS.coolOff} ${trigger.message}`;
  const score = trigger.score ?? tiltScore(volume, trigger.minVolume);
  account.log('coolOff', trigger.kind, message, { until, score });
  if (imposeLockout(account, { cause: 'coolOff', since: at, until }))
    account.alert('coolOff', 'Time to cool off', message, 'coolOff');
}

export function coachState(account: Account): CoachState {
  const { ledger } = account;
  const { habits } = ledger;
  const now = account.now();
  const closed = ledger.closedTrades();
  const tradesLastHour = tradesInHourBefore(now, ledger.entries);
  const threshold = hourlyThreshold(habits);
  const signals: TiltSignal[] = [{ kind: 'overtrade', score: tiltScore(tradesLastHour, threshold) }];
  const latest = ledger.trades.at(-1);
  if (latest && now - latest.openAt < COOL_OFF_MS) {
    const others = ledger.closedSince(latest.openAt - REVENGE_WINDOW_MS).filter((trade) => trade !== latest);
    const revenge = revengeTrigger(latest.symbol, latest.openAt, others, habits);
    if (revenge) signals.push({ kind: revenge.kind, score: tiltScore(latest.volume, revenge.minVolume) });
  }
  return {
    signals,
    tradesLastHour,
    hourlyThreshold: threshold,
    lossesInARow: habits.lossesInARow,
    lastLossAt: closed.findLast(({ net }) => Number(net) < 0)?.closeAt ?? null,
  };
}
