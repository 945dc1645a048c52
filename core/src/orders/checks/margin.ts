import { moneyText } from '../../values';
import { exceeds } from '../measure';
import { sizeAdvice } from '../size-advice';
import type { SizeCheck } from './check';

export const checkMargin: SizeCheck = (context, measures) => {
  const { margin, volume } = measures;
  if (!margin?.perLot || !exceeds(margin, volume)) return null;
  const { currency } = context;
  const message =
    `This order needs ${moneyText(margin.perLot.times(volume), currency)} of margin; ${moneyText(margin.left, currency)} is free.` +
    sizeAdvice(measures, margin, context);
  return { reason: 'margin', message };
};
