import { z } from 'zod';
import { type Position, type Side, type TracedTrade, side } from '../market';
import type { RuleSet } from '../rules';
import { type Big, type Instant, MINUTE_MS, ZERO, big, decimal, greatest, instant, sum } from '../values';

/** Going back in this soon after a losing close continues the idea. */
export const REENTRY_MS = 10 * MINUTE_MS;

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

type Held = Pick<Position, 'id' | 'symbol' | 'side' | 'openAt'>;
export type IdeaTrade = Pick<
  TracedTrade,
  'symbol' | 'side' | 'openAt' | 'closeAt' | 'net' | 'closes' | 'positionIds'
>;

export interface IdeaInput {
  positions: readonly Held[];
  /** The trades behind those positions, which hold their commission and their closed parts. */
  openTrades: readonly IdeaTrade[];
  /** In order of closing. They are read from the end, and only as far back as an idea reaches. */
  closedTrades: readonly IdeaTrade[];
  scope: RuleSet['ideaScope'];
  now: Instant;
}

interface Draft extends Omit<Idea, 'closedLoss'> {
  closedLoss: Big;
  /** Trades that did not join by themselves. An earlier loser that does join brings them in with it. */
  passedOver: IdeaTrade[];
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

function join(draft: Draft, { openAt, closes }: IdeaTrade): void {
  draft.since = Math.min(draft.since, openAt);
  for (const { net } of closes) if (Number(net) < 0) draft.closedLoss = draft.closedLoss.minus(net);
}

function addLeg(draft: Draft, position: Held, trade: IdeaTrade | undefined): void {
  draft.legs.push({
    positionId: position.id,
    commissionPaid: trade ? commissionPaidFor(trade).toFixed() : '0',
  });
  draft.since = Math.min(draft.since, position.openAt);
  if (trade) join(draft, trade);
}

/** Trades come latest close first. */
function addClosed(draft: Draft, trade: IdeaTrade, closeAt: Instant): void {
  const lostAt = trade.closes.findLast(({ net }) => Number(net) < 0)?.at ?? -Infinity;
  draft.passedOver.push(trade);
  if (closeAt <= draft.since && draft.since - lostAt > REENTRY_MS) return;
  for (const member of draft.passedOver.splice(0)) join(draft, member);
  if (draft.legs.length === 0 && lostAt > -Infinity)
    draft.until = Math.max(draft.until ?? -Infinity, lostAt + REENTRY_MS);
}

/** Every open position's idea, and each idea that a position opened now would continue. */
export function ideasOf({ positions, openTrades, closedTrades, scope, now }: IdeaInput): Idea[] {
  const drafts = new Map<string, Draft>();
  const draftFor = ({ symbol, side }: { symbol: string; side: Side }): Draft => {
    const key = scope === 'side' ? `${side} ${symbol}` : symbol;
    const draft = drafts.get(key) ?? {
      symbol,
      side: scope === 'side' ? side : null,
      since: now,
      legs: [],
      closedLoss: ZERO,
      until: null,
      passedOver: [],
    };
    drafts.set(key, draft);
    return draft;
  };

  const byTicket = new Map(
    openTrades.flatMap((trade) => trade.positionIds.map((id) => [id, trade] as const)),
  );
  let earliest = now;
  for (const position of positions) {
    const draft = draftFor(position);
    addLeg(draft, position, byTicket.get(position.id));
    earliest = Math.min(earliest, draft.since);
  }
  for (let index = closedTrades.length - 1; index >= 0; index--) {
    const trade = closedTrades[index] as IdeaTrade;
    const closeAt = trade.closeAt ?? now;
    if (earliest - closeAt > REENTRY_MS) break;
    const draft = draftFor(trade);
    addClosed(draft, trade, closeAt);
    earliest = Math.min(earliest, draft.since);
  }
  return [...drafts.values()]
    .filter(({ legs, until }) => legs.length > 0 || until !== null)
    .map(({ passedOver: _, closedLoss, ...rest }) => ({ closedLoss: closedLoss.toFixed(), ...rest }));
}

/** By position, the commission that the balance has already paid for it. */
export function commissionsPaid(ideas: readonly Idea[]): Map<string, string> {
  return new Map(
    ideas.flatMap(({ legs }) => legs.map(({ positionId, commissionPaid }) => [positionId, commissionPaid])),
  );
}
