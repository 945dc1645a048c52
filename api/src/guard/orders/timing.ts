import type { NewsEvent } from '@risk-guardian/core/market';
import { type TimingContext, type Warning, closeWarnings } from '@risk-guardian/core/orders';
import { sessionOpensAt } from '@risk-guardian/core/rules';
import { affects } from '@risk-guardian/core/schedule';
import { HOUR_MS, type Instant, MINUTE_MS } from '@risk-guardian/core/values';
import type { Account } from '../account/account';

/** Far enough ahead for a ticket to see a blackout coming, and where a run of them ends. */
const LOOK_AHEAD_MS = 6 * HOUR_MS;

/** High-impact events in these symbols' currencies whose window may be on at `at`, or begin within `aheadMs`. */
function newsFor(
  { rules, prices, services }: Account,
  symbols: readonly string[],
  at: Instant,
  aheadMs = LOOK_AHEAD_MS,
): NewsEvent[] {
  if (rules.newsBlackoutMinutes === null) return [];
  const windowMs = rules.newsBlackoutMinutes * MINUTE_MS;
  const events = services.calendar.highImpactBetween(at - windowMs, at + windowMs + aheadMs);
  const specs = symbols.flatMap((name) => prices.symbols.get(name) ?? []);
  return events.filter((event) => specs.some((spec) => affects(event, spec)));
}

/** What closing these positions now would warn of. */
export function warningsForClosing(account: Account, positions: readonly { symbol: string }[]): Warning[] {
  const now = account.now();
  const news = newsFor(
    account,
    positions.map(({ symbol }) => symbol),
    now,
    0,
  );
  return closeWarnings({ rules: account.rules, news, now });
}

export function timingContext(
  account: Account,
  symbol: string,
  at: Instant,
  slotsUsed: number,
): TimingContext {
  const { rules, state, today } = account;
  const news = newsFor(account, [symbol], at);
  return {
    now: at,
    rules,
    lockouts: [...state.lockouts.all],
    sessionOpensAt: sessionOpensAt(at, rules),
    news,
    symbol: account.prices.symbols.get(symbol) ?? { name: symbol, tradingHours: null },
    slotsUsed,
    hasPassed: state.passing.pass !== null,
    resetsAt: today.resetsAt,
  };
}
