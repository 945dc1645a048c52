import { z } from 'zod';
import type { Side } from '../market';
import type { RuleSet } from '../rules';
import { type Big, type Decimal, type Instant, ZERO, big, decimal, sum } from '../values';
import { type CapName, type CapRules, capName, capsOf } from './caps';
import { type Idea, idea, isInIdea } from './ideas';

/** What positions, pending orders and orders in flight already take of the caps, as an order in one symbol meets it. */
export const exposure = z.object({
  lots: decimal,
  /** The loss at all stops together. */
  risk: decimal,
  /** The part of it in this symbol. */
  riskBySide: z.object({ buy: decimal, sell: decimal }),
  /** This symbol's ideas. */
  ideas: z.array(idea.pick({ symbol: true, side: true, closedLoss: true, until: true })),
});
export type Exposure = z.output<typeof exposure>;

export const NO_EXPOSURE: Exposure = { lots: '0', risk: '0', riskBySide: { buy: '0', sell: '0' }, ideas: [] };

/** A position, pending order or order in flight, with its loss at the stop. */
export interface Stake {
  symbol: string;
  side: Side;
  volume: Decimal;
  risk: Big;
}

export function exposureIn(symbol: string, stakes: readonly Stake[], ideas: readonly Idea[]): Exposure {
  const riskOf = (some: readonly Stake[]): Decimal => sum(some.map(({ risk }) => risk)).toFixed();
  const on = (side: Side): Decimal => riskOf(stakes.filter((stake) => isInIdea({ symbol, side }, stake)));
  return {
    lots: sum(stakes.map(({ volume }) => volume)).toFixed(),
    risk: riskOf(stakes),
    riskBySide: { buy: on('buy'), sell: on('sell') },
    ideas: ideas
      .filter((each) => each.symbol === symbol)
      .map(({ side, closedLoss, until }) => ({ symbol, side, closedLoss, until })),
  };
}

/** One cap, as a new order meets it. */
export interface CapUse {
  name: CapName;
  /** The firm's figure. */
  amount: Decimal;
  /** What orders are held to: the line with `keepBuffer`, else the amount. */
  allowed: Big;
  used: Big;
}

type Rules = CapRules & Pick<RuleSet, 'keepBuffer' | 'ideaScope'>;

function usedOf(name: CapName, rules: Rules, taken: Exposure, side: Side, now: Instant): Big {
  if (name === 'openLots') return big(taken.lots);
  if (name !== 'ideaLoss') return big(taken.risk);
  const { buy, sell } = taken.riskBySide;
  const isBothSides = rules.ideaScope === 'symbol';
  const closedLosses = taken.ideas
    .filter((each) => (isBothSides || (each.side ?? side) === side) && now <= (each.until ?? Infinity))
    .map(({ closedLoss }) => closedLoss);
  return sum([...(isBothSides ? [buy, sell] : [taken.riskBySide[side]]), ...closedLosses]);
}

/** The caps that are on, for an order on `side`. */
export function capUses(rules: Rules, taken: Exposure, side: Side, now: Instant): CapUse[] {
  const caps = capsOf(rules);
  const uses: CapUse[] = [];
  for (const name of capName.options) {
    const cap = caps[name];
    if (!cap) continue;
    const allowed = big(rules.keepBuffer ? cap.line : cap.amount);
    uses.push({ name, amount: cap.amount, allowed, used: usedOf(name, rules, taken, side, now) });
  }
  return uses;
}

export function leftUnder({ allowed, used }: CapUse): Big {
  return used.gt(allowed) ? ZERO : allowed.minus(used);
}
