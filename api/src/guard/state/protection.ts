import { z } from 'zod';
import { StatePart } from './part';

export const protectionFields = z.object({
  isUnprotected: z.boolean().default(false),
  isLapsed: z.boolean().default(false),
  breach: z.string().nullable().default(null),
  isAutomationRefused: z.boolean().default(false),
});

/** What the word on protection must remember. */
export class ProtectionState extends StatePart<z.output<typeof protectionFields>> {
  /** Whether the trader has been told that the guard cannot see the account. */
  get isUnprotected(): boolean {
    return this.stored.isUnprotected;
  }

  get isLapsed(): boolean {
    return this.stored.isLapsed;
  }

  /** The last breach, until the trader dismisses it. */
  get breach(): string | null {
    return this.stored.breach;
  }

  get isAutomationRefused(): boolean {
    return this.stored.isAutomationRefused;
  }

  setUnprotected(isUnprotected: boolean): void {
    this.save({ isUnprotected });
  }

  setLapsed(isLapsed: boolean): void {
    if (isLapsed !== this.isLapsed) this.save({ isLapsed });
  }

  noteBreach(breach: string): void {
    this.save({ breach });
  }

  dismissBreach(): void {
    if (this.breach !== null) this.save({ breach: null });
  }

  setAutomationRefused(isAutomationRefused: boolean): void {
    this.save({ isAutomationRefused });
  }
}
