import { big, moneyText } from '../../values';
import { whyNoRoom } from '../room';
import { sizeAdvice } from '../size-advice';
import type { SizeCheck } from './check';

export const checkDrawdown: SizeCheck = (context, measures) => {
  const { cost, room } = measures;
  if (!room) return null;
  const noRoom = room.left.isZero() && whyNoRoom(context);
  if (noRoom) return { reason: 'drawdown', message: noRoom };
  if (!cost || cost.lte(room.left)) return null;
  const { currency, commissionPerLot, equity, equityAtStops, rules } = context;
  const withCommission = big(commissionPerLot).isZero() ? '' : ' with commission';
  const before =
    room.name === 'ownDaily' ? ' before your own daily stop' : rules.keepBuffer ? ' before auto-protect' : '';
  const afterOpenRisk = big(equity).eq(equityAtStops) ? '' : ' once your open risk is counted';
  const message =
    `This order risks ${moneyText(cost, currency)}${withCommission}; you have ${moneyText(room.left, currency)} of room left${before}${afterOpenRisk}.` +
    sizeAdvice(measures, room, context);
  return { reason: 'drawdown', message };
};
