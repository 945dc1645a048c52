import { SECOND_MS } from '@risk-guardian/core/values';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import { type Repeating, repeat } from './repeat';

const LOOK_EVERY_MS = 10 * SECOND_MS;
const TOLERATED_MS = 5 * SECOND_MS;

/** Tells the operator when the server's clock leaves the brokers', and when it is back. `skewMs` is how far it is ahead. */
export function watchClockSkew(
  { clock, log }: { clock: Clock; log: Logger },
  skewMs: () => number,
): Repeating {
  let isSkewed = false;
  const look = async (): Promise<void> => {
    const aheadMs = skewMs();
    if (isSkewed === Math.abs(aheadMs) >= TOLERATED_MS) return;
    isSkewed = !isSkewed;
    if (!isSkewed) return log.info('the server’s clock no longer differs from the brokers’');
    const way = aheadMs > 0 ? 'ahead of' : 'behind';
    const seconds = Math.round(Math.abs(aheadMs) / SECOND_MS);
    log.warn(
      { skewMs: aheadMs },
      `the server’s clock is ${seconds} s ${way} the brokers’ quotes: check its time service`,
    );
  };
  return repeat(clock, LOOK_EVERY_MS, look, (error) =>
    log.error({ err: error }, 'the clock could not be checked'),
  );
}
