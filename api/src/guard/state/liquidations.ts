import { decimal } from '@risk-guardian/core/values';
import { closeStep, receipt } from '@risk-guardian/core/wire';
import { z } from 'zod';
import { StatePart } from './part';

const step = closeStep.extend({
  /** With the symbol and side, this tells what an MT4 partial fill leaves under a new ticket. */
  openAt: z.number().default(0),
  /** All that the guard set out to close, where that is more than is open now. */
  wholeVolume: decimal.optional(),
  /** The guard has stopped trying. */
  isLeft: z.boolean().default(false),
});
export type Step = z.output<typeof step>;

/** One auto-close, from the trip until its positions are gone. */
const liquidation = z.object({
  serial: z.number(),
  cause: z.string(),
  message: z.string(),
  trippedAt: z.number(),
  /** Where the whole account is being closed, it takes in every position opened before this. Otherwise null. */
  until: z.number().nullable(),
  isAtLine: z.boolean().default(true),
  hasToldOfFailure: z.boolean(),
  receipt: receipt.extend({ closes: z.array(step) }),
});
export type Liquidation = Readonly<z.output<typeof liquidation>>;

const cancellation = z.object({
  reason: z.string(),
  message: z.string(),
  isAtLine: z.boolean().default(false),
});
export type Cancellation = z.output<typeof cancellation>;

export const liquidationFields = z.object({
  /** Format 6 stored one or none under this name. */
  episode: z.preprocess((stored) => [stored ?? []].flat(), z.array(liquidation)),
  /** Pending orders being cancelled, by ticket. */
  cancelling: z.record(z.string(), cancellation).default({}),
});

export class LiquidationState extends StatePart<z.output<typeof liquidationFields>> {
  get all(): readonly Liquidation[] {
    return this.stored.episode;
  }

  get cancelling(): Readonly<Record<string, Cancellation>> {
    return this.stored.cancelling;
  }

  add(added: Liquidation): void {
    this.save({ episode: [...this.all, added] });
  }

  update(serial: number, change: Partial<Liquidation>): void {
    this.saveLater({ episode: this.all.map((one) => (one.serial === serial ? { ...one, ...change } : one)) });
  }

  remove(serial: number): void {
    this.save({ episode: this.all.filter((one) => one.serial !== serial) });
  }

  startCancelling(added: Record<string, Cancellation>): void {
    this.save({ cancelling: { ...this.cancelling, ...added } });
  }

  endCancelling(orderIds: readonly string[]): void {
    const left = Object.entries(this.cancelling).filter(([id]) => !orderIds.includes(id));
    this.save({ cancelling: Object.fromEntries(left) });
  }
}
