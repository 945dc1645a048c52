import { z } from 'zod';
import { type Position, type Side, side } from '../market';
import { type Big, type Decimal, type Instant, ZERO, big, decimal, greatest, instant, sum } from '../values';
import {
  ClosedIdeas,
  type IdeaScope,
  type IdeaTrade,
  REENTRY_MS,
  continuedFrom,
  scopeKey,
  withLossesOf,
} from './closed-ideas';

/** Positions in one scope that overlap, or that open within ten minutes of a losing close in it. */
export const idea = z.object({
  symbol: z.string(),
  /** Null where an idea takes in both sides. */
  side: side.nullable(),
  /** When its first position opened. */
  since: instant,
  /** Its open positions, each with the commission that the balance has already paid for it. */
  legs: z.array(z.object({ positionId: z.string(), commissionPaid: decimal })),
  /** What its closed trades and closed parts lost. Winners count as nothing. */
  closedLoss: decimal,
  /** With nothing open, the last moment at which a new position continues it; else null. */
  until: instant.nullable(),
});
export type Idea = z.output<typeof idea>;

export interface IdeaInput {
  positions: readonly Pick<Position, 'id' | 'symbol' | 'side' | 'openAt'>[];
  /** The trades behind those positions, which hold their commission and their closed parts. */
  openTrades: readonly IdeaTrade[];
  /** In order of closing. */
  closedTrades: readonly IdeaTrade[];
  scope: IdeaScope;
  now: Instant;
}

/** What is open in one scope. */
interface OpenPart {
  symbol: string;
  side: Side;
  since: Instant;
  legs: Idea['legs'];
  /** By its partial closes. */
  lost: Big;
}

export function isInIdea(
  { symbol, side }: Pick<Idea, 'symbol' | 'side'>,
  holding: { symbol: string; side: Side },
): boolean {
  return symbol === holding.symbol && (side === null || side === holding.side);
}

/** What the balance has paid for the part of a trade that is still open. */
export function commissionPaidFor({ closes, net }: Pick<IdeaTrade, 'closes' | 'net'>): Big {
  return greatest(ZERO, sum(closes.map((close) => close.net)).minus(big(net)));
}

function openParts({ positions, openTrades, scope, now }: IdeaInput): Map<string, OpenPart> {
  const byTicket = new Map<string, IdeaTrade>();
  for (const trade of openTrades) for (const id of trade.positionIds) byTicket.set(id, trade);
  const parts = new Map<string, OpenPart>();
  for (const position of positions) {
    const { id, symbol, side, openAt } = position;
    const [key, trade] = [scopeKey(scope, position), byTicket.get(id)];
    const part = parts.get(key) ?? { symbol, side, since: now, legs: [], lost: ZERO };
    parts.set(key, part);
    part.legs.push({ positionId: id, commissionPaid: trade ? commissionPaidFor(trade).toFixed() : '0' });
    part.since = Math.min(part.since, openAt, trade?.openAt ?? Infinity);
    if (trade) part.lost = withLossesOf(trade, part.lost);
  }
  return parts;
}

/** Every open position's idea, and each idea that a position opened now would continue. `known` only saves work. */
export function ideasOf(input: IdeaInput, known = new ClosedIdeas()): Idea[] {
  const { closedTrades, scope, now } = input;
  const closed = known.latestIn(scope, closedTrades);
  const parts = openParts(input);
  for (const [key, { symbol, side, lostAt }] of closed)
    if (now - lostAt <= REENTRY_MS && !parts.has(key))
      parts.set(key, { symbol, side, since: now, legs: [], lost: ZERO });

  return [...parts].map(([key, { symbol, side, legs, lost, since: openAt }]) => {
    const latest = closed.get(key);
    const { since, lostAt, before } = continuedFrom(openAt, latest);
    return {
      symbol,
      side: scope === 'side' ? side : null,
      since,
      legs,
      closedLoss: lost
        .plus(latest?.lostSoFar ?? ZERO)
        .minus(before?.lostSoFar ?? ZERO)
        .toFixed(),
      until: legs.length > 0 ? null : lostAt + REENTRY_MS,
    };
  });
}

/** By position, the commission that the balance has already paid for it. */
export function commissionsPaid(ideas: readonly Idea[]): Map<string, Decimal> {
  return new Map(
    ideas.flatMap(({ legs }) => legs.map(({ positionId, commissionPaid }) => [positionId, commissionPaid])),
  );
}
