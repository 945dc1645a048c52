import type { Position } from '@risk-guardian/core/market';
import type { Account } from '../account/account';

type Known = Pick<Position, 'symbol' | 'side' | 'openAt'>;

/** Finds what is open of a position that was seen earlier. On MT4 the remainder of a partial close has a new ticket. */
export function positionFinder(
  { ledger }: Account,
  positions: readonly Position[],
): (id: string, known: Known) => Position | undefined {
  const byId = new Map(positions.map((position) => [position.id, position]));
  return (id, { symbol, side, openAt }) => {
    const same = byId.get(id);
    if (same) return same.side === side ? same : undefined;
    return positions.find((position) => {
      if (position.symbol !== symbol || position.side !== side) return false;
      // No deal may have named the new ticket yet.
      return ledger.tradeOf(position.id)?.positionIds.includes(id) ?? position.openAt === openAt;
    });
  };
}
