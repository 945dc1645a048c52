import {
  type Quote,
  type Side,
  type SymbolSpec,
  closingPrice,
  favourableMove,
  openingPrice,
} from '../market';
import { type Big, type Decimal, ZERO, big, isOnStep } from '../values';
import { entryPrice } from './measure';
import type { Order } from './order';

type Level = 'stop-loss' | 'take-profit';

export function volumeProblem(
  volume: Decimal,
  { name, minVolume, maxVolume, volumeStep }: SymbolSpec,
): string | null {
  const lots = big(volume);
  if (lots.lt(big(minVolume))) return `The smallest size in ${name} is ${minVolume} lots.`;
  if (lots.gt(big(maxVolume))) return `The broker’s largest size in ${name} is ${maxVolume} lots.`;
  return isOnStep(lots, volumeStep) ? null : `Sizes in ${name} go in steps of ${volumeStep} lots.`;
}

function gridProblem(what: string, price: Decimal, { name, tickSize }: SymbolSpec): string | null {
  return isOnStep(big(price), tickSize)
    ? null
    : `The ${what} ${price} is not a price in ${name}, which moves in steps of ${tickSize}.`;
}

function sideWord(level: Level, side: Side): string {
  return (level === 'stop-loss') === (side === 'buy') ? 'below' : 'above';
}

function distanceFrom(reference: Decimal, level: Level, price: Decimal, side: Side): Big {
  return level === 'stop-loss'
    ? favourableMove(side, price, reference)
    : favourableMove(side, reference, price);
}

/** `reference` is where the broker measures from: the closing price, or a pending order's own price. */
export function levelProblem(
  level: Level,
  price: Decimal,
  side: Side,
  reference: Decimal,
  symbol: SymbolSpec,
): string | null {
  if (distanceFrom(reference, level, price, side).gte(big(symbol.minDistance)))
    return gridProblem(level, price, symbol);
  const margin = big(symbol.minDistance).isZero() ? '' : `at least ${symbol.minDistance} `;
  return `The ${level} must be ${margin}${sideWord(level, side)} ${reference}.`;
}

function pendingPriceProblem({ type, side, price }: Order, quote: Quote, symbol: SymbolSpec): string | null {
  if (type === 'market') return null;
  if (!price) return `A ${type} order needs a price.`;
  const market = openingPrice(side, quote);
  const isBelow = (type === 'limit') === (side === 'buy');
  const distance = isBelow ? big(market).minus(price) : big(price).minus(market);
  if (distance.gte(big(symbol.minDistance))) return gridProblem('price', price, symbol);
  const margin = big(symbol.minDistance).isZero() ? '' : `at least ${symbol.minDistance} `;
  return `A ${side} ${type} must be ${margin}${isBelow ? 'below' : 'above'} the market price, ${market}.`;
}

/** Why no broker would take this order, whatever the trader's rules. */
export function orderProblem(order: Order, quote: Quote, symbol: SymbolSpec): string | null {
  const { side } = order;
  const entry = entryPrice(order, quote);
  const reference = order.type === 'market' ? closingPrice(side, quote) : entry;
  const problemWith = (level: Level, price: Decimal | null | undefined): string | null => {
    if (!price) return null;
    if (distanceFrom(entry, level, price, side).gt(ZERO))
      return levelProblem(level, price, side, reference, symbol);
    return `The ${level} of a ${side} must be ${sideWord(level, side)} the entry, ${entry}.`;
  };
  return (
    volumeProblem(order.volume, symbol) ??
    pendingPriceProblem(order, quote, symbol) ??
    problemWith('stop-loss', order.sl) ??
    problemWith('take-profit', order.tp)
  );
}
