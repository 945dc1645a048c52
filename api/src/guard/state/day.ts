import { decimal } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

/** Balance and equity, less credit, at the reset, before any deposit or payout since. */
const dayOpening = z.object({
  startsAt: z.number(),
  balance: decimal,
  equity: decimal,
  isEstimated: z.boolean(),
  /** What it rests on, since the stream may have been behind. The trader's correction has none. */
  seen: z
    .object({
      /** How much of the hour before the reset had reached the balance. */
      lastHour: decimal,
      /** The end-of-day peak before this balance raised it; null where that peak must not be taken back. */
      peakBefore: decimal.nullable(),
      /** The same for the peak since the last payout. */
      payoutPeakBefore: decimal.nullable().default(null),
      /** How far the broker's equity was from what prices explained; null where it was not witnessed. */
      equityGap: decimal.nullable().default(null),
    })
    .optional(),
});
export type DayOpening = Readonly<z.output<typeof dayOpening>>;

export const dayFields = z.object({ day: dayOpening.nullable().default(null) });

export class DayState extends StatePart<z.output<typeof dayFields>> {
  /** Null until the first sync is through. */
  get opening(): DayOpening | null {
    return this.stored.day;
  }

  open(day: DayOpening): void {
    this.save({ day });
  }

  /** A late deal can no longer take back the end-of-day peak. */
  confirmPeak(): void {
    const { day } = this.stored;
    if (day?.seen)
      this.save({ day: { ...day, seen: { ...day.seen, peakBefore: null, payoutPeakBefore: null } } });
  }
}
