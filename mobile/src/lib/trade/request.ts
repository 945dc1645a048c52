import {
  isNettingExit,
  judgeOrder,
  type Order,
  type OrderContext,
  type OrderRequest,
  type Verdict,
} from '@risk-guardian/core/orders';
import { big, type Decimal } from '@risk-guardian/core/values';

import { readDraft, withLargestSize, type Draft, type DraftReading } from './draft';
import type { Level } from './units';

/** An order as the ticket shows it, and as it is sent. */
export interface ReadyOrder {
  order: Order;
  verdict: Verdict;
  request: OrderRequest;
}

/**
 * The price moves between the tap and the guard. So a market order's distances go as distances, and a size that was
 * worked out may be shrunk to fit, unless the ticket showed it as refused.
 */
export function readyOrder(draft: Draft, { order, verdict, basis }: DraftReading): ReadyOrder | null {
  if (!order || !verdict) return null;
  const distanceOf = (level: Level): Decimal | null => {
    const price = order[level];
    const isRelative =
      order.type === 'market' && draft[level].unit !== 'price' && verdict.reason !== 'invalid';
    return isRelative && price && basis.entry ? big(price).minus(basis.entry).abs().toFixed() : null;
  };
  const [slDistance, tpDistance] = [distanceOf('sl'), distanceOf('tp')];
  const { sl, tp, ...rest } = order;
  const isWorkedOut = draft.size?.by === 'largest' || draft.size?.by === 'risk';
  const request = {
    ...rest,
    ...(slDistance ? { slDistance } : { sl }),
    ...(tpDistance ? { tpDistance } : { tp }),
    ...(isWorkedOut && verdict.reason === null && { shrinkToFit: true }),
  };
  return { order, verdict, request };
}

/** A draft that was refused for its size, at the largest size that passes now, and never larger than was asked for. */
export function smallerOrder(draft: Draft, asked: Decimal, context: OrderContext): ReadyOrder | null {
  const largest = withLargestSize(draft, context);
  const reading = readDraft(largest, context);
  if (!reading.order) return null;
  const order = big(reading.order.volume).gt(asked) ? { ...reading.order, volume: asked } : reading.order;
  const verdict = judgeOrder(order, context);
  // A reversal cut down to the position's size would be a close.
  if (verdict.reason !== null || isNettingExit(order, context.netted)) return null;
  return readyOrder(largest, { ...reading, order, verdict });
}
