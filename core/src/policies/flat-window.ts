import type { SymbolSpec } from '../market';
import type { FlatWindow } from '../schedule';
import { MINUTE_MS, countText } from '../values';
import { type Action, type Situation, symbolsOf } from './policy';

/** A window, with what is held or ordered in the symbols that it affects. */
export interface HeldWindow extends FlatWindow, Pick<Situation, 'positions' | 'orders'> {
  symbols: string[];
}

/** The window under way or next to come for each symbol held or ordered. Symbols whose windows start together share one. */
export function heldWindows(
  situation: Situation,
  windowsOf: (symbol: SymbolSpec) => FlatWindow[],
): HeldWindow[] {
  const { positions, orders, now } = situation;
  const byStart = new Map<number, { window: FlatWindow; symbols: string[] }>();
  for (const name of symbolsOf([...positions, ...orders])) {
    const symbol = situation.symbol(name);
    const window = symbol && windowsOf(symbol).find(({ until }) => until > now);
    if (window)
      byStart.set(window.from, { window, symbols: [...(byStart.get(window.from)?.symbols ?? []), name] });
  }
  return [...byStart.values()].map(({ window, symbols }) => ({
    symbols,
    positions: positions.filter(({ symbol }) => symbols.includes(symbol)),
    orders: orders.filter(({ symbol }) => symbols.includes(symbol)),
    ...window,
  }));
}

/** Tells holders before the window, and closes and cancels what it affects once it has begun. */
export function goFlat({ now, rules, canClose }: Situation, window: HeldWindow, before: string): Action[] {
  const { reason, symbols, positions, orders, noticeAt, from, until } = window;
  const closes = rules.autoProtect && canClose;
  if (now < noticeAt) return [];
  if (now < from) {
    const when = `In ${countText(Math.ceil((from - now) / MINUTE_MS), 'minute')}`;
    const body = closes
      ? `${when} the guard closes your positions and cancels your pending orders in ${symbols.join(', ')}, before ${before}.`
      : `${when} you must hold nothing in ${symbols.join(', ')}, before ${before}. The guard will not close it for you.`;
    return [
      { type: 'notify', kind: 'flatSoon', topic: `flatSoon ${from}`, until, title: 'Be flat soon', body },
    ];
  }
  const why = `Your rules allow nothing to be held in ${symbols.join(', ')} through ${before}.`;
  if (!closes) return [];
  return [
    { type: 'close', reason, why, positions, isAtLine: false },
    { type: 'cancel', reason, why, orders, isAtLine: false },
  ];
}
