import type { Side, TracedTrade } from '../market';
import type { RuleSet } from '../rules';
import { type Big, type Instant, MINUTE_MS, ZERO } from '../values';

/** Going back in this soon after a losing close continues the idea. */
export const REENTRY_MS = 10 * MINUTE_MS;

export type IdeaScope = RuleSet['ideaScope'];
export type IdeaTrade = Pick<
  TracedTrade,
  'symbol' | 'side' | 'openAt' | 'closeAt' | 'net' | 'closes' | 'positionIds'
>;

/** Closed trades of one scope that make one idea, on top of the ideas before it. It never changes. */
export interface ClosedIdea {
  symbol: string;
  side: Side;
  since: Instant;
  closedAt: Instant;
  /** Its last losing close, if it had one. */
  lostAt: Instant;
  /** What it and all before it lost. */
  lostSoFar: Big;
  before: ClosedIdea | undefined;
}

export function scopeKey(scope: IdeaScope, { symbol, side }: { symbol: string; side: Side }): string {
  return scope === 'side' ? `${side} ${symbol}` : symbol;
}

/** `earlier` plus what a trade's closes lost. A winning part offsets no losing one. */
export function withLossesOf({ closes }: IdeaTrade, earlier: Big): Big {
  return closes.reduce((total, { net }) => (Number(net) < 0 ? total.minus(net) : total), earlier);
}

/** What something opened at `openAt` continues: where the whole begins, its last loss, and the latest idea left out. */
export function continuedFrom(
  openAt: Instant,
  latest: ClosedIdea | undefined,
): Pick<ClosedIdea, 'since' | 'lostAt' | 'before'> {
  let [since, lostAt, before] = [openAt, -Infinity, latest];
  while (before && (before.closedAt > since || since - before.lostAt <= REENTRY_MS)) {
    [since, lostAt] = [Math.min(since, before.since), Math.max(lostAt, before.lostAt)];
    before = before.before;
  }
  return { since, lostAt, before };
}

/**
 * Closed trades grouped into ideas. A scalper's idea may run through the whole day, so whoever asks often keeps one of
 * these, and only the trades that differ from the last call are worked out.
 */
export class ClosedIdeas {
  #scope: IdeaScope = 'side';
  readonly #latest = new Map<string, ClosedIdea>();
  /** For each trade taken in, what it replaced. */
  readonly #steps: { trade: IdeaTrade; key: string; replaced: ClosedIdea | undefined }[] = [];

  /** By scope, the latest idea. `trades` are in order of closing, and a revised trade is a new object. */
  latestIn(scope: IdeaScope, trades: readonly IdeaTrade[]): ReadonlyMap<string, ClosedIdea> {
    let same = 0;
    if (scope === this.#scope)
      while (same < trades.length && this.#steps[same]?.trade === trades[same]) same++;
    this.#scope = scope;
    for (const { key, replaced } of this.#steps.splice(same).reverse()) {
      if (replaced) this.#latest.set(key, replaced);
      else this.#latest.delete(key);
    }
    for (const trade of trades.slice(same)) this.#add(trade);
    return this.#latest;
  }

  #add(trade: IdeaTrade): void {
    const { symbol, side, openAt, closeAt, closes } = trade;
    const key = scopeKey(this.#scope, trade);
    const replaced = this.#latest.get(key);
    const { since, lostAt, before } = continuedFrom(openAt, replaced);
    this.#steps.push({ trade, key, replaced });
    this.#latest.set(key, {
      symbol,
      side,
      since,
      closedAt: closeAt ?? openAt,
      lostAt: Math.max(lostAt, closes.findLast(({ net }) => Number(net) < 0)?.at ?? -Infinity),
      lostSoFar: withLossesOf(trade, replaced?.lostSoFar ?? ZERO),
      before,
    });
  }
}
