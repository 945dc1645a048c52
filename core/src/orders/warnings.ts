import { firstLine } from '../limits';
import { type Big, big, moneyText } from '../values';
import type { OrderContext } from './order';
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

/** `cost` is the order's loss at its stop, with commission. */
export function orderWarnings(context: OrderContext, cost: Big | null): Warning[] {
  const { rules, currency } = context;
  const warnings: Warning[] = [];
  if (context.isTickValueDerived) {
    const message = `The broker’s tick value looks too small, so sizes use ours: ${context.tickValue} ${currency} a tick.`;
    warnings.push({ code: 'tickValueMismatch', message });
  }
  if (context.hasPositionWithoutStop) warnings.push(POSITION_WITHOUT_STOP);
  if (rules.newsBlackoutMinutes !== null && !context.isCalendarKnown) warnings.push(NEWS_UNKNOWN);
  if (!cost) return [...warnings, NO_STOP];

  const first = rules.autoProtect ? firstLine(context.limits) : null;
  if (first && big(context.equityAtStops).minus(cost).lt(big(first.line))) {
    const message = `Auto-protect would close this before its stop, at an equity of ${moneyText(first.line, currency)}.`;
    warnings.push({ code: 'autoProtectFirst', message });
  }
  return warnings;
}
