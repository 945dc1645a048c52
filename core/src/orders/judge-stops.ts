import { LIMIT_NAMES } from '../limits';
import { type Position, type Side, closingPrice, favourableMove } from '../market';
import { type Big, type Decimal, big, moneyText } from '../values';
import { refusalWithoutRoom } from './checks/drawdown';
import { checkLockout } from './checks/lockout';
import { refusalWithoutStop } from './checks/stop-loss';
import { isInsideDrawdownBuffer, lossPerLotOver, riskBudget, roomLeft } from './measure';
import { furthestStop } from './netting';
import type { OrderContext } from './order';
import { levelProblem } from './validity';
import { MONITOR_ONLY, type Refusal, type Verdict, invalid, noLivePrice, plainVerdict } from './verdict';
import { NO_STOP } from './warnings';

export type Stops = Pick<Position, 'sl' | 'tp'>;

/** Whether a stop is being moved away or removed. Every other change only gets out sooner. */
export function widensStop(side: Side, before: Decimal | null, after: Decimal | null): boolean {
  return before !== null && (after === null || favourableMove(side, before, after).lt(0));
}

function refusalToWiden(position: Position, sl: Decimal | null, context: OrderContext): Refusal | null {
  if (sl === null || position.sl === null) {
    return (
      refusalWithoutStop(context.rules) ?? (roomLeft(context)?.isZero() ? refusalWithoutRoom(context) : null)
    );
  }
  const { currency, rules, limits } = context;
  const held = { side: position.side, type: 'market', price: position.openPrice } as const;
  const furthest = (stop: Decimal): Decimal => furthestStop(held, stop, context.nettedOrders);
  const lossFrom = (price: Decimal): Big =>
    lossPerLotOver(favourableMove(position.side, furthest(sl), price), context).times(position.volume);

  const risk = lossFrom(position.openPrice);
  const budget = riskBudget(context);
  if (budget && risk.gt(budget)) {
    const message = `That stop risks ${moneyText(risk, currency)}; your ${rules.riskPerTradePct}% per trade allows ${moneyText(budget, currency)}.`;
    return { reason: 'risk', message };
  }
  if (isInsideDrawdownBuffer(context)) return refusalWithoutRoom(context);
  const equityLeft = big(context.equityAtStops).minus(lossFrom(furthest(position.sl)));
  const crossed = LIMIT_NAMES.map((name) => limits[name]).find(
    (limit) => limit && equityLeft.lt(limit.floor),
  );
  if (!crossed) return null;
  const message = `With that stop, equity could fall to ${moneyText(equityLeft, currency)}, below your floor of ${moneyText(crossed.floor, currency)}.`;
  return { reason: 'drawdown', message };
}

/** Judges a change to an open position's stop and target. */
export function judgeStops(position: Position, { sl, tp }: Stops, context: OrderContext): Verdict {
  const { quote, symbol, rules } = context;
  const { side } = position;
  if (context.mode === 'monitor') return MONITOR_ONLY;
  const isWider = widensStop(side, position.sl, sl);
  if (quote) {
    const market = closingPrice(side, quote);
    const problem =
      (sl !== null && sl !== position.sl ? levelProblem('stop-loss', sl, side, market, symbol) : null) ??
      (tp !== null && tp !== position.tp ? levelProblem('take-profit', tp, side, market, symbol) : null);
    if (problem) return invalid(problem);
  } else if (isWider) return noLivePrice(symbol.name);

  const refusal =
    isWider && rules.armed ? (checkLockout(context) ?? refusalToWiden(position, sl, context)) : null;
  if (refusal) return { ...plainVerdict('refused', null, ''), ...refusal };
  return { ...plainVerdict('allowed', null, 'Within your rules.'), warnings: sl === null ? [NO_STOP] : [] };
}
