import { type Quote, type Side, type SymbolSpec, closingPrice, openingPrice } from '../market';
import { type Decimal, big, isOnStep, lotsText } from '../values';
import { entryPrice } from './measure';
import type { Order } from './order';

type Level = 'stop-loss' | 'take-profit';
type Where = 'above' | 'below';

/** A close may be larger than the broker's largest order, since it is then sent in parts. */
export function volumeProblem(
  volume: Decimal,
  { name, minVolume, maxVolume, volumeStep }: SymbolSpec,
  purpose: 'open' | 'close' = 'open',
): string | null {
  const lots = big(volume);
  if (lots.lt(big(minVolume))) return `The smallest size in ${name} is ${lotsText(minVolume)}.`;
  if (purpose === 'open' && lots.gt(big(maxVolume)))
    return `The broker’s largest size in ${name} is ${lotsText(maxVolume)}.`;
  return isOnStep(lots, volumeStep) ? null : `Sizes in ${name} go in steps of ${lotsText(volumeStep)}.`;
}

function gridProblem(what: string, price: Decimal, { name, tickSize }: SymbolSpec): string | null {
  return isOnStep(big(price), tickSize)
    ? null
    : `The ${what} ${price} is not a price in ${name}, which moves in steps of ${tickSize}.`;
}

/** Which side of the price a level belongs on. */
export function placeOf(level: Level, side: Side): Where {
  return (level === 'stop-loss') === (side === 'buy') ? 'below' : 'above';
}

/** Whether `price` is on that side of `reference` by `margin` or more. */
function isClearOf(reference: Decimal, price: Decimal, where: Where, margin: Decimal): boolean {
  const higher = big(where === 'above' ? price : reference);
  const lower = big(where === 'above' ? reference : price);
  return big(margin).isZero() ? higher.gte(lower) : higher.minus(lower).gte(big(margin));
}

function marginWords({ minDistance }: SymbolSpec): string {
  return big(minDistance).isZero() ? '' : `at least ${minDistance} `;
}

/** `reference` is where the broker measures from: the closing price, or a pending order's own price. */
export function levelProblem(
  level: Level,
  price: Decimal,
  side: Side,
  reference: Decimal,
  symbol: SymbolSpec,
): string | null {
  const where = placeOf(level, side);
  if (isClearOf(reference, price, where, symbol.minDistance)) return gridProblem(level, price, symbol);
  return `The ${level} must be ${marginWords(symbol)}${where} ${reference}.`;
}

function pendingPriceProblem({ type, side, price }: Order, quote: Quote, symbol: SymbolSpec): string | null {
  if (type === 'market') return null;
  if (!price) return `A ${type} order needs a price.`;
  const market = openingPrice(side, quote);
  const where = (type === 'limit') === (side === 'buy') ? 'below' : 'above';
  if (isClearOf(market, price, where, symbol.minDistance)) return gridProblem('price', price, symbol);
  return `A ${side} ${type} must be ${marginWords(symbol)}${where} the market price, ${market}.`;
}

/** Why no broker would take this order, whatever the trader's rules. */
export function orderProblem(order: Order, quote: Quote, symbol: SymbolSpec): string | null {
  const { side } = order;
  const entry = entryPrice(order, quote);
  const reference = order.type === 'market' ? closingPrice(side, quote) : entry;
  const problemWith = (level: Level, price: Decimal | null | undefined): string | null => {
    if (!price) return null;
    if (Number(price) <= 0)
      return `The ${level} is so far from the entry that its price would not be above 0.`;
    const where = placeOf(level, side);
    if (big(price).comparedTo(big(entry)) === (where === 'above' ? 1 : -1))
      return levelProblem(level, price, side, reference, symbol);
    return `The ${level} of a ${side} must be ${where} the entry, ${entry}.`;
  };
  return (
    volumeProblem(order.volume, symbol) ??
    pendingPriceProblem(order, quote, symbol) ??
    problemWith('stop-loss', order.sl) ??
    problemWith('take-profit', order.tp)
  );
}
