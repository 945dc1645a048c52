import { z } from 'zod';
import { decimal, instant } from '../values';

/** Minutes since Monday 00:00 UTC, end exclusive, within one week (0 to 10,080). */
const weeklySpan = z.object({ from: z.number(), to: z.number() });
export type WeeklySpan = z.output<typeof weeklySpan>;

export const symbolSpec = z.object({
  /** Exactly as the broker spells it. */
  name: z.string(),
  description: z.string(),
  baseCurrency: z.string(),
  profitCurrency: z.string(),
  digits: z.number(),
  tickSize: decimal,
  contractSize: decimal,
  minVolume: decimal,
  maxVolume: decimal,
  volumeStep: decimal,
  /** How near the price a stop, target or pending order may lie, as a price distance. */
  minDistance: decimal,
  /** Sorted; null for a symbol that trades round the clock. */
  tradingHours: z.array(weeklySpan).nullable(),
});
export type SymbolSpec = z.output<typeof symbolSpec>;

export const quote = z.object({
  symbol: z.string(),
  bid: decimal,
  ask: decimal,
  /** What one lot loses on one tick, in the account's currency, as the broker reports it. */
  tickValue: decimal,
  at: instant,
});
export type Quote = z.output<typeof quote>;

export const timeframe = z.enum(['1m', '5m', '15m', '30m', '1h', '4h', '1d']);
export type Timeframe = z.output<typeof timeframe>;

/** Bid prices; `at` is the candle's start. */
export const candle = z.object({ at: instant, open: decimal, high: decimal, low: decimal, close: decimal });
export type Candle = z.output<typeof candle>;
