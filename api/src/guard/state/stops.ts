import { type Position, side } from '@risk-guardian/core/market';
import { fitReason } from '@risk-guardian/core/stops';
import { type Instant, decimal } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

/** A reply may be lost, so any of the last few prices asked for may be the one that was set. */
const REQUESTS_KEPT = 3;

const fitting = z.object({ sl: decimal, reason: fitReason });
export type Fitting = z.output<typeof fitting>;

/** A position's stop as it was last seen, and how it came to be there. */
const stopRecord = z.object({
  symbol: z.string(),
  side,
  openAt: z.number(),
  volume: decimal,
  sl: decimal.nullable(),
  /** Equity just before the position was opened, or its stop last widened. */
  equityBefore: decimal,
  /** Why the stop would have been refused when it was set, and since when that, or its absence, has been so. */
  fault: z.object({ failsRisk: z.boolean(), since: z.number(), isOpening: z.boolean() }).optional(),
  /** Set while the stop is one that the guard set. */
  fitted: fitting.optional(),
  requested: z.array(fitting).optional(),
  /** When a fitted stop was undone, over the last hour. */
  undoneAt: z.array(z.number()).optional(),
  leftAloneUntil: z.number().optional(),
  /** When the position was first missed, while its closing deal is still to come. */
  goneAt: z.number().optional(),
});
export type StopRecord = Readonly<z.output<typeof stopRecord>>;

export const stopFields = z.object({
  stops: z.record(z.string(), stopRecord).default({}),
  stopsTooWideSince: z.number().nullable().default(null),
});

export class StopState extends StatePart<z.output<typeof stopFields>> {
  /** By position id. */
  get all(): Readonly<Record<string, StopRecord>> {
    return this.stored.stops;
  }

  /** Since when all stops together have left too little. */
  get tooWideSince(): Instant | null {
    return this.stored.stopsTooWideSince;
  }

  isTracked(positionId: string): boolean {
    return positionId in this.all;
  }

  /** Whether this stop is the guard's doing. */
  isFitted({ id, sl }: Pick<Position, 'id' | 'sl'>): boolean {
    return sl !== null && this.fittingsOf(id).some((one) => Number(one.sl) === Number(sl));
  }

  /** The guard's stop on a position, and those that it has asked for since. */
  fittingsOf(positionId: string): Fitting[] {
    const { fitted, requested = [] } = this.all[positionId] ?? {};
    return fitted ? [...requested, fitted] : requested;
  }

  /** Undefined removes a record. What the broker shows can be seen again, so it waits for the next write. */
  put(changes: Record<string, StopRecord | undefined>): void {
    const entries = Object.entries({ ...this.all, ...changes });
    const stops = Object.fromEntries(
      entries.filter((entry): entry is [string, StopRecord] => Boolean(entry[1])),
    );
    this.saveLater({ stops });
  }

  request(positionId: string, asked: Fitting): void {
    const record = this.all[positionId];
    if (!record) return;
    const earlier = record.requested?.filter(({ sl }) => sl !== asked.sl) ?? [];
    const requested = [...earlier, asked].slice(-REQUESTS_KEPT);
    this.save({ stops: { ...this.all, [positionId]: { ...record, requested } } });
  }

  setTooWideSince(stopsTooWideSince: Instant | null): void {
    if (stopsTooWideSince !== this.tooWideSince) this.saveLater({ stopsTooWideSince });
  }
}
