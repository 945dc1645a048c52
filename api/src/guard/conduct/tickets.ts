import type { Position, TracedTrade } from '@risk-guardian/core/market';
import type { Instant } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';

/** Missing while the position's deals have not arrived. */
export function openTradeOf({ ledger }: Account, { id }: Position): TracedTrade | undefined {
  const trade = ledger.tradeOf(id);
  return trade?.closeAt === null ? trade : undefined;
}

/** The open positions by their trade's first ticket, under which an MT4 remainder is the same position. */
export function positionsByTicket(account: Account, { positions }: BrokerState): Map<string, Position> {
  return new Map(
    positions.map((position) => [openTradeOf(account, position)?.ticket ?? position.id, position]),
  );
}

/** Whether something came before an act. Of one instant, the broker's rising ticket numbers tell. */
export function cameBefore(
  at: Instant,
  ticket: string,
  act: { at: Instant; orderId: string | null },
): boolean {
  if (at !== act.at) return at < act.at;
  return act.orderId === null || Number.parseInt(ticket, 10) < Number.parseInt(act.orderId, 10);
}
