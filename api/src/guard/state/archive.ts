import { NO_HABITS } from '@risk-guardian/core/coach';
import type { Deal } from '@risk-guardian/core/market';
import { type AccountHistory, accountHistory, withDeals } from '@risk-guardian/core/progress';
import { decimal } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

const archive = z.object({
  /** Deals before this are counted in `habits` and in the history. */
  through: z.number(),
  habits: z.object({
    bySymbol: z.record(z.string(), z.object({ lastVolumes: z.array(decimal), commissionPerLot: decimal })),
    hoursByTrades: z.record(z.string(), z.number()),
    lossesInARow: z.number(),
  }),
  /** Positions that began earlier and are still needed, what they paid by then, and the time of their first deal. */
  carriedPositionIds: z.array(z.string()),
  carriedCommissions: z
    .array(z.object({ dealId: z.string(), positionId: z.string(), at: z.number(), amount: decimal }))
    .default([]),
  carriedFrom: z.number(),
});
type Archive = Readonly<z.output<typeof archive>>;

const EMPTY_ARCHIVE: Archive = {
  through: 0,
  habits: NO_HABITS,
  carriedPositionIds: [],
  carriedCommissions: [],
  carriedFrom: 0,
};

export const archiveFields = z.object({
  archive: archive.default(EMPTY_ARCHIVE),
  /** It grows with the account's age, so it has a column of its own, written only when it changes. */
  history: accountHistory.nullable().default(null),
});

/** What is kept of deals too old to be held in memory. */
export class ArchiveState extends StatePart<z.output<typeof archiveFields>> {
  get current(): Archive {
    return this.stored.archive;
  }

  /** Null until the broker's whole history has been asked for. */
  get history(): AccountHistory | null {
    return this.stored.history;
  }

  /** Whether the deal has been counted, and is no longer needed. */
  holds(deal: Deal): boolean {
    const { through, carriedPositionIds } = this.current;
    return deal.at < through && !(deal.kind === 'trade' && carriedPositionIds.includes(deal.positionId));
  }

  /** Empties the archive, for the whole history to be taken in. */
  restart(history: AccountHistory): void {
    this.saveLater({ archive: EMPTY_ARCHIVE, history });
  }

  advance(retired: readonly Deal[], next: Archive): void {
    const { history } = this;
    this.saveLater({
      archive: next,
      history: history && retired.length > 0 ? withDeals(history, retired) : history,
    });
  }

  amendHistory(change: Partial<AccountHistory>): void {
    if (this.history) this.save({ history: { ...this.history, ...change } });
  }
}
