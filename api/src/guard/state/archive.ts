import { NO_HABITS } from '@risk-guardian/core/coach';
import { decimal } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

const archive = z.object({
  /** Trades closed and entries made before this are counted in `habits`. */
  through: z.number(),
  habits: z.object({
    bySymbol: z.record(z.string(), z.object({ lastVolumes: z.array(decimal), commissionPerLot: decimal })),
    hoursByTrades: z.record(z.string(), z.number()),
    lossesInARow: z.number(),
  }),
  /** Positions that began earlier and were not over by then, and the time of their first deal. */
  carriedPositionIds: z.array(z.string()),
  carriedFrom: z.number(),
});
type Archive = Readonly<z.output<typeof archive>>;

export const archiveFields = z.object({
  archive: archive.default({ through: 0, habits: NO_HABITS, carriedPositionIds: [], carriedFrom: 0 }),
});

/** What is kept of deals too old to be held in memory. */
export class ArchiveState extends StatePart<z.output<typeof archiveFields>> {
  get current(): Archive {
    return this.stored.archive;
  }

  advance(archive: Archive): void {
    this.saveLater({ archive });
  }
}
