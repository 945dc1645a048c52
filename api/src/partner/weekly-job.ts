import { HOUR_MS } from '@risk-guardian/core/values';
import { type Repeating, repeat } from '../time/repeat';
import { sendCheckIns } from './check-ins';
import { forgetRemoved } from './partners';
import type { PartnerServices } from './ports';

/** Looks for what is due at start-up and every hour. Start it once the accounts' guards are open. */
export function startWeeklyJob(services: PartnerServices): Repeating {
  return repeat(
    services.clock,
    HOUR_MS,
    async (stopped) => {
      await sendCheckIns(services, stopped);
      await forgetRemoved(services);
    },
    (error) => services.log.error({ err: error }, 'The weekly job failed, and will be tried again'),
  );
}
