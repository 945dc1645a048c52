import { type PendingOrder, isSameLevel } from '../market';
import type { Decimal } from '../values';
import { refusalToRemoveStop } from './checks/stop-loss';
import { judgeOrder } from './judge-order';
import { type Stops, widensStop } from './judge-stops';
import type { Order, OrderContext } from './order';
import { type Verdict, plainVerdict, refused } from './verdict';

/** A change is no new entry to the coach. */
function judgeAfresh(order: Order, removesStop: boolean, context: OrderContext): Verdict {
  const verdict = judgeOrder(order, { ...context, coolOffTriggers: [] });
  const refusal =
    verdict.reason === null && removesStop && context.rules.armed && refusalToRemoveStop(context);
  return refusal ? refused(refusal) : verdict;
}

/**
 * A changed pending order is judged afresh, unless its stop is only tightened. `context` leaves out the order's old
 * self, or is the refusal that any order would get.
 */
export function judgeEdit(
  pending: PendingOrder,
  levels: Stops & { price: Decimal },
  context: OrderContext | Verdict,
): Verdict {
  const { symbol, side, type, volume } = pending;
  const removesStop = pending.sl !== null && levels.sl === null;
  const verdict =
    'result' in context
      ? context
      : judgeAfresh({ symbol, side, type, volume, ...levels }, removesStop, context);
  if (verdict.reason === null || verdict.reason === 'invalid') return verdict;
  const onlyTightens =
    isSameLevel(levels.price, pending.price) &&
    isSameLevel(levels.tp, pending.tp) &&
    !widensStop(side, pending.sl, levels.sl);
  if (!onlyTightens) return verdict;
  const { risk, rewardToRisk } = verdict;
  return { ...plainVerdict('allowed', null, 'A tighter stop always passes.'), risk, rewardToRisk };
}
