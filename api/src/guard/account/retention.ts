import { REENTRY_MS } from '@risk-guardian/core/caps';
import type { CommissionShare, TracedTrade } from '@risk-guardian/core/market';
import type { Instant } from '@risk-guardian/core/values';
import type { GuardState } from '../state/guard-state';

/** Their tickets are stored with every write, so a position held for months must not keep all that closed beside it. */
const MOST_KEPT_FOR_IDEAS = 200;

interface Trades {
  openTrades: readonly TracedTrade[];
  closedTrades(): readonly TracedTrade[];
  dealsSince(from: Instant): readonly { kind: string; positionId?: string }[];
}

/** Old closed trades whose loss still counts towards an idea that is open, or that link such a trade to it. */
function partsOfOpenIdeas(trades: Trades, through: Instant): TracedTrade[] {
  const startBySymbol = new Map<string, Instant>();
  const parts: TracedTrade[] = [];
  for (const trade of [...trades.closedTrades(), ...trades.openTrades].reverse()) {
    const { symbol, openAt, closeAt, closes } = trade;
    const startsAt = startBySymbol.get(symbol) ?? Infinity;
    if (closeAt !== null && closeAt < startsAt - REENTRY_MS) continue;
    startBySymbol.set(symbol, Math.min(startsAt, openAt));
    const counts = openAt < startsAt || closes.some(({ net }) => Number(net) < 0);
    if (counts && closeAt !== null && closeAt < through) parts.push(trade);
  }
  return parts.slice(0, MOST_KEPT_FOR_IDEAS);
}

/** The tickets whose deals stay in memory when those before `through` go to the archive. */
export function ticketsToKeep(
  trades: Trades,
  state: GuardState,
  through: Instant,
  recentCommissions: readonly CommissionShare[],
): Set<string> {
  const recent = [...trades.dealsSince(through), ...recentCommissions];
  const kept = new Set(recent.flatMap(({ positionId }) => positionId ?? []));
  const isNeeded = ({ positionIds }: TracedTrade): boolean =>
    positionIds.some((id) => kept.has(id) || state.stops.isTracked(id));
  const needed = [
    ...trades.openTrades,
    ...trades.closedTrades().filter(isNeeded),
    ...partsOfOpenIdeas(trades, through),
  ];
  for (const { positionIds } of needed) for (const id of positionIds) kept.add(id);
  return kept;
}
