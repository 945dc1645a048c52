import { type Baseline, limitsOf, tradingDayAt } from '@risk-guardian/core/limits';
import type { RuleSet } from '@risk-guardian/core/rules';
import { type Decimal, ZERO, big, greatest, least } from '@risk-guardian/core/values';
import { RequestError } from '@risk-guardian/core/wire';
import type { Account } from '../account/account';
import { baselineOf, openingFromHistory } from '../account/day';
import { runInSlices, trailsEndOfDay, walkBalance } from '../account/history';
import type { Terms } from '../protect/lines';

/** The day and the limits as they would be under other rules; null while they cannot be told. */
export function termsUnder(
  account: Account,
  rules: RuleSet,
  peaks: Partial<Baseline['peaks']> = {},
): Terms | null {
  const { broker, state } = account;
  if (!broker) return null;
  const today = tradingDayAt(account.now(), rules);
  const known = baselineOf(
    account,
    state.day.opening?.startsAt === today.startsAt
      ? state.day.opening
      : openingFromHistory(account, broker, today),
  );
  const baseline = { ...known, peaks: { ...known.peaks, ...peaks } };
  return { rules, baseline, limits: limitsOf(rules, baseline), today };
}

/** End-of-day balances depend on the clock, so they are read from the broker's whole history when they begin to matter. */
export async function endOfDayPeak(account: Account, rules: RuleSet): Promise<Decimal> {
  const { link, state } = account;
  // A correction speaks for the peak that was being trailed, and for no other.
  const wasTrailed = trailsEndOfDay(account.rules);
  const from = wasTrailed ? state.peaks.current.since : 0;
  const reading = await link?.read(from).catch(() => undefined);
  if (!reading)
    throw new RequestError(
      'unavailable',
      'An end-of-day drawdown needs your broker’s history, which cannot be read just now.',
    );
  const walk = await runInSlices(walkBalance(reading, from + 1, account.now(), rules));
  const inHistory = walk.highestAtReset ?? ZERO;
  const { endOfDayBalance, closedBalance } = state.peaks.current;
  return (
    wasTrailed ? greatest(inHistory, big(endOfDayBalance)) : least(inHistory, big(closedBalance))
  ).toFixed();
}
