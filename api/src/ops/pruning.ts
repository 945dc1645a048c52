import { DAY_MS, type Instant } from '@risk-guardian/core/values';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import { deleteInSlices } from '../db/slices';
import type { Clock } from '../time/clock';
import { pacer } from '../time/pacer';
import { type Repeating, repeat } from '../time/repeat';

/** An order's row only answers the same id sent again. Refusals and trades have rows of their own. */
const ORDERS_KEPT_MS = 30 * DAY_MS;
const NOTIFICATIONS_KEPT_MS = 90 * DAY_MS;

interface PruningServices {
  db: Database;
  clock: Clock;
  log: Logger;
}

async function pruneOrders(db: Database, accountId: string, now: Instant): Promise<void> {
  const before = now - ORDERS_KEPT_MS;
  const old = db.read
    .selectFrom('orders')
    .select('id')
    .where('account_id', '=', accountId)
    .where('at', '<', before);
  if (await old.limit(1).executeTakeFirst()) await deleteInSlices(db, 'orders', accountId, before);
}

/** The newest always stays, since the next one's id follows from it. */
async function pruneNotifications(db: Database, userId: string, now: Instant): Promise<void> {
  const own = db.read.selectFrom('notifications').select('at').where('user_id', '=', userId).limit(1);
  const oldest = await own.orderBy('serial').executeTakeFirst();
  const newest = await own.orderBy('serial', 'desc').executeTakeFirst();
  if (!oldest || !newest) return;
  const before = Math.min(now - NOTIFICATIONS_KEPT_MS, newest.at);
  if (oldest.at < before) await deleteInSlices(db, 'notifications', userId, before);
}

async function prune({ db, clock }: PruningServices, stopped: AbortSignal): Promise<void> {
  const pause = pacer();
  for (const [owners, pruneOf] of [
    ['accounts', pruneOrders],
    ['users', pruneNotifications],
  ] as const) {
    for (const { id } of await db.read.selectFrom(owners).select('id').execute()) {
      if (stopped.aborted) return;
      await pruneOf(db, id, clock.now());
      await pause();
    }
  }
}

/** Deletes old orders and notifications, at start-up and once a day. The activity log and the journal are kept whole. */
export function startPruning(services: PruningServices): Repeating {
  return repeat(
    services.clock,
    DAY_MS,
    (stopped) => prune(services, stopped),
    (error) => services.log.error({ err: error }, 'Old rows were not pruned'),
  );
}
