import { EventEmitter } from 'node:events';
import { DAY_MS, type Instant } from '@risk-guardian/core/values';
import type { Logger } from 'pino';
import type { Database, Queries } from '../db/database';
import type { Caller } from '../http/access';
import type { Clock } from '../time/clock';
import { fingerprint, newToken } from './secrets';

const IDLE_LIFETIME_MS = 90 * DAY_MS;
const MOST_SESSIONS_A_USER = 20;

interface Session {
  caller: Caller;
  expiresAt: Instant;
}

/** Who is signed in. It answers from memory, and the database holds only each token's hash. */
export class Sessions {
  readonly events = new EventEmitter<{ signedOut: [sessionId: string] }>();
  readonly #byId = new Map<string, Session>();
  readonly #db: Database;
  readonly #clock: Clock;
  readonly #log: Logger;

  constructor(services: { db: Database; clock: Clock; log: Logger }) {
    this.#db = services.db;
    this.#clock = services.clock;
    this.#log = services.log;
  }

  async start(): Promise<void> {
    const now = this.#clock.now();
    await this.#db.write((queries) =>
      queries.deleteFrom('sessions').where('expires_at', '<=', now).execute(),
    );
    for (const row of await this.#db.read.selectFrom('sessions').selectAll().execute()) {
      this.#remember(row.id, row.user_id, row.expires_at);
    }
  }

  sessionOf(token: string): Caller | undefined {
    const session = this.#byId.get(fingerprint(token));
    const now = this.#clock.now();
    if (!session || session.expiresAt <= now) return undefined;
    if (session.expiresAt < now + IDLE_LIFETIME_MS - DAY_MS) this.#renew(session, now + IDLE_LIFETIME_MS);
    return session.caller;
  }

  /**
   * Signs in the user whom `admit` names, in the same write, and returns the token. It returns undefined when `admit`
   * names nobody; what `admit` wrote is kept all the same.
   */
  async open(
    admit: (queries: Queries) => Promise<string | undefined>,
    { isOnly }: { isOnly: boolean },
  ): Promise<string | undefined> {
    const token = newToken();
    const id = fingerprint(token);
    const expiresAt = this.#clock.now() + IDLE_LIFETIME_MS;
    const opened = await this.#db.write(async (queries) => {
      const userId = await admit(queries);
      if (userId === undefined) return undefined;
      const ended = await endOldest(queries, userId, isOnly ? 0 : MOST_SESSIONS_A_USER - 1);
      await queries.insertInto('sessions').values({ id, user_id: userId, expires_at: expiresAt }).execute();
      return { userId, ended };
    });
    if (!opened) return undefined;
    this.#forget(opened.ended);
    this.#remember(id, opened.userId, expiresAt);
    return token;
  }

  async end(sessionId: string): Promise<void> {
    await this.#db.write((queries) => queries.deleteFrom('sessions').where('id', '=', sessionId).execute());
    this.#forget([sessionId]);
  }

  /** For a user who has been deleted, and their stored sessions with them. */
  forgetUser(userId: string): void {
    const callers = [...this.#byId.values()].map(({ caller }) => caller);
    this.#forget(callers.filter((caller) => caller.userId === userId).map(({ sessionId }) => sessionId));
  }

  #remember(sessionId: string, userId: string, expiresAt: Instant): void {
    this.#byId.set(sessionId, { caller: { userId, sessionId }, expiresAt });
  }

  #forget(sessionIds: readonly string[]): void {
    for (const sessionId of sessionIds) {
      this.#byId.delete(sessionId);
      this.events.emit('signedOut', sessionId);
    }
  }

  #renew(session: Session, expiresAt: Instant): void {
    session.expiresAt = expiresAt;
    this.#db
      .write((queries) =>
        queries
          .updateTable('sessions')
          .set({ expires_at: expiresAt })
          .where('id', '=', session.caller.sessionId)
          .execute(),
      )
      .catch((error: unknown) => this.#log.warn({ err: error }, 'a session’s new expiry was not stored'));
  }
}

async function endOldest(queries: Queries, userId: string, keep: number): Promise<string[]> {
  const sessions = await queries
    .selectFrom('sessions')
    .select('id')
    .where('user_id', '=', userId)
    .orderBy('expires_at', 'desc')
    .execute();
  const ids = sessions.slice(keep).map(({ id }) => id);
  if (ids.length > 0) await queries.deleteFrom('sessions').where('id', 'in', ids).execute();
  return ids;
}
