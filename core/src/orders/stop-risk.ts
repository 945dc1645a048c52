import { NO_EXPOSURE, capUses, leftUnder } from '../caps';
import { type Side, favourableMove } from '../market';
import { type Big, type Decimal, ZERO, big, moneyText } from '../values';
import { overCapText } from './checks/cap';
import { lossPerLotOver, riskBudget } from './measure';
import { furthestStop } from './netting';
import type { OrderContext } from './order';
import { isInsideDrawdownBuffer, levelCrossed, levelWords, roomOf, whyNoRoom } from './room';
import type { Refusal } from './verdict';

/** An open position whose stop is being judged, whether it is moved here or was set elsewhere. */
export interface Held {
  side: Side;
  volume: Decimal;
  openPrice: Decimal;
}

/** The loss from the open price to `stop`, or to where a netted order may move it; negative past break-even. */
export function lossAtStop({ side, volume, openPrice }: Held, stop: Decimal, context: OrderContext): Big {
  const furthest = furthestStop({ side, type: 'market', price: openPrice }, stop, context.nettedOrders);
  return lossPerLotOver(favourableMove(side, furthest, openPrice), context).times(volume);
}

/** What that loss counts for under the caps. */
export function capRisk({ volume }: Held, loss: Big, { commissionPerLot }: OrderContext): Big {
  return loss.gt(ZERO) ? loss.plus(big(commissionPerLot).times(volume)) : ZERO;
}

/** `subject` begins each message, such as "That stop". */
export function overBudget(subject: string, loss: Big, context: OrderContext): Refusal | null {
  const { rules, currency } = context;
  const budget = riskBudget(context);
  if (!budget || loss.lte(budget)) return null;
  const message = `${subject} risks ${moneyText(loss, currency)}; your ${rules.riskPerTradePct}% per trade allows ${moneyText(budget, currency)}.`;
  return { reason: 'risk', message };
}

function belowLevel(equityLeft: Big, context: OrderContext): Refusal | null {
  const crossed = levelCrossed(equityLeft, context);
  if (!crossed) return null;
  const [left, level] = [equityLeft, crossed.level].map((amount) => moneyText(amount, context.currency));
  const message = `With that stop, equity could fall to ${left}, below ${levelWords(crossed.name, context)} at ${level}.`;
  return { reason: 'drawdown', message };
}

/** Step 10 for what a position could cost; null is one without a stop. `context` is the account without it. */
export function overRoom(subject: string, cost: Big | null, context: OrderContext): Refusal | null {
  const room = roomOf(context)?.amount;
  if (!room || (cost ? cost.lte(room) : room.gt(ZERO))) return null;
  const { currency } = context;
  const message = cost
    ? `${subject} risks ${moneyText(cost, currency)}; the room for it is ${moneyText(room, currency)}.`
    : (whyNoRoom(context) ?? '');
  return { reason: 'drawdown', message };
}

/** Step 10 for a wider stop. Even one past break-even may give back a gain that other stops have counted on. */
export function widenedPastRoom(subject: string, loss: Big, context: OrderContext): Refusal | null {
  if (isInsideDrawdownBuffer(context)) return overRoom(subject, null, context);
  return belowLevel(big(context.equityAtStops).minus(loss), context) ?? overRoom(subject, loss, context);
}

/** `added` is what the context's exposure does not count yet. */
export function overCap(
  start: string,
  side: Side,
  added: { risk: Big; lots: Big },
  { rules, exposure = NO_EXPOSURE, now, currency }: OrderContext,
): Refusal | null {
  const [worst] = capUses(rules, exposure, side, now)
    .map((use) => ({ use, amount: use.name === 'openLots' ? added.lots : added.risk }))
    .filter(({ use, amount }) => amount.gt(leftUnder(use)))
    .map((over) => ({ shareLeft: leftUnder(over.use).dividedBy(over.amount).toNumber(), ...over }))
    .sort((first, second) => first.shareLeft - second.shareLeft);
  return worst
    ? { reason: 'cap', message: `${start}, ${overCapText(worst.use, worst.amount, currency)}` }
    : null;
}
