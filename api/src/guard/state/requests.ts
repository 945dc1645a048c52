import type { Instant } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

const counts = z.object({ dayStartsAt: z.number(), trades: z.number(), stops: z.number() });
type Kind = 'trades' | 'stops';

export const requestFields = z.object({ requests: counts.default({ dayStartsAt: 0, trades: 0, stops: 0 }) });

/** The day's requests to the broker, which firms limit: all of them, and those for protective stops. */
export class RequestState extends StatePart<z.output<typeof requestFields>> {
  countOn(dayStartsAt: Instant, kind: Kind): number {
    const { requests } = this.stored;
    return requests.dayStartsAt === dayStartsAt ? requests[kind] : 0;
  }

  count(dayStartsAt: Instant, kind: Kind): void {
    const requests = {
      dayStartsAt,
      trades: this.countOn(dayStartsAt, 'trades'),
      stops: this.countOn(dayStartsAt, 'stops'),
    };
    requests[kind] += 1;
    this.saveLater({ requests });
  }
}
