import { big, moneyText } from '../../values';
import { isInsideDrawdownBuffer } from '../measure';
import type { OrderContext } from '../order';
import type { Refusal } from '../verdict';
import { type SizeCheck, sizeAdvice } from './check';

export function refusalWithoutRoom(context: OrderContext): Refusal {
  const message = isInsideDrawdownBuffer(context)
    ? 'No size is allowed: equity is inside the auto-protect buffer above your drawdown floor. A smaller buffer is the way to trade again.'
    : 'No size is allowed: with your open risk counted, there is no room left above your limits.';
  return { reason: 'drawdown', message };
}

export const checkDrawdown: SizeCheck = (context, measures) => {
  const { cost, room } = measures;
  if (!room) return null;
  if (room.isZero()) return refusalWithoutRoom(context);
  if (!cost || cost.lte(room)) return null;
  const { currency, commissionPerLot, equity, equityAtStops } = context;
  const withCommission = big(commissionPerLot).isZero() ? '' : ' with commission';
  const afterOpenRisk = big(equity).eq(equityAtStops) ? '' : ' once your open risk is counted';
  const message =
    `This order risks ${moneyText(cost, currency)}${withCommission}; you have ${moneyText(room, currency)} of room left${afterOpenRisk}.` +
    sizeAdvice(measures);
  return { reason: 'drawdown', message };
};
