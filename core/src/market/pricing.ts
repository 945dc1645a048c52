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

/** Some brokers report a tick value far too small, or in the symbol's own currency, which would inflate the largest size. */
export function trustedTickValue(
  symbol: SymbolSpec,
  reported: Decimal,
  currency: string,
  conversion: { symbol: SymbolSpec; quote: Quote } | null,
): TickValue {
  const asReported = { tickValue: reported, isTickValueDerived: false };
  let derived = big(symbol.contractSize).times(big(symbol.tickSize));
  if (symbol.profitCurrency !== currency) {
    if (!conversion) return asReported;
    const { bid, ask } = conversion.quote;
    derived = conversion.symbol.profitCurrency === currency ? derived.times(ask) : derived.dividedBy(bid);
  }
  if (derived.times(TOLERATED_SHARE).lte(big(reported))) return asReported;
  return {
    tickValue: derived.decimalPlaces(TICK_VALUE_PLACES, ROUND_UP).toFixed(),
    isTickValueDerived: true,
  };
}
