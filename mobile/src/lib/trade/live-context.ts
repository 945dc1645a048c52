import type { Quote } from '@risk-guardian/core/market';
import type { OrderContext } from '@risk-guardian/core/orders';
import { sessionOpensAt } from '@risk-guardian/core/rules';
import type { Instant } from '@risk-guardian/core/values';
import type { AccountView } from '@risk-guardian/core/wire';

type Streamed = Pick<
  AccountView,
  'serverTime' | 'equity' | 'equityAtStops' | 'limits' | 'rules' | 'lockouts'
>;

/** The server's context for a symbol, brought up to date with what has streamed in since it was read. */
export function liveContext(
  read: OrderContext,
  account: Streamed,
  streamedQuote: Quote | undefined,
  clock: Instant,
): OrderContext {
  // The phone's reckoning may trail by a second, and would then miss a lockout that has just begun.
  const now = Math.max(clock, read.now, account.serverTime);
  const context = { ...read, now, rules: account.rules, lockouts: account.lockouts };
  context.sessionOpensAt = sessionOpensAt(now, account.rules);

  // Only the server can tell that a price is no longer live, so its "no quote" stands until a later one comes.
  const quoteAt = read.quote?.at ?? read.now + 1;
  if (streamedQuote && streamedQuote.at >= quoteAt) {
    context.quote = streamedQuote;
    if (!read.isTickValueDerived) context.tickValue = streamedQuote.tickValue;
  }

  const { serverTime, equity, equityAtStops, limits } = account;
  const isNewer = serverTime >= read.now && equity !== null && equityAtStops !== null;
  return isNewer ? { ...context, equity, equityAtStops, limits } : context;
}
