import { moneyText } from '../../values';
import { sizeAdvice } from '../size-advice';
import type { SizeCheck } from './check';

export const checkRisk: SizeCheck = (context, measures) => {
  const { risk, budget } = measures;
  if (!risk || !budget || risk.lte(budget.left)) return null;
  const { rules, currency } = context;
  const message =
    `This order risks ${moneyText(risk, currency)}; your ${rules.riskPerTradePct}% per trade allows ${moneyText(budget.left, currency)}.` +
    sizeAdvice(measures, budget, context);
  return { reason: 'risk', message };
};
