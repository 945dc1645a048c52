import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS } from '../values';
import type { Candle, Quote, Timeframe } from './symbol';

export const TIMEFRAME_MS: Record<Timeframe, number> = {
  '1m': MINUTE_MS,
  '5m': 5 * MINUTE_MS,
  '15m': 15 * MINUTE_MS,
  '30m': 30 * MINUTE_MS,
  '1h': HOUR_MS,
  '4h': 4 * HOUR_MS,
  '1d': DAY_MS,
};

/** A broker's long candles start on its own clock: give the start of any one of them as `origin`. */
export function candleStart(at: Instant, timeframe: Timeframe, origin: Instant = 0): Instant {
  const lengthMs = TIMEFRAME_MS[timeframe];
  return origin + Math.floor((at - origin) / lengthMs) * lengthMs;
}

/**
 * Folds a quote into `candles` (oldest first), in place, keeping the last `limit`. A zero price, or a quote older than
 * the last candle, changes nothing. Candles are replaced, never altered, so a shallow copy of the list is enough to keep it.
 */
export function foldQuote(
  candles: Candle[],
  { bid, at }: Pick<Quote, 'bid' | 'at'>,
  timeframe: Timeframe,
  limit: number,
): void {
  const last = candles.at(-1);
  if (!(Number(bid) > 0) || (last && at < last.at)) return;
  const start = candleStart(at, timeframe, last?.at);
  if (last?.at === start) {
    if (bid === last.close) return;
    candles[candles.length - 1] = {
      at: start,
      open: last.open,
      high: Number(bid) > Number(last.high) ? bid : last.high,
      low: Number(bid) < Number(last.low) ? bid : last.low,
      close: bid,
    };
    return;
  }
  candles.push({ at: start, open: bid, high: bid, low: bid, close: bid });
  if (candles.length > limit) candles.splice(0, candles.length - limit);
}
