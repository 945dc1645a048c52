import { type Baseline, limitsOf, peaksAt, tradingDayAt } from '@risk-guardian/core/limits';
import type { Terms } from '@risk-guardian/core/policies';
import type { RuleSet } from '@risk-guardian/core/rules';
import {
  type Big,
  type Decimal,
  type Instant,
  MINUTE_MS,
  ZERO,
  big,
  greatest,
  least,
} from '@risk-guardian/core/values';
import { RequestError } from '@risk-guardian/core/wire';
import type { Account } from '../account/account';
import { baselineOf, openingFromHistory } from '../account/day';
import { runInSlices, trailsEndOfDay, walkBalance } from '../account/history';
import { opensNewPhase } from '../account/passing';

/** Rules, with the day and the limits that they give. */
export type DayTerms = Omit<Terms, 'lockouts'> & { baseline: Baseline };

/** The day and the limits as they would be under other rules; null while they cannot be told. */
export function termsUnder(
  account: Account,
  rules: RuleSet,
  peaks: Partial<Baseline['peaks']> = {},
): DayTerms | null {
  const { broker, state } = account;
  if (!broker) return null;
  const today = tradingDayAt(account.now(), rules);
  const known = baselineOf(
    account,
    state.day.opening?.startsAt === today.startsAt
      ? state.day.opening
      : openingFromHistory(account, broker, today),
  );
  const baseline = opensNewPhase(account, rules)
    ? { ...known, peaks: peaksAt(broker.balance), peaksSincePayout: null }
    : { ...known, peaks: { ...known.peaks, ...peaks } };
  return { rules, baseline, limits: limitsOf(rules, baseline), today };
}

/** A preview and the edit that follows it share one reading, since the provider meters them. */
const HISTORY_KEPT_MS = MINUTE_MS;
const lastWalks = new WeakMap<Account, { key: string; at: Instant; highest: Big }>();

async function highestAtReset(account: Account, rules: RuleSet, from: Instant): Promise<Big> {
  const now = account.now();
  const key = [from, rules.resetTimezone, rules.resetTime, tradingDayAt(now, rules).startsAt].join();
  const last = lastWalks.get(account);
  if (last?.key === key && now - last.at < HISTORY_KEPT_MS) return last.highest;
  const reading = await account.link?.read(from).catch(() => undefined);
  if (!reading) {
    const message = 'An end-of-day drawdown needs your broker’s history, which cannot be read just now.';
    throw new RequestError('unavailable', message);
  }
  const walk = await runInSlices(walkBalance(reading, from + 1, account.now(), rules));
  const highest = walk.highestAtReset ?? ZERO;
  lastWalks.set(account, { key, at: now, highest });
  return highest;
}

/** End-of-day balances depend on the clock, so they are read from the broker's whole history when they begin to matter. */
export async function endOfDayPeak(account: Account, rules: RuleSet): Promise<Decimal> {
  const { peaks } = account.state;
  // A correction applies only to the peak that was being trailed.
  const wasTrailed = trailsEndOfDay(account.rules);
  const inHistory = await highestAtReset(
    account,
    rules,
    wasTrailed ? peaks.current.since : peaks.phaseOpenedAt,
  );
  const { endOfDayBalance, closedBalance } = peaks.current;
  return (
    wasTrailed ? greatest(inHistory, big(endOfDayBalance)) : least(inHistory, big(closedBalance))
  ).toFixed();
}
