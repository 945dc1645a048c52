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

type Held = Pick<Position, 'id' | 'symbol' | 'side' | 'volume' | 'openAt'>;
export type IdeaTrade = Pick<
  TracedTrade,
  'symbol' | 'side' | 'volume' | 'openAt' | 'closeAt' | 'commission' | 'net' | 'positionIds'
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
  /** The earliest opening of the winners passed over. An earlier loser that joins brings them in with it. */
  passedOverSince: Instant;
}

const CENTS = 2;

export function isInIdea(
  { symbol, side }: Pick<Idea, 'symbol' | 'side'>,
  holding: { symbol: string; side: Side },
): boolean {
  return symbol === holding.symbol && (side === null || side === holding.side);
}

function addLeg(draft: Draft, position: Held, trade: IdeaTrade | undefined): void {
  const commission = trade ? greatest(ZERO, big(trade.commission).negated()) : ZERO;
  const isWhole = !trade || commission.isZero() || big(position.volume).gte(trade.volume);
  const paid = isWhole
    ? commission
    : commission.times(position.volume).dividedBy(trade.volume).decimalPlaces(CENTS);
  draft.legs.push({ positionId: position.id, commissionPaid: paid.toFixed() });
  draft.since = Math.min(draft.since, position.openAt, trade?.openAt ?? Infinity);
  if (trade) draft.closedLoss = draft.closedLoss.plus(greatest(ZERO, sum([trade.net, paid]).negated()));
}

/** Trades come latest close first. */
function addClosed(draft: Draft, { openAt, net }: IdeaTrade, closeAt: Instant): void {
  const isLoss = Number(net) < 0;
  if (isLoss ? draft.since - closeAt > REENTRY_MS : closeAt <= draft.since) {
    if (!isLoss) draft.passedOverSince = Math.min(draft.passedOverSince, openAt);
    return;
  }
  draft.since = Math.min(draft.since, openAt, draft.passedOverSince);
  if (!isLoss) return;
  draft.closedLoss = draft.closedLoss.minus(net);
  if (draft.legs.length === 0) draft.until ??= closeAt + REENTRY_MS;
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
      passedOverSince: Infinity,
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
    .map(({ passedOverSince: _, closedLoss, ...rest }) => ({ closedLoss: closedLoss.toFixed(), ...rest }));
}

/** By position, the commission that the balance has already paid for it. */
export function commissionsPaid(ideas: readonly Idea[]): Map<string, string> {
  return new Map(
    ideas.flatMap(({ legs }) => legs.map(({ positionId, commissionPaid }) => [positionId, commissionPaid])),
  );
}
