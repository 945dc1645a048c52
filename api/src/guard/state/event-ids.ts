import { z } from 'zod';
import { StatePart } from './part';

export const eventIdFields = z.object({ lastEventSerial: z.number().default(0) });

export class EventIdState extends StatePart<z.output<typeof eventIdFields>> {
  take(): number {
    this.saveLater({ lastEventSerial: this.stored.lastEventSerial + 1 });
    return this.stored.lastEventSerial;
  }
}
