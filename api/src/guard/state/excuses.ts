import { decimal } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

/** Every level at which the guard locks trading out or logs a breach. */
export const threshold = z.enum([
  'dailyLossLine',
  'dailyLossFloor',
  'ownDailyLine',
  'drawdownLine',
  'drawdownFloor',
  'maxTradesPerDay',
  'profitTargetDaily',
  'maxIdeaLoss',
  'maxFloatingLoss',
]);
export type Threshold = z.output<typeof threshold>;

/** Marks a threshold that an edit or a payout brought within reach, so that meeting it is not counted as a loss. */
const excuse = z.object({
  causedBy: z.enum(['edit', 'payout']),
  /** Where it stood before, which is still watched; null if it was off. A daily one counts from the day's start. */
  earlier: decimal.nullable(),
  /** Whether it has been seen met. An edit made without a live reading may turn out to have met nothing. */
  wasMet: z.boolean(),
  /** Whether an edit has moved it since the last reading. */
  isEdited: z.boolean(),
});
export type Excuse = z.output<typeof excuse>;

/** The drawdown levels that the next payout will be measured against, and all that had been paid out by then. */
const beforePayout = z.object({ paidOut: decimal, line: decimal.nullable(), floor: decimal.nullable() });
type BeforePayout = z.output<typeof beforePayout>;

export const excuseFields = z.object({
  excuses: z.partialRecord(threshold, excuse).default({}),
  beforePayout: beforePayout.nullable().default(null),
});

export class ExcuseState extends StatePart<z.output<typeof excuseFields>> {
  get thresholds(): Threshold[] {
    return Object.keys(this.stored.excuses) as Threshold[];
  }

  get beforePayout(): BeforePayout | null {
    return this.stored.beforePayout;
  }

  of(name: Threshold): Excuse | undefined {
    return this.stored.excuses[name];
  }

  set(name: Threshold, added: Excuse): void {
    this.save({ excuses: { ...this.stored.excuses, [name]: added } });
  }

  drop(name: Threshold): void {
    const { [name]: _, ...excuses } = this.stored.excuses;
    this.save({ excuses });
  }

  noteBeforePayout(seen: BeforePayout): void {
    const last = this.beforePayout;
    if (last?.paidOut !== seen.paidOut || last.line !== seen.line || last.floor !== seen.floor)
      this.saveLater({ beforePayout: seen });
  }
}
