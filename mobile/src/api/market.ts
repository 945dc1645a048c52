import { foldQuote, type Candle, type Timeframe } from '@risk-guardian/core/market';
import type { OrderContext } from '@risk-guardian/core/orders';
import { MINUTE_MS } from '@risk-guardian/core/values';
import { getOrderContext, listCandles, type AccountView, type InputOf } from '@risk-guardian/core/wire';
import { useEffect } from 'react';

import { useServerNow } from '@/lib/server-clock';
import { liveContext } from '@/lib/trade/live-context';

import { patchAnswer, useRead } from './hooks';
import { useSocketEvent } from './live';
import { useQuote } from './quotes';

const CONTEXT_INTERVAL_MS = 4000;
const CANDLES_KEPT = 500;

export interface Reading<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => void;
}

/**
 * All that is needed to judge an order in one symbol without asking the server, or a change to the pending order
 * `replacing`. Unless `isActive`, it only follows what another caller reads.
 */
export function useLiveContext(
  account: AccountView | undefined,
  symbol: string,
  isActive: boolean,
  replacing?: string,
): Reading<OrderContext> {
  const { data, error, refetch } = useRead(
    getOrderContext,
    { params: { accountId: account?.id ?? '' }, query: { symbol, replacing } },
    { enabled: isActive, persist: !replacing, staleTime: 0, refetchInterval: CONTEXT_INTERVAL_MS },
  );
  const readAgain = (): void => {
    if (isActive) void refetch();
  };
  useSocketEvent('position', readAgain);
  useSocketEvent('lockout', readAgain);
  useSocketEvent('account', readAgain);
  useSocketEvent('news', readAgain);

  const quote = useQuote(symbol);
  const now = useServerNow();
  if (!data || !account) return { data: undefined, error, refetch: readAgain };
  // The streamed figure counts the order that is being replaced.
  const streamed = replacing ? { ...account, equityAtStops: data.equityAtStops } : account;
  return { data: liveContext(data, streamed, quote, now), error, refetch: readAgain };
}

/** A symbol's candles, oldest first, with each streamed quote folded in. */
export function useCandles(
  accountId: string,
  symbol: string,
  timeframe: Timeframe,
  isActive: boolean,
): Reading<Candle[]> {
  const input: InputOf<typeof listCandles> = {
    params: { accountId },
    query: { symbol, timeframe, limit: CANDLES_KEPT },
  };
  const { data, error, refetch } = useRead(listCandles, input, {
    enabled: isActive,
    persist: false,
    staleTime: 0,
  });

  // The socket skips ticks, so true highs and lows are read again. `refetchInterval` would be put off by every quote.
  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => void refetch(), MINUTE_MS);
    return () => clearInterval(timer);
  }, [isActive, refetch]);

  // A link that comes back changes the account.
  useSocketEvent('account', () => {
    if (isActive && error) void refetch();
  });

  useSocketEvent('quotes', ({ quotes }) => {
    const quote = quotes.find((quoted) => quoted.symbol === symbol);
    if (!quote || !isActive) return;
    patchAnswer(listCandles, input, (answer) => {
      const candles = [...answer.candles];
      foldQuote(candles, quote, timeframe, CANDLES_KEPT);
      return { candles };
    });
  });
  return { data: data?.candles, error, refetch: () => void refetch() };
}
