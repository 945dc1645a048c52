import { moneyText } from '../../values';
import { type SizeCheck, largestSizeSentence } from './check';

export const checkRisk: SizeCheck = ({ rules, currency }, { risk, budget, largestSize }) => {
  if (!risk || !budget || risk.lte(budget)) return null;
  const message =
    `This order risks ${moneyText(risk, currency)}; your ${rules.riskPerTradePct}% per trade allows ${moneyText(budget, currency)}.` +
    largestSizeSentence(largestSize);
  return { reason: 'risk', message };
};
