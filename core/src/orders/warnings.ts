import { type CapUse, capsOf } from '../caps';
import { firstLine } from '../limits';
import { blackoutAt, eventsText } from '../schedule';
import { type Big, big, moneyText } from '../values';
import type { OrderContext } from './order';
import { SIZE_LIMIT_WORDS } from './size-advice';
import type { Warning } from './verdict';

export const NEWS_UNKNOWN: Warning = {
  code: 'newsUnknown',
  message: 'The news calendar has nothing for the coming week, so blackouts are unknown.',
};

export const POSITION_WITHOUT_STOP: Warning = {
  code: 'positionWithoutStop',
  message: 'A position or order has no stop-loss, so its risk is not counted in your room.',
};

export const NO_STOP: Warning = {
  code: 'noStop',
  message: 'Without a stop-loss there is no limit to what this trade can lose.',
};

const TARGET_AT_RISK: Warning = {
  code: 'targetAtRisk',
  message:
    'Your profit target is met, and this order could lose it. Check whether a smaller trade would count for the days that are left.',
};

/** Such as "an equity of $9,550.00": the line that comes before the order's stop, if one does. */
function lineBeforeStop(context: OrderContext, cost: Big, caps: readonly CapUse[]): string | null {
  const { rules, limits, equityAtStops, currency } = context;
  const first = firstLine(limits);
  if (first && big(equityAtStops).minus(cost).lt(big(first.line)))
    return `an equity of ${moneyText(first.line, currency)}`;
  for (const { name, used } of caps) {
    const line = (name === 'ideaLoss' || name === 'floatingLoss') && capsOf(rules)[name]?.line;
    if (line && used.plus(cost).gt(big(line)))
      return `a loss of ${moneyText(line, currency)}, near ${SIZE_LIMIT_WORDS[name]}`;
  }
  return null;
}

/** `cost` is the order's loss at its stop, with commission; null without a stop. */
export function orderWarnings(context: OrderContext, cost: Big | null, caps: readonly CapUse[]): Warning[] {
  const { rules, currency, targetBalance } = context;
  const warnings: Warning[] = [];
  if (context.isTickValueDerived) {
    const message = `The broker’s tick value looks too small, so sizes use ours: ${context.tickValue} ${currency} a tick.`;
    warnings.push({ code: 'tickValueMismatch', message });
  }
  if (context.hasPositionWithoutStop) warnings.push(POSITION_WITHOUT_STOP);
  if (rules.newsBlackoutMinutes !== null && !context.isCalendarKnown) warnings.push(NEWS_UNKNOWN);

  if (targetBalance !== undefined && (!cost || big(context.equityAtStops).minus(cost).lt(targetBalance)))
    warnings.push(TARGET_AT_RISK);
  if (!cost) return [...warnings, NO_STOP];

  const line = rules.autoProtect && lineBeforeStop(context, cost, caps);
  if (line) {
    const message = `Auto-protect would close this before its stop, at ${line}.`;
    warnings.push({ code: 'autoProtectFirst', message });
  }
  return warnings;
}

/** For a close by the trader. `news` are the events that affect the symbols being closed, oldest first. */
export function closeWarnings({ rules, news, now }: Pick<OrderContext, 'rules' | 'news' | 'now'>): Warning[] {
  const blackout = blackoutAt(news, rules.newsBlackoutMinutes, now);
  if (!blackout) return [];
  const message = `This is inside the news blackout for ${eventsText(blackout.events)}. Some firms count a close in it as a breach.`;
  return [{ code: 'newsWindow', message }];
}
