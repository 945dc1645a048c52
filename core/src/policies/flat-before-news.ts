import type { SymbolSpec } from '../market';
import {
  FLAT_LEAD_MS,
  type FlatWindow,
  eventsAffecting,
  eventsText,
  newsWindows,
  windowAt,
} from '../schedule';
import type { Instant } from '../values';
import { type HeldWindow, goFlat, heldWindows } from './flat-window';
import { type Action, NOTHING, type Policy, type Situation, nextAfter } from './policy';

function windowsOf({ rules, news }: Situation, symbol: SymbolSpec): FlatWindow[] {
  return newsWindows(rules, eventsAffecting(symbol, news));
}

function blackoutStart({ from }: FlatWindow): Instant {
  return from + FLAT_LEAD_MS.news;
}

/** The end of the blackout in which closing this symbol may itself be the breach; null outside one. */
export function heldByNewsUntil(situation: Situation, name: string): Instant | null {
  const symbol = situation.rules.flatBeforeNews ? situation.symbol(name) : undefined;
  const window = symbol && windowAt(windowsOf(situation, symbol), situation.now);
  return window && situation.now >= blackoutStart(window) ? window.until : null;
}

/** The action, less what it would close or cancel inside such a blackout. Only reaching a line does that. */
export function sparingBlackouts(situation: Situation, action: Action): Action {
  const isFree = ({ symbol }: { symbol: string }): boolean => heldByNewsUntil(situation, symbol) === null;
  if (action.type === 'close' && !action.isAtLine)
    return { ...action, positions: action.positions.filter(isFree) };
  if (action.type === 'cancel' && !action.isAtLine)
    return { ...action, orders: action.orders.filter(isFree) };
  return action;
}

function tellOfHolding({ symbols, events, from, until }: HeldWindow): Action {
  return {
    type: 'notify',
    kind: 'notFlat',
    topic: `notFlat ${from}`,
    until,
    title: 'Something is open in a news blackout',
    body: `You have a position or order in ${symbols.join(', ')} during ${eventsText(events)}. Closing now may itself break your firm’s rule, so the guard leaves it alone unless a loss line is reached.`,
  };
}

/** Nothing that an event affects is held through its blackout. */
export const flatBeforeNews: Policy = (situation) => {
  const { rules, now } = situation;
  if (!rules.flatBeforeNews) return NOTHING;
  const windows = heldWindows(situation, (symbol) => windowsOf(situation, symbol));
  const moments = windows.flatMap((window) => [
    window.noticeAt,
    window.from,
    blackoutStart(window),
    window.until,
  ]);
  return {
    actions: windows.flatMap((window) =>
      now < blackoutStart(window)
        ? goFlat(situation, window, eventsText(window.events))
        : [tellOfHolding(window)],
    ),
    askAt: nextAfter(now, moments),
  };
};
