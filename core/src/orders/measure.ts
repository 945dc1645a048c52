import { remainingDD } from '../limits';
import { type Quote, favourableMove, openingPrice, valuePerLot } from '../market';
import { type Big, type Decimal, ZERO, big, floorToStep, greatest, percentOf, wholeSteps } from '../values';
import { furthestStop } from './netting';
import type { NettedOrder, Order, OrderContext } from './order';

/** An order's numbers, worked out once for all checks. */
export interface Measures {
  volume: Big;
  /** Price distances from the entry; null without that stop or target. */
  stopDistance: Big | null;
  targetDistance: Big | null;
  lossPerLot: Big | null;
  /** The loss at the stop, and the same with commission. */
  risk: Big | null;
  cost: Big | null;
  /** What the risk rule and the limits allow this order to lose; null where they are off. */
  budget: Big | null;
  room: Big | null;
  largestSize: Big | null;
  /** Whether this order's stop would replace a nearer one, or be replaced by a further one. */
  sharesStop: boolean;
}

export function entryPrice(order: Pick<Order, 'type' | 'side' | 'price'>, quote: Quote): Decimal {
  return order.type !== 'market' && order.price ? order.price : openingPrice(order.side, quote);
}

export function lossPerLotOver(distance: Big, { symbol, tickValue }: OrderContext): Big {
  return valuePerLot(distance, symbol.tickSize, tickValue);
}

export function isInsideDrawdownBuffer({ rules, limits, equity }: OrderContext): boolean {
  return rules.autoProtect && limits.drawdown !== null && big(equity).lte(big(limits.drawdown.line));
}

export function riskBudget({ rules, equity }: OrderContext): Big | null {
  return rules.riskPerTradePct === null ? null : greatest(ZERO, percentOf(rules.riskPerTradePct, equity));
}

export function roomLeft(context: OrderContext): Big | null {
  return isInsideDrawdownBuffer(context) ? ZERO : remainingDD(context.limits, big(context.equityAtStops));
}

/** The most lots whose loss fits in `allowance`, on the broker's step; 0 below the minimum lot. */
export function lotsWithin(allowance: Big, lossPerLot: Big, { symbol }: OrderContext): Big {
  const lots = big(symbol.volumeStep).times(wholeSteps(allowance, lossPerLot, symbol.volumeStep));
  if (lots.gt(big(symbol.maxVolume))) return floorToStep(big(symbol.maxVolume), symbol.volumeStep);
  return lots.lt(big(symbol.minVolume)) ? ZERO : lots;
}

/** On a netting account an added order's stop becomes the whole position's, so a wider one spends budget and room. */
function spentByWidening(added: NettedOrder, context: OrderContext): { budget: Big; room: Big } | null {
  const { netted, nettedOrders: orders = [] } = context;
  const held = netted?.sl
    ? [{ ...netted, type: 'market' as const, price: netted.openPrice, sl: netted.sl }]
    : [];
  let [budget, room] = [ZERO, ZERO];
  for (const part of [...held, ...orders]) {
    const [before, after] = [
      furthestStop(part, part.sl, orders),
      furthestStop(part, part.sl, [...orders, added]),
    ];
    if (favourableMove(part.side, after, before).lte(0)) continue;
    const lossFrom = (price: Decimal): Big =>
      greatest(ZERO, lossPerLotOver(favourableMove(part.side, after, price), context).times(part.volume));
    [budget, room] = [budget.plus(lossFrom(part.price)), room.plus(lossFrom(before))];
  }
  return room.isZero() ? null : { budget, room };
}

function less(allowance: Big | null, spent: Big | undefined): Big | null {
  return allowance && spent ? greatest(ZERO, allowance.minus(spent)) : allowance;
}

export function measure(order: Order, quote: Quote, context: OrderContext): Measures {
  const entry = entryPrice(order, quote);
  const volume = big(order.volume);
  const isNetted = context.netted !== null || context.nettedOrders !== undefined;
  const added = isNetted && order.sl ? { ...order, price: entry, sl: order.sl } : null;
  const spent = added && spentByWidening(added, context);
  const budget = less(riskBudget(context), spent?.budget);
  const room = less(roomLeft(context), spent?.room);
  const targetDistance = order.tp ? favourableMove(order.side, entry, order.tp) : null;
  if (!order.sl) {
    return {
      volume,
      stopDistance: null,
      targetDistance,
      lossPerLot: null,
      risk: null,
      cost: null,
      budget,
      room,
      largestSize: null,
      sharesStop: false,
    };
  }

  const stopDistance = favourableMove(order.side, order.sl, entry);
  const lastStop = added ? furthestStop(added, order.sl, context.nettedOrders) : order.sl;
  const isMoved = lastStop !== order.sl;
  const lossPerLot = lossPerLotOver(
    isMoved ? favourableMove(order.side, lastStop, entry) : stopDistance,
    context,
  );
  const costPerLot = lossPerLot.plus(big(context.commissionPerLot));
  const byBudget = budget && lotsWithin(budget, lossPerLot, context);
  const isRoomTighter = room && (!byBudget || byBudget.times(costPerLot).gt(room));
  const largestSize = isRoomTighter ? lotsWithin(room, costPerLot, context) : byBudget;
  const [risk, cost] = [lossPerLot.times(volume), costPerLot.times(volume)];
  const sharesStop = isMoved || spent !== null;
  return {
    volume,
    stopDistance,
    targetDistance,
    lossPerLot,
    risk,
    cost,
    budget,
    room,
    largestSize,
    sharesStop,
  };
}
