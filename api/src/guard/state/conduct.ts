import { z } from 'zod';
import { StatePart } from './part';

export const conductFields = z.object({
  /** Entries and closings already judged. */
  judged: z.record(z.string(), z.literal(true)).default({}),
  /** Ids of trades made elsewhere that are being closed. */
  closingTradeIds: z.array(z.string()).default([]),
});

export class ConductState extends StatePart<z.output<typeof conductFields>> {
  get closingTradeIds(): readonly string[] {
    return this.stored.closingTradeIds;
  }

  isJudged(key: string): boolean {
    return key in this.stored.judged;
  }

  markJudged(key: string): void {
    this.save({ judged: Object.assign(this.stored.judged, { [key]: true }) });
  }

  setJudged(keys: readonly string[]): void {
    this.save({ judged: Object.fromEntries(keys.map((key) => [key, true])) });
  }

  setClosingTradeIds(ids: readonly string[]): void {
    this.save({ closingTradeIds: [...new Set(ids)] });
  }
}
