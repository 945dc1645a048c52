import type { Instant } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

export const noticeFields = z.object({
  /** By topic, the start of the day on which it was last told. */
  toldOn: z.record(z.string(), z.number()).default({}),
  /** By a policy's topic, when it may be told again. */
  toldUntil: z.record(z.string(), z.number()).default({}),
});

/** Keeps a topic from being told twice. */
export class NoticeState extends StatePart<z.output<typeof noticeFields>> {
  lastTold(topic: string): Instant | undefined {
    return this.stored.toldOn[topic];
  }

  markTold(topic: string, periodStart: Instant): void {
    this.save({ toldOn: { ...this.stored.toldOn, [topic]: periodStart } });
  }

  isMuted(topic: string, now: Instant): boolean {
    return now < (this.stored.toldUntil[topic] ?? 0);
  }

  mute(topic: string, until: Instant, now: Instant): void {
    const running = Object.entries(this.stored.toldUntil).filter(([, end]) => end > now);
    this.save({ toldUntil: { ...Object.fromEntries(running), [topic]: until } });
  }

  forget(topic: string): void {
    const { [topic]: told, ...toldOn } = this.stored.toldOn;
    if (told !== undefined) this.saveLater({ toldOn });
  }
}
