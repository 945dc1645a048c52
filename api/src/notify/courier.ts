import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { Logger } from 'pino';
import type { Database, Queries } from '../db/database';
import type { Tables } from '../db/tables';
import { type Cancel, type Clock, withDeadline } from '../time/clock';
import { Undeliverable } from './mailer';

export type OutboxRow = Tables['outbox'];
export type Channel = OutboxRow['channel'];

export interface Carrier {
  channel: Channel;
  /** How many recipients are served at once. */
  lanes: number;
  deliver(row: OutboxRow): Promise<void>;
  /** Part of the write that drops a message for good. */
  onDropped?(queries: Queries, row: OutboxRow): Promise<void>;
}

interface CourierServices {
  db: Database;
  clock: Clock;
  log: Logger;
}

type Outcome = 'delivered' | 'dropped' | 'failed';

const BATCH_SIZE = 50;
export const FIRST_RETRY_MS = 5 * SECOND_MS;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;
/** Nobody is guarded until the next start, so a stop does not wait long for a mail server. The message stays stored. */
const CLOSING_PATIENCE_MS = 2 * SECOND_MS;

/**
 * Delivers one channel of the outbox, at least once and soonest to expire first. Each recipient is served in a lane of
 * their own and retries get half the lanes at most, so recipients that hang delay nobody else.
 */
export class Courier {
  readonly #carrier: Carrier;
  readonly #services: CourierServices;
  /** By recipient. */
  readonly #lanes = new Map<string, { isRetry: boolean; ended: Promise<void> }>();
  /** Tried but not yet stored, so that a database that cannot be written repeats no message. */
  readonly #outcomes = new Map<OutboxRow, Outcome>();
  #round: Promise<void> | null = null;
  #isAwaited = false;
  #isClosed = false;
  #cancelTimer: Cancel | undefined;

  constructor(carrier: Carrier, services: CourierServices) {
    this.#carrier = carrier;
    this.#services = services;
  }

  wake(): void {
    if (!this.#isClosed) this.#startRound();
  }

  async idle(): Promise<void> {
    while (this.#round || this.#lanes.size > 0) {
      await Promise.all([this.#round, ...[...this.#lanes.values()].map(({ ended }) => ended)]);
    }
  }

  async depth(): Promise<{ channel: Channel; count: number }> {
    const { channel } = this.#carrier;
    const { count } = await this.#services.db.read
      .selectFrom('outbox')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('channel', '=', channel)
      .executeTakeFirstOrThrow();
    return { channel, count };
  }

  async close(): Promise<void> {
    if (this.#isClosed) return;
    this.#isClosed = true;
    await withDeadline(this.#services.clock, CLOSING_PATIENCE_MS, this.idle(), undefined);
    this.#cancelTimer?.();
  }

  #startRound(): void {
    this.#isAwaited = true;
    this.#round ??= this.#run();
  }

  async #run(): Promise<void> {
    const { clock, log } = this.#services;
    let waitMs: number;
    const retrySoon = (error: unknown): void => {
      log.error({ err: error, channel: this.#carrier.channel }, 'the outbox cannot use the database');
      waitMs = FIRST_RETRY_MS;
    };
    do {
      await nextTurn();
      this.#isAwaited = false;
      waitMs = Infinity;
      await this.#storeOutcomes().catch(retrySoon);
      if (this.#isClosed) continue;
      await this.#startLanes().then((dueInMs) => (waitMs = Math.min(waitMs, dueInMs)), retrySoon);
    } while (this.#isAwaited || waitMs === 0);
    this.#cancelTimer?.();
    this.#cancelTimer =
      waitMs === Infinity || this.#isClosed ? undefined : clock.after(waitMs, () => this.wake());
    this.#round = null;
  }

  /** Returns how long until more can start, which is never while only the end of a lane allows it. */
  async #startLanes(): Promise<number> {
    const { db, clock } = this.#services;
    if (!this.#hasLaneFor(false)) return Infinity;
    const busy = [...this.#lanes.keys()];
    const tried = [...this.#outcomes.keys()].map(({ id }) => id);
    const waiting = db.read
      .selectFrom('outbox')
      .where('channel', '=', this.#carrier.channel)
      .$if(busy.length > 0, (rows) => rows.where('recipient', 'not in', busy))
      .$if(tried.length > 0, (rows) => rows.where('id', 'not in', tried))
      .$if(!this.#hasLaneFor(true), (rows) => rows.where('attempts', '=', 0));
    const due = await waiting
      .selectAll()
      .where('due_at', '<=', clock.now())
      .orderBy('expires_at')
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    for (const { recipient, attempts } of due) {
      const isRetry = attempts > 0;
      if (this.#lanes.has(recipient) || !this.#hasLaneFor(isRetry)) continue;
      const ended = this.#serve(due.filter((row) => row.recipient === recipient)).then(() => {
        this.#lanes.delete(recipient);
        this.#startRound();
      });
      this.#lanes.set(recipient, { isRetry, ended });
    }
    if (due.length > 0) return 0;
    const { next } = await waiting
      .select(({ fn }) => fn.min<number | null>('due_at').as('next'))
      .executeTakeFirstOrThrow();
    return next === null ? Infinity : Math.max(0, next - clock.now());
  }

  #hasLaneFor(isRetry: boolean): boolean {
    const { lanes } = this.#carrier;
    const retrying = [...this.#lanes.values()].filter((lane) => lane.isRetry).length;
    return this.#lanes.size < lanes && (!isRetry || retrying < lanes / 2);
  }

  async #serve(rows: readonly OutboxRow[]): Promise<void> {
    for (const row of rows) {
      const outcome = await this.#attempt(row);
      this.#outcomes.set(row, outcome);
      if (outcome === 'failed' || this.#isClosed) return;
    }
  }

  async #attempt(row: OutboxRow): Promise<Outcome> {
    const { clock, log } = this.#services;
    try {
      if (clock.now() >= row.expires_at) throw new Undeliverable('expired');
      await this.#carrier.deliver(row);
      return 'delivered';
    } catch (error) {
      const isFinal = error instanceof Undeliverable;
      const context = { channel: row.channel, userId: row.user_id, attempts: row.attempts + 1 };
      log.warn(
        { ...context, cause: (error as Error).message },
        isFinal ? 'message dropped' : 'delivery failed',
      );
      return isFinal ? 'dropped' : 'failed';
    }
  }

  async #storeOutcomes(): Promise<void> {
    const { db, clock } = this.#services;
    const outcomes = [...this.#outcomes];
    if (outcomes.length === 0) return;
    await db.write(async (queries) => {
      const finished = outcomes.flatMap(([{ id }, outcome]) => (outcome === 'failed' ? [] : id));
      if (finished.length > 0) await queries.deleteFrom('outbox').where('id', 'in', finished).execute();
      for (const [row, outcome] of outcomes) {
        if (outcome === 'dropped') await this.#carrier.onDropped?.(queries, row);
        if (outcome !== 'failed') continue;
        const dueAt = clock.now() + Math.min(FIRST_RETRY_MS * 2 ** row.attempts, LONGEST_RETRY_MS);
        await queries
          .updateTable('outbox')
          .set({ attempts: row.attempts + 1, due_at: dueAt })
          .where('id', '=', row.id)
          .execute();
      }
    });
    for (const [row] of outcomes) this.#outcomes.delete(row);
  }
}
