import { type Big, type Decimal, PLACES_OF_STEP, big } from '../values';
import type { Side } from './position';
import type { Quote, SymbolSpec } from './symbol';

export function openingPrice(side: Side, { bid, ask }: Quote): Decimal {
  return side === 'buy' ? ask : bid;
}

export function closingPrice(side: Side, { bid, ask }: Quote): Decimal {
  return side === 'buy' ? bid : ask;
}

/** How far the price has gone in the trade's favour. */
export function favourableMove(side: Side, from: Decimal, to: Decimal): Big {
  return side === 'buy' ? big(to).minus(big(from)) : big(from).minus(big(to));
}

/** Whether two stops, targets or prices are the same, however they are written. Two missing ones are. */
export function isSameLevel(first: Decimal | null | undefined, second: Decimal | null | undefined): boolean {
  return Number(first ?? 0) === Number(second ?? 0);
}

/** What a price move is worth on one lot. */
export function valuePerLot(move: Big, tickSize: Decimal, tickValue: Decimal): Big {
  const places = PLACES_OF_STEP.get(tickSize);
  return places === undefined
    ? move.times(big(tickValue)).dividedBy(big(tickSize))
    : move.times(big(`${tickValue}e${places}`));
}

/** A micro lot. Indices and shares may carry two currencies too, but their price is no exchange rate. */
const SMALLEST_CURRENCY_CONTRACT = 1000;

/** The currency pair whose price turns this symbol's profit into the account's currency, where one is needed and offered. */
export function conversionSymbol(
  symbol: SymbolSpec,
  currency: string,
  offered: Iterable<SymbolSpec>,
): SymbolSpec | null {
  if (symbol.profitCurrency === currency) return null;
  const converts = ({ baseCurrency, profitCurrency, contractSize }: SymbolSpec): boolean =>
    [baseCurrency, profitCurrency].includes(currency) &&
    [baseCurrency, profitCurrency].includes(symbol.profitCurrency) &&
    big(contractSize).gte(SMALLEST_CURRENCY_CONTRACT);
  let best = converts(symbol) ? symbol : null;
  for (const other of offered)
    if (converts(other) && (!best || big(other.contractSize).gt(best.contractSize))) best = other;
  return best;
}

export interface TickValue {
  tickValue: Decimal;
  isTickValueDerived: boolean;
}

const TOLERATED_SHARE = big('0.95');
const TICK_VALUE_PLACES = 10;
const ROUND_UP = 0;

interface Derived {
  /** What it was worked out from. */
  basis: string;
  tolerated: Big;
  tickValue: Decimal;
}

/** Each valuation of each position asks, and the answer changes only with the conversion rate. */
const lastDerived = new WeakMap<SymbolSpec, Derived>();

function derivedFor(symbol: SymbolSpec, operation: 'times' | 'dividedBy', rate: Decimal): Derived {
  const basis = operation + rate;
  const known = lastDerived.get(symbol);
  if (known?.basis === basis) return known;
  const value = big(symbol.contractSize).times(big(symbol.tickSize))[operation](big(rate));
  const tickValue = value.decimalPlaces(TICK_VALUE_PLACES, ROUND_UP).toFixed();
  const derived = { basis, tolerated: value.times(TOLERATED_SHARE), tickValue };
  lastDerived.set(symbol, derived);
  return derived;
}

/** Some brokers report a tick value far too small, or in the symbol's own currency, which would inflate the largest size. */
export function trustedTickValue(
  symbol: SymbolSpec,
  reported: Decimal,
  currency: string,
  conversion: { symbol: SymbolSpec; quote: Quote } | null,
): TickValue {
  let derived: Derived | null = null;
  if (symbol.profitCurrency === currency) derived = derivedFor(symbol, 'times', '1');
  else if (conversion?.symbol.profitCurrency === currency)
    derived = derivedFor(symbol, 'times', conversion.quote.ask);
  else if (conversion) derived = derivedFor(symbol, 'dividedBy', conversion.quote.bid);
  return derived?.tolerated.gt(big(reported))
    ? { tickValue: derived.tickValue, isTickValueDerived: true }
    : { tickValue: reported, isTickValueDerived: false };
}
