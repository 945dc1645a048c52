import type { Position, TracedTrade } from '@risk-guardian/core/market';
import type { Instant } from '@risk-guardian/core/values';
import type { Account, BrokerState } from '../account/account';

export interface OpenPosition {
  position: Position;
  /** Missing while its deals have not arrived. */
  trade: TracedTrade | undefined;
}

/** The open positions by their trade's first ticket, under which an MT4 remainder is the same position. */
export function positionsByTicket(
  { ledger }: Account,
  { positions }: BrokerState,
): Map<string, OpenPosition> {
  return new Map(
    positions.map((position) => {
      const known = ledger.tradeOf(position.id);
      const trade = known?.closeAt === null ? known : undefined;
      return [trade?.ticket ?? position.id, { position, trade }];
    }),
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
