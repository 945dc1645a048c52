import { z } from 'zod';
import { StatePart } from './part';

const pass = z.object({ presetId: z.string().nullable(), terms: z.string() });
type Pass = Readonly<z.output<typeof pass>>;

export const passingFields = z.object({
  /** The preset and terms under which the phase was passed. */
  pass: pass.nullable().default(null),
  isPassTold: z.boolean().default(false),
});

export class PassingState extends StatePart<z.output<typeof passingFields>> {
  get pass(): Pass | null {
    return this.stored.pass;
  }

  get isTold(): boolean {
    return this.stored.isPassTold;
  }

  notePass(passed: Pass): void {
    this.save({ pass: passed, isPassTold: true });
  }

  /** The terms have changed. If the new ones are met too, the trader is not told again. */
  withdraw(): void {
    this.save({ pass: null });
  }

  /** The next pass will be told again. */
  forget(): void {
    if (this.isTold) this.save({ pass: null, isPassTold: false });
  }
}
