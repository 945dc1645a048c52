import type { TradingDay } from '@risk-guardian/core/limits';
import type { Quote } from '@risk-guardian/core/market';
import type { PriceTrigger } from '@risk-guardian/core/policies';
import type { Instant } from '@risk-guardian/core/values';

/**
 * All that a tick is compared with, followed by a symbol's number, bid and ask for each symbol with a trigger. With
 * thousands of accounts a tick costs what it touches in memory, and an array of numbers lies in one piece.
 */
export type TickLevels = readonly [
  dayStartsAt: Instant,
  resetsAt: Instant,
  equityBelow: number,
  equityAbove: number,
  ...prices: number[],
];

const FIRST_PRICE = 4;
const symbolNumbers = new Map<string, number>();

function numberOf(symbol: string): number {
  const number = symbolNumbers.get(symbol) ?? symbolNumbers.size;
  symbolNumbers.set(symbol, number);
  return number;
}

export function tickLevelsOf(
  { startsAt, resetsAt }: TradingDay,
  equityBelow: number,
  equityAbove: number,
  triggers: readonly PriceTrigger[],
): TickLevels {
  const prices = [...new Set(triggers.map(({ symbol }) => symbol))].flatMap((name) => {
    const pricesOf = (held: PriceTrigger['side']): number[] =>
      triggers.filter(({ symbol, side }) => symbol === name && side === held).map(({ price }) => price);
    return [numberOf(name), Math.max(...pricesOf('buy')), Math.min(...pricesOf('sell'))];
  });
  return [startsAt, resetsAt, equityBelow, equityAbove, ...prices];
}

export function isOutsideDay(levels: TickLevels, now: Instant): boolean {
  return now < levels[0] || now >= levels[1];
}

export function hasFallenTo(levels: TickLevels, equity: number): boolean {
  return equity <= levels[2];
}

export function hasRisenPast(levels: TickLevels, equity: number): boolean {
  return equity > levels[3];
}

export function withEquityAbove(levels: TickLevels, equityAbove: number): TickLevels {
  return [levels[0], levels[1], levels[2], equityAbove, ...levels.slice(FIRST_PRICE)];
}

export function reachesPrice(levels: TickLevels, { symbol, bid, ask }: Quote): boolean {
  const number = symbolNumbers.get(symbol);
  for (let index = FIRST_PRICE; index < levels.length; index += 3)
    if (levels[index] === number)
      return Number(bid) <= (levels[index + 1] as number) || Number(ask) >= (levels[index + 2] as number);
  return false;
}
