import type { NewsEvent } from '@risk-guardian/core/market';
import type { TimingContext } from '@risk-guardian/core/orders';
import { sessionOpensAt } from '@risk-guardian/core/rules';
import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS, WEEK_MS } from '@risk-guardian/core/values';
import type { NextBlackout } from '@risk-guardian/core/wire';
import type { Account } from '../account/account';

/** Far enough ahead for a ticket to see a blackout coming, and where a run of them ends. */
const LOOK_AHEAD_MS = 6 * HOUR_MS;
/** How calendars mark a summit or the like. */
const EVERY_CURRENCY = 'ALL';

/** High-impact events in a symbol's currencies whose blackout is on at `at`, or begins within `aheadMs`. */
function newsFor(
  { rules, prices, services }: Account,
  symbol: string,
  at: Instant,
  aheadMs = LOOK_AHEAD_MS,
): NewsEvent[] {
  const spec = prices.symbols.get(symbol);
  if (rules.newsBlackoutMinutes === null || !spec) return [];
  const windowMs = rules.newsBlackoutMinutes * MINUTE_MS;
  return services.calendar
    .highImpactBetween(at - windowMs, at + windowMs + aheadMs)
    .filter(({ currency }) => [spec.baseCurrency, spec.profitCurrency, EVERY_CURRENCY].includes(currency));
}

export function nextBlackout({ rules, services }: Account, now: Instant): NextBlackout | null {
  if (rules.newsBlackoutMinutes === null) return null;
  const windowMs = rules.newsBlackoutMinutes * MINUTE_MS;
  const [event] = services.calendar.highImpactBetween(now - windowMs, now + WEEK_MS);
  return event ? { event, from: event.at - windowMs, until: event.at + windowMs } : null;
}

/** When a blackout on the symbol next begins, looking a day ahead. */
export function nextBlackoutStart(account: Account, symbol: string, now: Instant): Instant {
  const windowMs = (account.rules.newsBlackoutMinutes ?? 0) * MINUTE_MS;
  const event = newsFor(account, symbol, now, DAY_MS).find(({ at }) => at - windowMs > now);
  return event ? event.at - windowMs : now + DAY_MS;
}

export function timingContext(
  account: Account,
  symbol: string,
  at: Instant,
  slotsUsed: number,
): TimingContext {
  const { rules, state, today } = account;
  const news = newsFor(account, symbol, at);
  return {
    now: at,
    rules,
    lockouts: [...state.lockouts.all],
    sessionOpensAt: sessionOpensAt(at, rules),
    news,
    symbol: account.prices.symbols.get(symbol) ?? { name: symbol, tradingHours: null },
    slotsUsed,
    resetsAt: today.resetsAt,
  };
}
