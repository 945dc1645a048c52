import { HOUR_MS } from '@risk-guardian/core/values';
import { type Repeating, repeat } from '../time/repeat';
import { sendCheckIns } from './check-ins';
import { pruneInvitationLog } from './invitation-limits';
import type { PartnerServices } from './ports';

/** Looks for what is due at start-up and every hour. Start it once the accounts' guards are open. */
export function startWeeklyJob(services: PartnerServices): Repeating {
  return repeat(
    services.clock,
    HOUR_MS,
    async (stopped) => {
      await sendCheckIns(services, stopped);
      await services.db.write((queries) => pruneInvitationLog(queries, services.clock.now()));
    },
    (error) => services.log.error({ err: error }, 'The weekly job failed, and will be tried again'),
  );
}
