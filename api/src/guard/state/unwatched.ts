import type { Instant } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

export const unwatchedFields = z.object({ unwatchedSince: z.number().nullable().default(null) });

export class UnwatchedState extends StatePart<z.output<typeof unwatchedFields>> {
  /** When the guard last saw the account; null while it does, and before it ever has. */
  get since(): Instant | null {
    return this.stored.unwatchedSince;
  }

  begin(at: Instant): void {
    this.save({ unwatchedSince: at });
  }

  /** At a start. Where no heartbeat said when the last server stopped, only the time from `now` is claimed. */
  resume(now: Instant): void {
    this.save({ unwatchedSince: this.since ?? now });
  }

  end(): void {
    this.save({ unwatchedSince: null });
  }
}
