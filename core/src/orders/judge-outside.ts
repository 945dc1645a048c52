import { type Decimal, ZERO, big, moneyText } from '../values';
import { refusalToRemoveStop, refusalWithoutStop } from './checks/stop-loss';
import type { OrderContext } from './order';
import { roomOf, whyNoRoom } from './room';
import { type Held, belowLevel, capRisk, lossAtStop, overBudget, overCap } from './stop-risk';
import type { Refusal } from './verdict';

/** What the trader did in MetaTrader: opened or added to a position, or widened or removed its stop. */
export type OutsideAct = 'opened' | 'widened';

function refusalOfOpening(position: Held, sl: Decimal | null, context: OrderContext): Refusal | null {
  const cost = sl === null ? null : capRisk(position, lossAtStop(position, sl, context), context);
  const room = roomOf(context)?.amount;
  if (!room || (cost ? cost.lte(room) : room.gt(ZERO))) return null;
  const { currency } = context;
  const message = cost
    ? `It risks ${moneyText(cost, currency)}; you had ${moneyText(room, currency)} of room left.`
    : (whyNoRoom(context) ?? '');
  return { reason: 'drawdown', message };
}

/**
 * Steps 7, 9, 10 and 11 for a position as it stands after an act in MetaTrader. `context` is the account without that
 * position, and its equity is that just before the act. Reward-to-risk is not asked for, since targets come later.
 */
export function outsideRefusal(
  act: OutsideAct,
  position: Held & { sl: Decimal | null },
  given: OrderContext,
): Refusal | null {
  const context = { ...given, rules: { ...given.rules, minRR: null } };
  const { sl, side, volume } = position;
  const lots = act === 'opened' ? big(volume) : ZERO;
  if (sl === null) {
    return (
      (act === 'opened' ? refusalWithoutStop(context.rules) : refusalToRemoveStop(context)) ??
      refusalOfOpening(position, null, context) ??
      overCap('With it', side, { risk: ZERO, lots }, context)
    );
  }
  const loss = lossAtStop(position, sl, context);
  const equityLeft = big(context.equityAtStops)
    .minus(loss)
    .minus(big(context.commissionPerLot).times(volume));
  return (
    overBudget('Its stop', loss, context) ??
    (act === 'opened' ? refusalOfOpening(position, sl, context) : belowLevel(equityLeft, context)) ??
    overCap('With it', side, { risk: capRisk(position, loss, context), lots }, context)
  );
}
