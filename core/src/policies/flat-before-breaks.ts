import { breakWindows } from '../schedule';
import { goFlat, heldWindows } from './flat-window';
import { NOTHING, type Policy, nextAfter } from './policy';

/** Nothing is held over a weekend or a long break. */
export const flatBeforeBreaks: Policy = (situation) => {
  const { rules, now } = situation;
  if (!rules.flatBeforeBreaks) return NOTHING;
  const windows = heldWindows(situation, (symbol) => breakWindows(rules, symbol, now));
  return {
    actions: windows.flatMap((window) => goFlat(situation, window, 'the market’s break')),
    askAt: nextAfter(
      now,
      windows.flatMap(({ noticeAt, from, until }) => [noticeAt, from, until]),
    ),
  };
};
