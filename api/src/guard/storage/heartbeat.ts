import { SECOND_MS } from '@risk-guardian/core/values';
import type { Logger } from 'pino';
import type { Database } from '../../db/database';
import type { Clock } from '../../time/clock';
import { type Repeating, repeat } from '../../time/repeat';

const BEAT_MS = 5 * SECOND_MS;

export async function saveHeartbeat(db: Database, at: number): Promise<void> {
  await db.write((queries) =>
    queries
      .insertInto('heartbeat')
      .values({ id: 1, at })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ at }))
      .execute(),
  );
}

/** Lets a server that was killed tell how long it watched nothing. Start it once every guard has read the last beat. */
export function keepHeartbeat({ db, clock, log }: { db: Database; clock: Clock; log: Logger }): Repeating {
  return repeat(
    clock,
    BEAT_MS,
    () => saveHeartbeat(db, clock.now()),
    (error) => log.debug({ err: error }, 'the heartbeat could not be written'),
  );
}
