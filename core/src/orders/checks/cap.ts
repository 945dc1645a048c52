import type { CapName, CapUse } from '../../caps';
import { type Big, lotsText, moneyText } from '../../values';
import { exceeds, tightest } from '../measure';
import { SIZE_LIMIT_WORDS, sizeAdvice } from '../size-advice';
import type { SizeCheck } from './check';

const TOTAL_WORDS: Record<CapName, string> = {
  ideaLoss: 'this idea could lose',
  floatingLoss: 'your positions could be down',
  openRisk: 'all your stops together would risk',
  openLots: 'open and pending orders would come to',
};

/** Such as "this idea could lose $1,200.00; your cap on one idea’s loss is $1,000.00." `added` is what is being judged. */
export function overCapText({ name, amount, allowed, used }: CapUse, added: Big, currency: string): string {
  const text = (value: string): string =>
    name === 'openLots' ? lotsText(value) : moneyText(value, currency);
  const lessBuffer = allowed.eq(amount) ? '' : `, or ${text(allowed.toFixed())} with the buffer kept`;
  return `${TOTAL_WORDS[name]} ${text(used.plus(added).toFixed())}; ${SIZE_LIMIT_WORDS[name]} is ${text(amount)}${lessBuffer}.`;
}

export const checkCaps: SizeCheck = (context, measures) => {
  const { caps, volume, cost } = measures;
  const cap = tightest(
    caps.filter((each) => exceeds(each, volume)),
    context,
  )?.allowance;
  if (!cap) return null;
  const over = overCapText(cap, cap.name === 'openLots' || !cost ? volume : cost, context.currency);
  // Part of what a netted order adds is then the rest of the position's wider stop.
  const start =
    measures.sharesStop && cap.name !== 'openLots' ? 'Before its stop widens the others' : 'With this order';
  return { reason: 'cap', message: `${start}, ${over}${sizeAdvice(measures, cap, context)}` };
};
