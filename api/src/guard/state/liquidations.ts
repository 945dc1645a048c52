import { receipt } from '@risk-guardian/core/wire';
import { z } from 'zod';
import { StatePart } from './part';

/** One auto-close, from the trip until the account is flat. */
const liquidation = z.object({
  serial: z.number(),
  cause: z.string(),
  message: z.string(),
  trippedAt: z.number(),
  /** Positions opened after this are the next day's business. */
  until: z.number(),
  hasToldOfFailure: z.boolean(),
  receipt,
});
export type Liquidation = z.output<typeof liquidation>;

const cancellation = z.object({ reason: z.string(), message: z.string() });
type Cancellation = z.output<typeof cancellation>;

export const liquidationFields = z.object({
  episode: liquidation.nullable().default(null),
  /** Pending orders being cancelled, by ticket. */
  cancelling: z.record(z.string(), cancellation).default({}),
});

export class LiquidationState extends StatePart<z.output<typeof liquidationFields>> {
  get current(): Liquidation | null {
    return this.stored.episode;
  }

  get cancelling(): Readonly<Record<string, Cancellation>> {
    return this.stored.cancelling;
  }

  set(episode: Liquidation | null): void {
    this.save({ episode });
  }

  startCancelling(orderId: string, why: Cancellation): void {
    this.save({ cancelling: { ...this.cancelling, [orderId]: why } });
  }

  endCancelling(orderId: string): void {
    const { [orderId]: _, ...cancelling } = this.cancelling;
    this.save({ cancelling });
  }
}
