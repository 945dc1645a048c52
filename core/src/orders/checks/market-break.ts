import { breakWindows, windowAt } from '../../schedule';
import type { TimingCheck } from './check';

export const checkMarketBreak: TimingCheck = ({ rules, symbol, now }) => {
  const window = windowAt(breakWindows(rules, symbol, now), now);
  if (!window) return null;
  const message = `Your rules allow no ${symbol.name} position over a weekend or long break, or in the 15 minutes before it.`;
  return { reason: 'marketBreak', message, until: window.until };
};
