import type { Instant } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

export const noticeFields = z.object({ toldOn: z.record(z.string(), z.number()).default({}) });

/** Keeps a topic from being told twice: for each, the start of the day or window in which it was last told. */
export class NoticeState extends StatePart<z.output<typeof noticeFields>> {
  lastTold(topic: string): Instant | undefined {
    return this.stored.toldOn[topic];
  }

  markTold(topic: string, periodStart: Instant): void {
    this.save({ toldOn: { ...this.stored.toldOn, [topic]: periodStart } });
  }

  forget(topic: string): void {
    const { [topic]: told, ...toldOn } = this.stored.toldOn;
    if (told !== undefined) this.saveLater({ toldOn });
  }
}
