import {
  type Big,
  CENTS,
  DAY_MS,
  type Decimal,
  FIRST_MONDAY,
  type Instant,
  MINUTE_MS,
  ZERO,
  big,
} from '../values';
import type { Position } from './position';
import { valuePerLot } from './pricing';
import type { SwapTerms, SymbolSpec } from './symbol';

const BANK_YEAR_DAYS = 360;
const ROUND_FLOOR = 3;

type Held = Pick<Position, 'side' | 'volume' | 'currentPrice'>;

/** The nights charged after `from`, up to and including `until`. */
function nightsBetween({ mondayEndsAt, nights }: SwapTerms, from: Instant, until: Instant): number {
  const firstRollover = FIRST_MONDAY + mondayEndsAt * MINUTE_MS;
  const dayOf = (at: Instant): number => Math.floor((at - firstRollover) / DAY_MS);
  let total = 0;
  for (let day = dayOf(from) + 1; day <= dayOf(until); day++) total += nights[day % 7] ?? 0;
  return total;
}

/** One night on one lot, in the account's currency. The tick value is what converts the other units. */
function nightPerLot(held: Held, symbol: SymbolSpec, terms: SwapTerms, tickValue: Decimal): Big {
  const rate = big(terms[held.side]);
  const worth = (distance: Big): Big => valuePerLot(distance, symbol.tickSize, tickValue);
  switch (terms.unit) {
    case 'accountCurrency':
      return rate;
    case 'price':
      return worth(rate);
    case 'yearlyPercent':
      return worth(rate.times(held.currentPrice)).div(100 * BANK_YEAR_DAYS);
    case 'profitCurrency':
      return worth(rate).div(symbol.contractSize);
    case 'baseCurrency':
      return worth(rate.times(held.currentPrice)).div(symbol.contractSize);
  }
}

/**
 * The swap that a position will be charged after `from`, up to and including `until`, at today's prices.
 * Negative for a cost, and rounded against the trader.
 */
export function swapDue(
  held: Held,
  symbol: SymbolSpec,
  tickValue: Decimal,
  from: Instant,
  until: Instant,
): Big {
  const terms = symbol.swap;
  const nights = terms ? nightsBetween(terms, from, until) : 0;
  if (!terms || nights === 0) return ZERO;
  const swap = nightPerLot(held, symbol, terms, tickValue).times(held.volume).times(nights);
  return swap.decimalPlaces(CENTS, ROUND_FLOOR);
}
