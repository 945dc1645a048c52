import { tradingSpanFrom } from '@risk-guardian/core/market';
import type { Instant } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { STALE_AFTER_MS } from '../account/prices';

export interface Health {
  /** Held symbols whose feed is lost while their market is open. */
  silentSymbols: string[];
  recheckAt: Instant;
}

export function feedHealth({ broker, prices, linkChangedAt }: Account, now: Instant): Health {
  const health: Health = { silentSymbols: [], recheckAt: Infinity };
  for (const { symbol, openAt } of broker?.positions ?? []) {
    const spec = prices.symbols.get(symbol);
    const span = spec && tradingSpanFrom(now, spec);
    if (!span) continue;
    const lostAt = Math.max(linkChangedAt, openAt, span.from, prices.quotedAt(symbol) ?? 0) + STALE_AFTER_MS;
    if (now >= lostAt && !health.silentSymbols.includes(symbol)) health.silentSymbols.push(symbol);
    health.recheckAt = Math.min(health.recheckAt, now >= lostAt ? span.until : lostAt);
  }
  return health;
}
