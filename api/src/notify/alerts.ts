import type { PlanTrigger } from '@risk-guardian/core/coach';
import type { Instant } from '@risk-guardian/core/values';
import type { Notification, NotificationKind } from '@risk-guardian/core/wire';
import type { Queries } from '../db/database';
import type { Tables } from '../db/tables';

export interface UserAlert {
  userId: string;
  accountId: string | null;
  kind: NotificationKind;
  title: string;
  body: string;
  at: Instant;
  /** Whether it goes by e-mail too. */
  isUrgent: boolean;
  /** The cause of the lockout that it tells of. The trader's plans for that are added to the body. */
  planTrigger?: string | undefined;
}

export function notificationOf(
  { accountId, kind, title, body, at, isUrgent }: UserAlert,
  serial: number,
): Notification {
  return { id: String(serial), accountId, kind, title, body, at, isUrgent, isSeen: false };
}

export function notificationFromRow(row: Tables['notifications']): Notification {
  return {
    id: String(row.serial),
    kind: row.kind,
    accountId: row.account_id,
    title: row.title,
    body: row.body,
    at: row.at,
    isUrgent: row.is_urgent === 1,
    isSeen: row.is_seen === 1,
  };
}

/** A push holds about 4 kB, and a trader may have 50 plans. */
const MOST_PLANS_SHOWN = 3;

async function bodyWithPlans(queries: Queries, { userId, body, planTrigger }: UserAlert): Promise<string> {
  if (planTrigger === undefined) return body;
  const plans = await queries
    .selectFrom('plans')
    .select('action')
    .where((row) => row.and({ user_id: userId, is_active: 1 }))
    .where('trigger', 'in', [planTrigger as PlanTrigger, 'lockout'])
    .orderBy('position')
    .limit(MOST_PLANS_SHOWN)
    .execute();
  return [body, ...plans.map(({ action }) => `Your plan: ${action}`)].join('\n\n');
}

/** Gives the alert its place in the user's list. */
export async function storeAlert(queries: Queries, alert: UserAlert, serial: number): Promise<Notification> {
  const row = {
    user_id: alert.userId,
    serial,
    account_id: alert.accountId,
    kind: alert.kind,
    title: alert.title,
    body: await bodyWithPlans(queries, alert),
    at: alert.at,
    is_urgent: Number(alert.isUrgent),
    is_seen: 0,
  };
  await queries.insertInto('notifications').values(row).execute();
  return notificationFromRow(row);
}
