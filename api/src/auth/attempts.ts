import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@risk-guardian/core/values';
import { CODE_LENGTH, RequestError } from '@risk-guardian/core/wire';
import type { Selectable } from 'kysely';
import type { Database, Queries } from '../db/database';
import type { Tables } from '../db/tables';
import type { Clock } from '../time/clock';
import { ALREADY_REGISTERED_MAIL, CODE_LIFETIME_MINUTES, codeMail, type Purpose } from './code-mail';
import { fingerprint, newCode } from './secrets';

type Attempt = Tables['auth_attempts'];
type StoredCode = Pick<Attempt, 'code_hash' | 'expires_at'>;
export type User = Selectable<Tables['users']>;

export interface CodeEntry {
  email: string;
  code: string;
  attemptId?: string | undefined;
}

export interface CodePost {
  addMail(
    queries: Queries,
    mail: { userId: string | null; to: string; subject: string; text: string; lifetimeMs: number },
  ): Promise<void>;
  wake(): void;
}

const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
const ATTEMPT_LIFETIME_MS = HOUR_MS;
/** Over an attempt's whole life, so that resending buys no guesses. */
const MOST_TRIES = 5;
/** Requests within this time share one long code, so that strangers cannot flood the mailbox. */
const LONG_CODE_SHARED_MS = 5 * MINUTE_MS;

export function userByEmail(queries: Queries, email: string): Promise<User | undefined> {
  return queries.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/**
 * Requests that wait for a mailed code. One that cannot succeed, such as signing up with an address in use, is stored
 * and answered like any other, so only the mailbox's owner learns whether the address is registered.
 */
export class AuthAttempts {
  readonly #db: Database;
  readonly #clock: Clock;
  readonly #outbox: CodePost;

  constructor(services: { db: Database; clock: Clock; outbox: CodePost }) {
    this.#db = services.db;
    this.#clock = services.clock;
    this.#outbox = services.outbox;
  }

  /** `isOverLimit`: the address has had so many requests that a short code could be guessed by making more. */
  async begin(
    request: Pick<Attempt, 'purpose' | 'email' | 'password_hash' | 'reset_timezone'>,
    { isOverLimit }: { isOverLimit: boolean },
  ): Promise<{ attemptId: string; codeLength: number }> {
    const now = this.#clock.now();
    const codeLength = isOverLimit ? CODE_LENGTH.long : CODE_LENGTH.usual;
    const attempt = {
      ...request,
      id: randomUUID(),
      code_length: codeLength,
      tries: 0,
      unnamed_tries: 0,
      started_at: now,
    };
    await this.#db.write(async (queries) => {
      await queries
        .deleteFrom('auth_attempts')
        .where('started_at', '<', now - ATTEMPT_LIFETIME_MS - CODE_LIFETIME_MS)
        .execute();
      const code = await this.#mailCode(queries, attempt);
      await queries
        .insertInto('auth_attempts')
        .values({ ...attempt, ...code })
        .execute();
    });
    this.#outbox.wake();
    return { attemptId: attempt.id, codeLength };
  }

  async resend(email: string, attemptId: string): Promise<void> {
    const isOpen = await this.#db.write(async (queries) => {
      const attempt = await queries
        .selectFrom('auth_attempts')
        .selectAll()
        .where((row) => row.and({ id: attemptId, email }))
        .where('tries', '<', MOST_TRIES)
        .where('started_at', '>', this.#clock.now() - ATTEMPT_LIFETIME_MS)
        .executeTakeFirst();
      if (!attempt) return false;
      const code = await this.#mailCode(queries, attempt);
      await queries.updateTable('auth_attempts').set(code).where('id', '=', attemptId).execute();
      return true;
    });
    if (!isOpen)
      throw new RequestError(
        'invalid',
        'This request has expired or had too many wrong codes. Go back and start again.',
      );
    this.#outbox.wake();
  }

  /** Uses the code up if it is right, and counts a try if not. The caller's write must commit either way. */
  async redeem(
    queries: Queries,
    { email, code, attemptId }: CodeEntry,
    purposes: readonly Purpose[],
  ): Promise<{ attempt: Attempt; user: User | undefined } | undefined> {
    // Anyone who knows the address can send codes without the id, so those tries are counted apart.
    const counter = attemptId === undefined ? 'unnamed_tries' : 'tries';
    const open = await queries
      .updateTable('auth_attempts')
      .set((row) => ({ [counter]: row(counter, '+', 1) }))
      .where('email', '=', email)
      .where((row) =>
        attemptId === undefined ? row('code_length', '=', CODE_LENGTH.usual) : row('id', '=', attemptId),
      )
      .where('purpose', 'in', purposes)
      .where('tries', '<', MOST_TRIES)
      .where(counter, '<', MOST_TRIES)
      .where('expires_at', '>', this.#clock.now())
      .returningAll()
      .execute();
    const user = await userByEmail(queries, email);
    const attempt = open.find((one) => one.code_hash === codeHash(one, code) && canSucceed(one, user));
    if (!attempt) return undefined;
    await queries
      .deleteFrom('auth_attempts')
      .where((row) => row.and({ email, code_hash: attempt.code_hash }))
      .execute();
    return { attempt, user };
  }

  async #mailCode(queries: Queries, attempt: Omit<Attempt, keyof StoredCode>): Promise<StoredCode> {
    const shared = attempt.code_length === CODE_LENGTH.long && (await this.#recentLongCode(queries, attempt));
    if (shared) return shared;
    const code = newCode(attempt.code_length);
    const user = await userByEmail(queries, attempt.email);
    const envelope = { userId: user?.id ?? null, to: attempt.email, lifetimeMs: CODE_LIFETIME_MS };
    if (canSucceed(attempt, user))
      await this.#outbox.addMail(queries, { ...envelope, ...codeMail(attempt.purpose, code) });
    else if (attempt.purpose === 'signUp')
      await this.#outbox.addMail(queries, { ...envelope, ...ALREADY_REGISTERED_MAIL });
    return { code_hash: codeHash(attempt, code), expires_at: this.#clock.now() + CODE_LIFETIME_MS };
  }

  #recentLongCode(
    queries: Queries,
    { email, purpose, password_hash }: Omit<Attempt, keyof StoredCode>,
  ): Promise<StoredCode | undefined> {
    return queries
      .selectFrom('auth_attempts')
      .select(['code_hash', 'expires_at'])
      .where((row) => row.and({ email, purpose, code_length: CODE_LENGTH.long }))
      .$if(purpose !== 'signUp', (attempts) => attempts.where('password_hash', '=', password_hash))
      .where('expires_at', '>', this.#clock.now() + CODE_LIFETIME_MS - LONG_CODE_SHARED_MS)
      .limit(1)
      .executeTakeFirst();
  }
}

/** A change of password voids every code that was asked for under the old one. */
function canSucceed(attempt: Pick<Attempt, 'purpose' | 'password_hash'>, user: User | undefined): boolean {
  return attempt.purpose === 'signUp' ? !user : user?.password_hash === attempt.password_hash;
}

/** A short code is bound to its attempt, and a long one to its address. */
function codeHash(
  { id, email, code_length }: Pick<Attempt, 'id' | 'email' | 'code_length'>,
  code: string,
): string {
  return fingerprint(`${code_length === CODE_LENGTH.long ? email : id}:${code}`);
}
