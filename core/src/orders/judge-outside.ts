import { type Decimal, ZERO, big } from '../values';
import { refusalToRemoveStop, refusalWithoutStop } from './checks/stop-loss';
import type { OrderContext } from './order';
import { type Held, capRisk, lossAtStop, overBudget, overCap, overRoom, widenedPastRoom } from './stop-risk';
import type { Refusal } from './verdict';

/** What the trader did in MetaTrader: opened or added to a position, or widened or removed its stop. */
type OutsideActKind = 'opened' | 'widened';

/**
 * Steps 7, 9, 10 and 11 for a position as it stands after an act in MetaTrader. `context` is the account without that
 * position, and its equity is that just before the act. Reward-to-risk is not asked for, since targets come later.
 */
export function outsideRefusal(
  act: OutsideActKind,
  position: Held & { sl: Decimal | null },
  given: OrderContext,
): Refusal | null {
  const context = { ...given, rules: { ...given.rules, minRR: null } };
  const { sl, side, volume } = position;
  const lots = act === 'opened' ? big(volume) : ZERO;
  if (sl === null) {
    return (
      (act === 'opened' ? refusalWithoutStop(context.rules) : refusalToRemoveStop(context)) ??
      overRoom('It', null, context) ??
      overCap('With it', side, { risk: ZERO, lots }, context)
    );
  }
  const loss = lossAtStop(position, sl, context);
  const risk = capRisk(position, loss, context);
  return (
    overBudget('Its stop', loss, context) ??
    (act === 'opened'
      ? overRoom('It', risk, context)
      : widenedPastRoom('Its stop', loss.plus(big(context.commissionPerLot).times(volume)), context)) ??
    overCap('With it', side, { risk, lots }, context)
  );
}
