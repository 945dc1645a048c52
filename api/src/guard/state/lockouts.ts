import { type Lockout, activeLockouts, lockout } from '@risk-guardian/core/limits';
import type { Instant } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

export const lockoutFields = z.object({
  lockouts: z.array(lockout.extend({ since: z.number(), until: z.number() })).default([]),
  isInsideDrawdownBuffer: z.boolean().default(false),
});

export class LockoutState extends StatePart<z.output<typeof lockoutFields>> {
  /** Those that ended today too. */
  get all(): readonly Lockout[] {
    return this.stored.lockouts;
  }

  get isInsideDrawdownBuffer(): boolean {
    return this.stored.isInsideDrawdownBuffer;
  }

  activeAt(now: Instant): Lockout[] {
    return activeLockouts(this.all, now);
  }

  overlapping({ cause, since, until }: Lockout): Lockout | undefined {
    return this.all.find((other) => other.cause === cause && other.since <= until && since < other.until);
  }

  /** Adds a lockout, or lengthens the one of its cause that it overlaps. What trading caused stays trading's. */
  impose(added: Lockout): void {
    const running = this.overlapping(added);
    if (!running) return this.save({ lockouts: [...this.all, added] });
    const causedBy = running.causedBy && added.causedBy;
    if (running.until >= added.until && running.causedBy === causedBy) return;
    const span = { since: Math.min(added.since, running.since), until: Math.max(added.until, running.until) };
    this.#replace(running, { cause: added.cause, ...span, ...(causedBy && { causedBy }) });
  }

  end(running: Lockout, now: Instant): void {
    this.#replace(running, { ...running, until: now });
  }

  dropEnded(now: Instant): void {
    this.save({ lockouts: this.all.filter(({ until }) => until > now) });
  }

  setInsideDrawdownBuffer(isInsideDrawdownBuffer: boolean): void {
    if (isInsideDrawdownBuffer !== this.isInsideDrawdownBuffer) this.save({ isInsideDrawdownBuffer });
  }

  #replace(old: Lockout, changed: Lockout): void {
    this.save({ lockouts: [...this.all.filter((other) => other !== old), changed] });
  }
}
