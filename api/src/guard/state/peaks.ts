import type { Baseline } from '@risk-guardian/core/limits';
import { type Big, type Decimal, type Instant, big, decimal } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

type Peaks = Baseline['peaks'];

export const peakFields = z.object({
  firstDeposit: decimal.nullable().default(null),
  peaks: z
    .object({ closedBalance: decimal, endOfDayBalance: decimal, equity: decimal, since: z.number() })
    .default({ closedBalance: '0', endOfDayBalance: '0', equity: '0', since: 0 }),
});

/** What the overall floor is measured from. */
export class PeakState extends StatePart<z.output<typeof peakFields>> {
  get firstDeposit(): Decimal | null {
    return this.stored.firstDeposit;
  }

  /** History before `since` no longer counts: the trader corrected a peak then. */
  get current(): Readonly<Peaks & { since: Instant }> {
    return this.stored.peaks;
  }

  setFirstDeposit(firstDeposit: Decimal): void {
    this.saveLater({ firstDeposit });
  }

  raise(name: keyof Peaks, value: Big | Decimal): void {
    if (big(this.current[name]).lt(value))
      this.set({ [name]: typeof value === 'string' ? value : value.toFixed() });
  }

  /** For a new high that no floor trails, which is not worth a write of its own. */
  noteEquityHigh(equity: Decimal): void {
    this.saveLater({ peaks: { ...this.current, equity } });
  }

  set(change: Partial<Peaks & { since: Instant }>): void {
    this.save({ peaks: { ...this.current, ...change } });
  }
}
