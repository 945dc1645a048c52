import { randomUUID } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@risk-guardian/core/values';
import {
  forgotPassword,
  RequestError,
  resendCode,
  resetPassword,
  signIn,
  signOut,
  signUp,
  verifyCode,
} from '@risk-guardian/core/wire';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Database, Queries } from '../db/database';
import type { RateLimit } from '../http/rate-limit';
import { route } from '../http/route';
import type { Clock } from '../time/clock';
import { Attempts, type CodeEntry, type CodePost, userByEmail } from './attempts';
import { hashPassword, isPassword } from './secrets';
import type { Sessions } from './sessions';

interface AuthServices {
  db: Database;
  clock: Clock;
  outbox: CodePost;
  sessions: Sessions;
}

const byEmail = (request: FastifyRequest): string => (request.body as CodeEntry).email;
const perCaller: RateLimit = { max: 60, windowMs: 10 * MINUTE_MS };

/** Limits on an address count whether or not it is registered, so they tell nothing about it. */
const LIMITS = {
  signUp: [perCaller, { max: 5, windowMs: HOUR_MS, by: byEmail }],
  signIn: [
    perCaller,
    // One stranger's guesses stop here, and leave the owner able to sign in.
    { max: 10, windowMs: 15 * MINUTE_MS, by: (request) => `${normalizeIP(request.ip)} ${byEmail(request)}` },
    { max: 100, windowMs: HOUR_MS, by: byEmail },
  ],
  resend: [
    perCaller,
    { max: 3, windowMs: HOUR_MS, by: (request) => String((request.body as CodeEntry).attemptId) },
  ],
  forgot: [perCaller, { max: 5, windowMs: DAY_MS, by: byEmail }],
} satisfies Record<string, RateLimit[]>;

export function registerAuthRoutes(app: FastifyInstance, services: AuthServices): void {
  const { db, clock, sessions } = services;
  const attempts = new Attempts(services);

  route(
    app,
    signUp,
    async ({ body: { email, password, resetTimezone = null } }) => ({
      attemptId: await attempts.begin({
        purpose: 'signUp',
        email,
        password_hash: await hashPassword(password),
        reset_timezone: resetTimezone,
      }),
    }),
    { rateLimit: LIMITS.signUp },
  );

  route(
    app,
    signIn,
    async ({ body: { email, password } }) => {
      const user = await userByEmail(db.read, email);
      if (!(await isPassword(password, user?.password_hash)) || !user) {
        throw new RequestError('wrongPassword', 'The e-mail address or the password is wrong.', ['password']);
      }
      const request = { email, password_hash: user.password_hash, reset_timezone: null };
      return { attemptId: await attempts.begin({ purpose: 'signIn', ...request }) };
    },
    { rateLimit: LIMITS.signIn },
  );

  route(
    app,
    verifyCode,
    async ({ body }) => {
      async function admit(queries: Queries): Promise<string | undefined> {
        const redeemed = await attempts.redeem(queries, body, ['signUp', 'signIn']);
        if (!redeemed || redeemed.user) return redeemed?.user?.id;
        const { email, password_hash, reset_timezone } = redeemed.attempt;
        const user = { id: randomUUID(), email, password_hash, reset_timezone: reset_timezone ?? 'UTC' };
        await queries
          .insertInto('users')
          .values({ ...user, created_at: clock.now() })
          .execute();
        return user.id;
      }
      return signedIn(await sessions.open(admit, { isOnly: false }));
    },
    { rateLimit: perCaller },
  );

  route(
    app,
    resendCode,
    async ({ body }) => {
      await attempts.resend(body.email, body.attemptId);
      return {};
    },
    { rateLimit: LIMITS.resend },
  );

  route(
    app,
    forgotPassword,
    async ({ body: { email } }) => {
      const user = await userByEmail(db.read, email);
      const request = { email, password_hash: user?.password_hash ?? '', reset_timezone: null };
      return { attemptId: await attempts.begin({ purpose: 'reset', ...request }) };
    },
    { rateLimit: LIMITS.forgot },
  );

  route(
    app,
    resetPassword,
    async ({ body }) => {
      const passwordHash = await hashPassword(body.password);
      async function admit(queries: Queries): Promise<string | undefined> {
        const user = (await attempts.redeem(queries, body, ['reset']))?.user;
        if (user)
          await queries
            .updateTable('users')
            .set({ password_hash: passwordHash })
            .where('id', '=', user.id)
            .execute();
        return user?.id;
      }
      return signedIn(await sessions.open(admit, { isOnly: true }));
    },
    { rateLimit: perCaller },
  );

  route(app, signOut, async ({ sessionId }) => {
    await sessions.end(sessionId);
    return {};
  });
}

function signedIn(token: string | undefined): { token: string } {
  if (token !== undefined) return { token };
  throw new RequestError(
    'invalid',
    'That code is wrong or has expired. After five wrong codes, go back and start again.',
    ['code'],
  );
}
