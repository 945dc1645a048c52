import { z } from 'zod';
import { StatePart } from './part';

export const protectionFields = z.object({ isUnprotected: z.boolean().default(false) });

export class ProtectionState extends StatePart<z.output<typeof protectionFields>> {
  get isUnprotected(): boolean {
    return this.stored.isUnprotected;
  }

  setUnprotected(isUnprotected: boolean): void {
    this.save({ isUnprotected });
  }
}
