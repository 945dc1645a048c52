import { MINUTE_MS } from '@risk-guardian/core/values';
import {
  deleteMe,
  editMe,
  getMe,
  previewResetZone,
  RequestError,
  type UserProfile,
} from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import type { Selectable } from 'kysely';
import type { Database, Queries } from '../db/database';
import { deleteInSlices } from '../db/slices';
import type { Tables } from '../db/tables';
import { route } from '../http/route';
import { moveResets, previewResets, type ZonedGuard } from './reset-zone';

type User = Selectable<Tables['users']>;

interface UserServices {
  db: Database;
  isPassword(password: string, passwordHash: string): Promise<boolean>;
  guardsOf(userId: string): readonly ZonedGuard[];
  /** Removes each of the user's accounts, locked or not, and queues its terminal's removal, in one write with `alongside`. */
  removeAccounts(userId: string, alongside: (queries: Queries) => Promise<void>): Promise<void>;
  onEdited(user: User): void;
  /** Drops what is held in memory about a deleted user. */
  forget(userId: string): void;
}

export function registerUserRoutes(app: FastifyInstance, services: UserServices): void {
  const { db } = services;

  async function userOf(userId: string): Promise<User> {
    const user = await db.read.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
    if (!user) throw new RequestError('unauthorized', 'Sign in to continue.');
    return user;
  }

  function profileOf(user: User): UserProfile {
    return {
      id: user.id,
      email: user.email,
      createdAt: user.created_at,
      entitlementActive: app.access.isEntitled(user.id),
      resetTimezone: user.reset_timezone,
      notifyByPush: user.notify_by_push === 1,
      notifyByEmail: user.notify_by_email === 1,
    };
  }

  route(app, getMe, async ({ userId }) => profileOf(await userOf(userId)));

  route(app, previewResetZone, async ({ userId, body }) =>
    previewResets(services.guardsOf(userId), (await userOf(userId)).reset_timezone, body.resetTimezone),
  );

  route(app, editMe, async ({ userId, body: { resetTimezone, notifyByPush, notifyByEmail } }) => {
    const oldZone = (await userOf(userId)).reset_timezone;
    // The accounts move first: if that fails halfway, the same request finishes it.
    const unmovedAccounts =
      resetTimezone === undefined || resetTimezone === oldZone
        ? []
        : await moveResets(services.guardsOf(userId), oldZone, resetTimezone);
    const changes = {
      ...(resetTimezone !== undefined && { reset_timezone: resetTimezone }),
      ...(notifyByPush !== undefined && { notify_by_push: Number(notifyByPush) }),
      ...(notifyByEmail !== undefined && { notify_by_email: Number(notifyByEmail) }),
    };
    if (Object.keys(changes).length > 0) {
      await db.write((queries) =>
        queries.updateTable('users').set(changes).where('id', '=', userId).execute(),
      );
    }
    const user = await userOf(userId);
    services.onEdited(user);
    return { ...profileOf(user), unmovedAccounts };
  });

  route(
    app,
    deleteMe,
    async ({ userId, body }) => {
      const { email, password_hash } = await userOf(userId);
      if (!(await services.isPassword(body.password, password_hash))) {
        throw new RequestError('wrongPassword', 'The password is wrong.', ['password']);
      }
      await deleteInSlices(db, 'notifications', userId);
      await services.removeAccounts(userId, async (queries) => {
        await queries.deleteFrom('auth_attempts').where('email', '=', email).execute();
        await queries
          .deleteFrom('outbox')
          .where('recipient', '=', email)
          .where('user_id', 'is', null)
          .execute();
        await queries.deleteFrom('users').where('id', '=', userId).execute();
      });
      services.forget(userId);
      return {};
    },
    { rateLimit: { max: 10, windowMs: 15 * MINUTE_MS } },
  );
}
