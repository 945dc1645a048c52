import { lotsText, moneyText } from '../values';
import type { Allowance, Measures } from './measure';
import type { OrderContext } from './order';
import type { SizeLimit } from './verdict';

/** Each completes "set by …". */
export const SIZE_LIMIT_WORDS: Record<SizeLimit, string> = {
  risk: 'your risk per trade',
  dailyLoss: 'your daily loss limit',
  ownDaily: 'your own daily stop',
  drawdown: 'your maximum drawdown',
  ideaLoss: 'your cap on one idea’s loss',
  floatingLoss: 'your cap on floating loss',
  openRisk: 'your cap on open risk',
  openLots: 'your cap on open lots',
  margin: 'your free margin',
  broker: 'the broker’s largest order',
};

function whyNoSize({ name, left, perLot }: Allowance, { symbol, currency }: OrderContext): string {
  const limit = SIZE_LIMIT_WORDS[name];
  if (left.isZero() || !perLot || name === 'openLots') return `No size is allowed: ${limit} is used up.`;
  const smallest = `the smallest, ${lotsText(symbol.minVolume)},`;
  const [needed, held] = [perLot.times(symbol.minVolume), left].map((amount) => moneyText(amount, currency));
  return name === 'margin'
    ? `No size is allowed: ${smallest} needs ${needed} of margin, and ${held} is free.`
    : `No size is allowed with this stop: ${smallest} would lose ${needed}, and ${limit} leaves ${held}.`;
}

function largestSizeSentence({ largest }: Measures, exceeded: Allowance, context: OrderContext): string {
  if (!largest) return '';
  const { size, limitedBy } = largest;
  if (limitedBy && size.isZero()) return ` ${whyNoSize(limitedBy, context)}`;
  const setBy = limitedBy === exceeded ? '' : `, set by ${SIZE_LIMIT_WORDS[limitedBy?.name ?? 'broker']}`;
  return ` The largest size allowed is ${lotsText(size.toFixed())}${setBy}.`;
}

/** What follows the numbers in the refusal of an order that is too large for `exceeded`. */
export function sizeAdvice(measures: Measures, exceeded: Allowance, context: OrderContext): string {
  const why = measures.sharesStop
    ? ' On a netting account, the last order to fill sets the stop of the whole position.'
    : '';
  return why + largestSizeSentence(measures, exceeded, context);
}
