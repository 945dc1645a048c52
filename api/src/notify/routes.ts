import {
  listNotifications,
  markNotificationsSeen,
  PAGE_SIZE,
  registerDevice,
} from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { route } from '../http/route';
import { notificationFromRow } from './alerts';
import type { Contacts } from './contacts';

export function registerNotificationRoutes(app: FastifyInstance, db: Database, contacts: Contacts): void {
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
    await contacts.registerDevice({ token, platform, session_id: sessionId, user_id: userId });
    return {};
  });
}
