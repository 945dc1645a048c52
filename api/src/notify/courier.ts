import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { Logger } from 'pino';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import { type Cancel, type Clock, withDeadline } from '../time/clock';
import { Undeliverable } from './mailer';

export type OutboxRow = Tables['outbox'];
export type Channel = OutboxRow['channel'];

const BATCH_SIZE = 25;
const FIRST_RETRY_MS = 5 * SECOND_MS;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;
/** Nobody is guarded until the next start, so a stop does not wait long for a mail server. The message stays stored. */
const CLOSING_PATIENCE_MS = 2 * SECOND_MS;

/** Delivers one channel of the outbox, at least once and soonest to expire first. No channel waits for another. */
export class Courier {
  readonly channel: Channel;
  readonly #deliver: (row: OutboxRow) => Promise<void>;
  readonly #services: { db: Database; clock: Clock; log: Logger };
  /** Delivered but not yet deleted, so that a database that cannot be written repeats no message. */
  readonly #finished = new Set<number>();
  #round: Promise<void> | null = null;
  #isAwaited = false;
  #isClosed = false;
  #cancelTimer: Cancel | undefined;

  constructor(
    channel: Channel,
    deliver: (row: OutboxRow) => Promise<void>,
    services: { db: Database; clock: Clock; log: Logger },
  ) {
    this.channel = channel;
    this.#deliver = deliver;
    this.#services = services;
  }

  wake(): void {
    if (this.#isClosed) return;
    this.#isAwaited = true;
    this.#round ??= this.#run();
  }

  async idle(): Promise<void> {
    while (this.#round) await this.#round;
  }

  async depth(): Promise<number> {
    const { count } = await this.#services.db.read
      .selectFrom('outbox')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('channel', '=', this.channel)
      .executeTakeFirstOrThrow();
    return count;
  }

  async close(): Promise<void> {
    if (this.#isClosed) return;
    this.#isClosed = true;
    await withDeadline(this.#services.clock, CLOSING_PATIENCE_MS, this.idle(), undefined);
    this.#cancelTimer?.();
  }

  async #run(): Promise<void> {
    const { clock, log } = this.#services;
    let waitMs: number | null = null;
    do {
      await nextTurn();
      this.#isAwaited = false;
      try {
        waitMs = await this.#deliverBatch();
      } catch (error) {
        log.error({ err: error, channel: this.channel }, 'the outbox cannot use the database');
        waitMs = FIRST_RETRY_MS;
      }
    } while ((this.#isAwaited || waitMs === 0) && !this.#isClosed);
    this.#cancelTimer?.();
    this.#cancelTimer =
      waitMs === null || this.#isClosed ? undefined : clock.after(waitMs, () => this.wake());
    this.#round = null;
  }

  /** Returns how long until more is due, or null when nothing is left. */
  async #deliverBatch(): Promise<number | null> {
    const { db, clock } = this.#services;
    const waiting = db.read.selectFrom('outbox').where('channel', '=', this.channel);
    const due = await waiting
      .selectAll()
      .where('due_at', '<=', clock.now())
      .orderBy('expires_at')
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    if (due.length === 0) {
      const { next } = await waiting
        .select(({ fn }) => fn.min<number | null>('due_at').as('next'))
        .executeTakeFirstOrThrow();
      return next === null ? null : Math.max(0, next - clock.now());
    }

    await Promise.all(due.filter(({ id }) => !this.#finished.has(id)).map((row) => this.#attempt(row)));
    const finished = [...this.#finished];
    const failed = due.filter(({ id }) => !this.#finished.has(id));
    await db.write(async (queries) => {
      if (finished.length > 0) await queries.deleteFrom('outbox').where('id', 'in', finished).execute();
      for (const { id, attempts } of failed) {
        const dueAt = clock.now() + Math.min(FIRST_RETRY_MS * 2 ** attempts, LONGEST_RETRY_MS);
        await queries
          .updateTable('outbox')
          .set({ attempts: attempts + 1, due_at: dueAt })
          .where('id', '=', id)
          .execute();
      }
    });
    this.#finished.clear();
    return 0;
  }

  async #attempt(row: OutboxRow): Promise<void> {
    const { clock, log } = this.#services;
    try {
      if (clock.now() >= row.expires_at) throw new Undeliverable('expired');
      await this.#deliver(row);
      this.#finished.add(row.id);
    } catch (error) {
      const isFinal = error instanceof Undeliverable;
      if (isFinal) this.#finished.add(row.id);
      const context = { channel: this.channel, userId: row.user_id, attempts: row.attempts + 1 };
      log.warn(
        { ...context, cause: (error as Error).message },
        isFinal ? 'message dropped' : 'delivery failed',
      );
    }
  }
}
