import {
  listNotifications,
  markNotificationsSeen,
  type Notification,
  PAGE_SIZE,
  registerDevice,
} from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { route } from '../http/route';

export function registerNotificationRoutes(app: FastifyInstance, db: Database): void {
  route(app, listNotifications, async ({ userId, query: { cursor, only, limit = PAGE_SIZE } }) => {
    const own = db.read.selectFrom('notifications').where('user_id', '=', userId);
    const unseen = own.where('is_seen', '=', 0);
    const rows = await (only === 'unseen' ? unseen : own)
      .selectAll()
      .$if(cursor !== undefined, (older) => older.where('serial', '<', Number(cursor)))
      .orderBy('serial', 'desc')
      .limit(limit + 1)
      .execute();
    const { count } = await unseen
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    const notifications = rows.slice(0, limit).map(notificationFromRow);
    return {
      notifications,
      unseenCount: count,
      nextCursor: rows.length > limit ? notifications.at(-1)!.id : null,
    };
  });

  route(app, markNotificationsSeen, async ({ userId, body: { ids, upToId } }) => {
    await db.write((queries) =>
      queries
        .updateTable('notifications')
        .set({ is_seen: 1 })
        .where('user_id', '=', userId)
        .where('is_seen', '=', 0)
        .where((row) => (ids ? row('serial', 'in', ids.map(Number)) : row('serial', '<=', Number(upToId))))
        .execute(),
    );
    return {};
  });

  route(app, registerDevice, async ({ userId, sessionId, body: { platform, token } }) => {
    await db.write(async (queries) => {
      // A phone that passes to another user must stop getting the first one's alerts.
      await queries
        .deleteFrom('devices')
        .where((device) => device.or({ token, session_id: sessionId }))
        .execute();
      await queries
        .insertInto('devices')
        .values({ token, platform, session_id: sessionId, user_id: userId })
        .execute();
    });
    return {};
  });
}

function notificationFromRow(row: Tables['notifications']): Notification {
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
