import { type Position, type Side, closingPrice, favourableMove } from '../market';
import { type Big, type Decimal, ZERO, big } from '../values';
import { checkLockout } from './checks/lockout';
import { refusalToRemoveStop } from './checks/stop-loss';
import type { OrderContext } from './order';
import { capRisk, lossAtStop, overBudget, overCap, overRoom, widenedPastRoom } from './stop-risk';
import { levelProblem } from './validity';
import {
  MONITOR_ONLY,
  type Refusal,
  type Verdict,
  allowed,
  invalid,
  noLivePrice,
  plainVerdict,
  refused,
} from './verdict';
import { NO_STOP } from './warnings';

export type Stops = Pick<Position, 'sl' | 'tp'>;

/** Whether a stop is being moved away or removed. Every other change only gets out sooner. */
export function widensStop(side: Side, before: Decimal | null, after: Decimal | null): boolean {
  return before !== null && (after === null || favourableMove(side, before, after).lt(0));
}

/** What the context counts the position as losing, and the context without it. */
function takenOut(position: Position, context: OrderContext): { counted: Big; rest: OrderContext } {
  const counted =
    position.sl === null ? big(position.profit).negated() : lossAtStop(position, position.sl, context);
  return { counted, rest: { ...context, equityAtStops: counted.plus(context.equityAtStops).toFixed() } };
}

/** Steps 9 to 11 for a stop in place of the position's own. */
function refusalOfStop(position: Position, sl: Decimal, context: OrderContext): Refusal | null {
  const loss = lossAtStop(position, sl, context);
  const { counted, rest } = takenOut(position, context);
  const risk = capRisk(position, loss, context).minus(capRisk(position, counted, context));
  return (
    overBudget('That stop', loss, context) ??
    widenedPastRoom('That stop', loss, rest) ??
    overCap('With that stop', position.side, { risk, lots: ZERO }, context)
  );
}

function judgeWiderStop(position: Position, sl: Decimal | null, context: OrderContext): Verdict {
  const { armed } = context.rules;
  const refusal =
    armed &&
    (checkLockout(context) ??
      (sl === null
        ? (refusalToRemoveStop(context) ?? overRoom('It', null, takenOut(position, context).rest))
        : refusalOfStop(position, sl, context)));
  return refusal ? refused(refusal) : allowed(armed, sl === null ? [NO_STOP] : []);
}

/** It always passes, but the stop that it leaves may still be outside the rules. */
function judgeWayOut(position: Position, sl: Decimal | null, context: OrderContext): Verdict {
  const { armed } = context.rules;
  if (sl === null) return allowed(armed, [NO_STOP]);
  if (Number(context.tickValue) <= 0) return plainVerdict('allowed', null, 'This change always passes.');
  const beyond = armed && refusalOfStop(position, sl, context);
  return allowed(armed, beyond ? [{ code: 'stopOutsideRules', message: beyond.message }] : []);
}

/** Judges a change to an open position's stop and target. */
export function judgeStops(position: Position, { sl, tp }: Stops, context: OrderContext): Verdict {
  const { quote, symbol } = context;
  const { side } = position;
  if (context.mode === 'monitor') return MONITOR_ONLY;
  if (quote) {
    const market = closingPrice(side, quote);
    const problem =
      (sl !== null && sl !== position.sl ? levelProblem('stop-loss', sl, side, market, symbol) : null) ??
      (tp !== null && tp !== position.tp ? levelProblem('take-profit', tp, side, market, symbol) : null);
    if (problem) return invalid(problem);
  }
  if (!widensStop(side, position.sl, sl)) return judgeWayOut(position, sl, context);
  return quote && Number(context.tickValue) > 0
    ? judgeWiderStop(position, sl, context)
    : noLivePrice(symbol.name);
}
