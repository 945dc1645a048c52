import type { Instant } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

export const ruleChangeFields = z.object({
  rulesChangedAt: z.number().default(0),
  timingChangedAt: z.number().optional(),
  awaitedZone: z.string().nullable().default(null),
});

/** What happened before a rule changed is not judged by it. */
export class RuleChangeState extends StatePart<z.output<typeof ruleChangeFields>> {
  get lastAt(): Instant {
    return this.stored.rulesChangedAt;
  }

  /** The last change to the rules on when to trade. */
  get timingAt(): Instant {
    return this.stored.timingChangedAt ?? this.lastAt;
  }

  /** The user's zone, if a lock or open positions kept the reset from moving there with it. */
  get awaitedZone(): string | null {
    return this.stored.awaitedZone;
  }

  awaitZone(awaitedZone: string | null): void {
    if (awaitedZone !== this.awaitedZone) this.save({ awaitedZone });
  }

  note(at: Instant, isTiming: boolean): void {
    this.saveLater({ timingChangedAt: isTiming ? at : this.timingAt, rulesChangedAt: at });
  }
}
