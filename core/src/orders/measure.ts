import { remainingDD } from '../limits';
import { type Quote, favourableMove, openingPrice, valuePerLot } from '../market';
import { type Big, type Decimal, ZERO, big, floorToStep, greatest, percentOf, wholeSteps } from '../values';
import type { Order, OrderContext } from './order';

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
function spentByWidening({ side, sl }: Order, context: OrderContext): { budget: Big; room: Big } | null {
  const { netted } = context;
  if (!netted?.sl || !sl || netted.side !== side) return null;
  const widening = favourableMove(side, sl, netted.sl);
  if (widening.lte(0)) return null;
  const lossOver = (distance: Big): Big =>
    greatest(ZERO, lossPerLotOver(distance, context).times(netted.volume));
  return { budget: lossOver(favourableMove(side, sl, netted.openPrice)), room: lossOver(widening) };
}

function less(allowance: Big | null, spent: Big | undefined): Big | null {
  return allowance && spent ? greatest(ZERO, allowance.minus(spent)) : allowance;
}

export function measure(order: Order, quote: Quote, context: OrderContext): Measures {
  const entry = entryPrice(order, quote);
  const volume = big(order.volume);
  const spent = spentByWidening(order, context);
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
    };
  }

  const stopDistance = favourableMove(order.side, order.sl, entry);
  const lossPerLot = lossPerLotOver(stopDistance, context);
  const costPerLot = lossPerLot.plus(big(context.commissionPerLot));
  const byBudget = budget && lotsWithin(budget, lossPerLot, context);
  const isRoomTighter = room && (!byBudget || byBudget.times(costPerLot).gt(room));
  const largestSize = isRoomTighter ? lotsWithin(room, costPerLot, context) : byBudget;
  const [risk, cost] = [lossPerLot.times(volume), costPerLot.times(volume)];
  return { volume, stopDistance, targetDistance, lossPerLot, risk, cost, budget, room, largestSize };
}
