import { type CapUse, NO_EXPOSURE, capUses, hasCap, leftUnder } from '../caps';
import { type Quote, favourableMove, openingPrice, valuePerLot } from '../market';
import {
  type Big,
  type Decimal,
  ONE,
  ZERO,
  big,
  floorToStep,
  greatest,
  percentOf,
  sum,
  wholeSteps,
} from '../values';
import { furthestStop, wideningBy } from './netting';
import type { Order, OrderContext } from './order';
import { roomOf } from './room';
import type { SizeLimit } from './verdict';

/** Something that an order uses up by the lot: money, margin or lots themselves. */
export interface Allowance {
  name: SizeLimit;
  left: Big;
  /** Null for a loss, when the order has no stop. */
  perLot: Big | null;
}

/** An order's numbers, worked out once for all checks. */
export interface Measures {
  volume: Big;
  /** Price distances from the entry; null without that stop or target. */
  stopDistance: Big | null;
  targetDistance: Big | null;
  /** The loss at the stop, and the same with commission. */
  risk: Big | null;
  cost: Big | null;
  /** Null where the rule is off or, for margin, the broker asks for none. */
  budget: Allowance | null;
  room: Allowance | null;
  caps: readonly (Allowance & CapUse)[];
  margin: Allowance | null;
  /** Null without a stop, or while no risk rule, limit or cap is on. */
  largest: { size: Big; limitedBy: Allowance | null } | null;
  /** Whether this order's stop would replace a nearer one, or be replaced by a further one. */
  sharesStop: boolean;
}

export function entryPrice(order: Pick<Order, 'type' | 'side' | 'price'>, quote: Quote): Decimal {
  return order.type !== 'market' && order.price ? order.price : openingPrice(order.side, quote);
}

export function lossPerLotOver(
  distance: Big,
  { symbol, tickValue }: Pick<OrderContext, 'symbol' | 'tickValue'>,
): Big {
  return valuePerLot(distance, symbol.tickSize, tickValue);
}

export function riskBudget({ rules, equity }: Pick<OrderContext, 'rules' | 'equity'>): Big | null {
  return rules.riskPerTradePct === null ? null : greatest(ZERO, percentOf(rules.riskPerTradePct, equity));
}

function stepsWithin(allowance: Big, perLot: Big, { symbol }: OrderContext): Big {
  return big(symbol.volumeStep).times(wholeSteps(allowance, perLot, symbol.volumeStep));
}

function inBrokersRange(lots: Big, { symbol }: OrderContext): Big {
  if (lots.gt(big(symbol.maxVolume))) return floorToStep(big(symbol.maxVolume), symbol.volumeStep);
  return lots.lt(big(symbol.minVolume)) ? ZERO : lots;
}

/** The most lots that fit in `allowance`, on the broker's step; 0 below the minimum lot. */
export function lotsWithin(allowance: Big, perLot: Big, context: OrderContext): Big {
  return inBrokersRange(stepsWithin(allowance, perLot, context), context);
}

export function exceeds({ left, perLot }: Allowance, volume: Big): boolean {
  return perLot !== null && perLot.times(volume).gt(left);
}

/** The allowance that holds the fewest lots; the first of equals. */
export function tightest<Each extends Allowance>(
  allowances: readonly (Each | null)[],
  context: OrderContext,
): { lots: Big; allowance: Each } | null {
  let found: { lots: Big; allowance: Each } | null = null;
  for (const allowance of allowances) {
    if (allowance?.perLot && (!found || exceeds(allowance, found.lots)))
      found = { lots: stepsWithin(allowance.left, allowance.perLot, context), allowance };
  }
  return found;
}

function largestWithin(
  allowances: readonly (Allowance | null)[],
  context: OrderContext,
): Measures['largest'] {
  const found = tightest(allowances, context);
  if (!found) return null;
  const size = inBrokersRange(found.lots, context);
  return { size, limitedBy: size.isZero() || size === found.lots ? found.allowance : null };
}

function less(left: Big, spent: Big | undefined): Big {
  return spent ? greatest(ZERO, left.minus(spent)) : left;
}

/** A reversal's first lots only close what is held, and so make way for as many again. */
function lotsFreedBy({ side, type }: Order, netted: OrderContext['netted']): Big {
  return netted && netted.side !== side && type === 'market' ? big(netted.volume).times(2) : ZERO;
}

function marginFor(
  order: Order,
  quote: Quote,
  { equity, usedMargin, netted }: OrderContext,
): Allowance | null {
  if (usedMargin === undefined || !(Number(quote.marginPerLot) > 0)) return null;
  const perLot = big(quote.marginPerLot ?? '0');
  const free = big(equity).minus(big(usedMargin));
  const left = sum([free, perLot.times(lotsFreedBy(order, netted))]);
  return { name: 'margin', left: greatest(ZERO, left), perLot };
}

function lotsAllowance(use: CapUse): Allowance & CapUse {
  return { left: leftUnder(use), perLot: ONE, ...use };
}

function capsFor(
  order: Order,
  costPerLot: Big | null,
  spent: Big | undefined,
  context: OrderContext,
): Measures['caps'] {
  const { rules, exposure = NO_EXPOSURE, now, netted } = context;
  if (!hasCap(rules)) return [];
  return capUses(rules, exposure, order.side, now).map((use) =>
    use.name === 'openLots'
      ? lotsAllowance({ ...use, used: use.used.minus(lotsFreedBy(order, netted)) })
      : { left: less(leftUnder(use), spent), perLot: costPerLot, ...use },
  );
}

export function measure(order: Order, quote: Quote, context: OrderContext): Measures {
  const { side, sl, tp } = order;
  const entry = entryPrice(order, quote);
  const volume = big(order.volume);
  const isNetted = context.netted !== null || context.nettedOrders !== undefined;
  const added = isNetted && sl ? { ...order, price: entry, sl } : null;
  const widening = added && wideningBy(added, context);
  const lastStop = added ? furthestStop(added, added.sl, context.nettedOrders) : sl;

  const stopDistance = sl ? favourableMove(side, sl, entry) : null;
  const lossDistance = lastStop && lastStop !== sl ? favourableMove(side, lastStop, entry) : stopDistance;
  const lossPerLot = lossDistance && lossPerLotOver(lossDistance, context);
  const costPerLot = lossPerLot && lossPerLot.plus(big(context.commissionPerLot));

  const [wholeBudget, wholeRoom] = [riskBudget(context), roomOf(context)];
  const budget: Allowance | null = wholeBudget && {
    name: 'risk',
    left: less(wholeBudget, widening?.budget),
    perLot: lossPerLot,
  };
  const room = wholeRoom && {
    name: wholeRoom.name,
    left: less(wholeRoom.amount, widening?.room),
    perLot: costPerLot,
  };
  const caps = capsFor(order, costPerLot, widening?.caps, context);
  const margin = marginFor(order, quote, context);
  const isLimited = sl && (budget || room || caps.length > 0);
  return {
    volume,
    stopDistance,
    targetDistance: tp ? favourableMove(side, entry, tp) : null,
    risk: lossPerLot && lossPerLot.times(volume),
    cost: costPerLot && costPerLot.times(volume),
    budget,
    room,
    caps,
    margin,
    largest: isLimited ? largestWithin([budget, room, ...caps, margin], context) : null,
    sharesStop: lastStop !== sl || widening !== null,
  };
}
