import { moneyText } from '../../values';
import { type SizeCheck, sizeAdvice } from './check';

export const checkRisk: SizeCheck = ({ rules, currency }, measures) => {
  const { risk, budget } = measures;
  if (!risk || !budget || risk.lte(budget)) return null;
  const message =
    `This order risks ${moneyText(risk, currency)}; your ${rules.riskPerTradePct}% per trade allows ${moneyText(budget, currency)}.` +
    sizeAdvice(measures);
  return { reason: 'risk', message };
};
