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
import { rateCounter, type RateLimit } from '../http/rate-limit';
import { route } from '../http/route';
import type { Clock } from '../time/clock';
import { AuthAttempts, type CodeEntry, type CodePost, type User, userByEmail } from './attempts';
import type { Purpose } from './code-mail';
import { hashPassword, isPassword } from './secrets';
import type { Sessions } from './sessions';

interface AuthServices {
  db: Database;
  clock: Clock;
  outbox: CodePost;
  sessions: Sessions;
  onSignedUp(user: User): void;
}

const byEmail = (request: FastifyRequest): string => (request.body as CodeEntry).email;
const perCaller: RateLimit = { max: 60, windowMs: 10 * MINUTE_MS };

const byCallerAndEmail = (request: FastifyRequest): string =>
  `${normalizeIP(request.ip)} ${byEmail(request)}`;

/** These refuse, so each counts one caller only: a limit on the address would let a stranger shut its owner out. */
const LIMITS = {
  signUp: [perCaller, { max: 5, windowMs: HOUR_MS, by: byCallerAndEmail }],
  signIn: [perCaller, { max: 10, windowMs: 15 * MINUTE_MS, by: byCallerAndEmail }],
  resend: [
    perCaller,
    { max: 3, windowMs: HOUR_MS, by: (request) => String((request.body as CodeEntry).attemptId) },
  ],
  forgot: [perCaller, { max: 5, windowMs: HOUR_MS, by: byCallerAndEmail }],
} satisfies Record<string, RateLimit[]>;

/** Past these, an address gets long codes. They count whether or not it is registered, so they tell nothing about it. */
const SHORT_CODE_LIMITS: Record<Purpose, RateLimit> = {
  signUp: { max: 5, windowMs: HOUR_MS, by: byEmail },
  signIn: { max: 50, windowMs: HOUR_MS, by: byEmail },
  reset: { max: 5, windowMs: DAY_MS, by: byEmail },
};

export function registerAuthRoutes(app: FastifyInstance, services: AuthServices): void {
  const { db, clock, sessions } = services;
  const attempts = new AuthAttempts(services);

  function addressCounter(purpose: Purpose): (request: FastifyRequest) => Promise<{ isOverLimit: boolean }> {
    const count = rateCounter(app, SHORT_CODE_LIMITS[purpose]);
    return async (request) => ({ isOverLimit: (await count(request)) !== null });
  }
  const countSignUp = addressCounter('signUp');
  const countSignIn = addressCounter('signIn');
  const countReset = addressCounter('reset');

  route(
    app,
    signUp,
    async ({ body: { email, password, resetTimezone = null } }, request) => {
      const fields = { email, password_hash: await hashPassword(password), reset_timezone: resetTimezone };
      return attempts.begin({ purpose: 'signUp', ...fields }, await countSignUp(request));
    },
    { rateLimit: LIMITS.signUp },
  );

  route(
    app,
    signIn,
    async ({ body: { email, password } }, request) => {
      const count = await countSignIn(request);
      const user = await userByEmail(db.read, email);
      const admitted = (await isPassword(password, user?.password_hash)) ? user : undefined;
      // Over the limit, a guess is answered like the right password, and only the mailbox tells them apart.
      if (!admitted && !count.isOverLimit) {
        throw new RequestError('wrongPassword', 'The e-mail address or the password is wrong.', ['password']);
      }
      const fields = { email, password_hash: admitted?.password_hash ?? '', reset_timezone: null };
      return attempts.begin({ purpose: 'signIn', ...fields }, count);
    },
    { rateLimit: LIMITS.signIn },
  );

  route(
    app,
    verifyCode,
    async ({ body }) => {
      let newUser: User | undefined;
      async function admit(queries: Queries): Promise<string | undefined> {
        const redeemed = await attempts.redeem(queries, body, ['signUp', 'signIn']);
        if (!redeemed || redeemed.user) return redeemed?.user?.id;
        const { email, password_hash, reset_timezone } = redeemed.attempt;
        newUser = await queries
          .insertInto('users')
          .values({
            id: randomUUID(),
            email,
            password_hash,
            reset_timezone: reset_timezone ?? 'UTC',
            created_at: clock.now(),
          })
          .returningAll()
          .executeTakeFirstOrThrow();
        return newUser.id;
      }
      const token = await sessions.open(admit, { isOnly: false });
      if (newUser) services.onSignedUp(newUser);
      return signedIn(token);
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
    async ({ body: { email } }, request) => {
      const user = await userByEmail(db.read, email);
      const fields = { email, password_hash: user?.password_hash ?? '', reset_timezone: null };
      return attempts.begin({ purpose: 'reset', ...fields }, await countReset(request));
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
