import type { Position, Quote } from '@risk-guardian/core/market';
import type { OrderContext } from '@risk-guardian/core/orders';

import { EURUSD } from '@/components/demo/demo-account';

import { anAccount, NOW } from './fixtures';

export { EURUSD };

export const aQuote = (price = '1.1', at = NOW): Quote => ({
  symbol: 'EURUSD',
  bid: price,
  ask: price,
  tickValue: '1',
  at,
});

export const aPosition = (changes: Partial<Position> = {}): Position => ({
  id: 'position-1',
  symbol: 'EURUSD',
  side: 'buy',
  volume: '1',
  openPrice: '1.1',
  openAt: NOW,
  currentPrice: '1.1',
  sl: '1.098',
  tp: null,
  costs: '0',
  profit: '0',
  clientId: null,
  ...changes,
});

/** EURUSD at 1.1, on the account of `anAccount`. */
export function aContext(changes: Partial<OrderContext> = {}): OrderContext {
  const { rules, limits, resetsAt } = anAccount();
  return {
    now: NOW,
    rules,
    limits,
    resetsAt,
    mode: 'trade',
    currency: 'USD',
    symbol: EURUSD,
    quote: aQuote(),
    tickValue: '1',
    isTickValueDerived: false,
    commissionPerLot: '0',
    equity: '10000',
    equityAtStops: '10000',
    hasPositionWithoutStop: false,
    lockouts: [],
    slotsUsed: 0,
    sessionOpensAt: null,
    news: [],
    isCalendarKnown: true,
    netted: null,
    ...changes,
  };
}
