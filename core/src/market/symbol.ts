import { z } from 'zod';
import { decimal, instant } from '../values';

/** Minutes since Monday 00:00 UTC, end exclusive, within one week (0 to 10,080). */
const weeklySpan = z.object({ from: z.number(), to: z.number() });
export type WeeklySpan = z.output<typeof weeklySpan>;

/** What holding one lot overnight earns; negative for a cost. */
const swapTerms = z.object({
  /** `price` is a price distance, and `yearlyPercent` is of the price, over a year of 360 days. */
  unit: z.enum(['price', 'yearlyPercent', 'accountCurrency', 'baseCurrency', 'profitCurrency']),
  buy: decimal,
  sell: decimal,
  /** The broker's midnight that ends its Monday, in minutes since Monday 00:00 UTC. */
  mondayEndsAt: z.number(),
  /** How many nights are charged at the end of each of the broker's days, Monday first. */
  nights: z.array(z.number()),
});
export type SwapTerms = z.output<typeof swapTerms>;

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
  /** Left out where none is charged, or the broker has not said. */
  swap: swapTerms.optional(),
});
export type SymbolSpec = z.output<typeof symbolSpec>;

export const quote = z.object({
  symbol: z.string(),
  bid: decimal,
  ask: decimal,
  /** What one lot loses on one tick, in the account's currency, as the broker reports it. */
  tickValue: decimal,
  /** The margin that one lot needs, on the dearer side. Left out where none is needed, or the broker has not said. */
  marginPerLot: decimal.optional(),
  at: instant,
});
export type Quote = z.output<typeof quote>;

export const timeframe = z.enum(['1m', '5m', '15m', '30m', '1h', '4h', '1d']);
export type Timeframe = z.output<typeof timeframe>;

/** Bid prices; `at` is the candle's start. */
export const candle = z.object({ at: instant, open: decimal, high: decimal, low: decimal, close: decimal });
export type Candle = z.output<typeof candle>;
