import { setImmediate as nextTurn, setTimeout as wait } from 'node:timers/promises';
import { countWhile } from '@risk-guardian/core/values';
import { type Database, DatabaseUnavailable, type Queries } from './database';

interface Write {
  work: (queries: Queries) => Promise<unknown>;
  askedAtMs: number;
  result?: unknown;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/** For a database whose commits are not durable by themselves. */
export interface Disk {
  /** Makes all earlier commits durable. One flush ends before the next is asked for. */
  flush(): Promise<void>;
  /** A flush that failed may have left a hole, so no later one can be believed. */
  readonly failure: Error | null;
  close(): Promise<void>;
}

/** Reached only when the database has stopped answering. */
const MOST_WAITING = 100_000;
/** How long a write waits for another process to let go of SQLite's lock. SQLite's own wait would hold the thread. */
const LOCK_PATIENCE_MS = 2000;
const LOCK_RETRY_MS = 2;

/** Shares one commit among the writes that are waiting, and one flush among the commits. */
export class GroupCommitDatabase implements Database {
  readonly #waiting: Write[] = [];
  readonly #unflushed: Write[] = [];
  #draining: Promise<void> | null = null;
  #flushing: Promise<void> | null = null;
  #isClosed = false;

  /** A commit takes on no further write after `commitBudgetMs`, and the event loop turns before the next. */
  constructor(
    readonly read: Queries,
    private readonly commitBudgetMs: number,
    private readonly disk: Disk | null = null,
  ) {}

  write<T>(work: (queries: Queries) => Promise<T>): Promise<T> {
    if (this.#isClosed) return Promise.reject(new Error('The database is closed'));
    if (this.disk?.failure) {
      const message = 'The database’s disk has failed. Mend it, and restart the server';
      return Promise.reject(new DatabaseUnavailable(message, { cause: this.disk.failure }));
    }
    if (this.#waiting.length + this.#unflushed.length >= MOST_WAITING)
      return Promise.reject(new DatabaseUnavailable('The database is not keeping up'));
    return new Promise<T>((resolve, reject) => {
      this.#waiting.push({
        work,
        askedAtMs: performance.now(),
        result: undefined,
        resolve: resolve as Write['resolve'],
        reject,
      });
      this.#draining ??= this.#drain();
    });
  }

  async close(): Promise<void> {
    while (this.#draining ?? this.#flushing) await (this.#draining ?? this.#flushing);
    if (this.#isClosed) return;
    this.#isClosed = true;
    await this.disk?.close();
    await this.read.destroy();
  }

  async #drain(): Promise<void> {
    let atMost = Infinity;
    while (this.#waiting.length > 0) {
      await nextTurn();
      atMost = await this.#commit(Math.min(atMost, this.#waiting.length));
    }
    this.#draining = null;
  }

  /** Returns how many writes the next commit may take. */
  async #commit(atMost: number): Promise<number> {
    let done = 0;
    let stage = 'begin' as 'begin' | 'work' | 'commit';
    try {
      await this.read.transaction().execute(async (transaction) => {
        stage = 'work';
        const deadline = performance.now() + this.commitBudgetMs;
        do {
          const write = this.#waiting[done]!;
          write.result = await write.work(transaction);
        } while ((done += 1) < atMost && performance.now() < deadline);
        stage = 'commit';
      });
    } catch (error) {
      if (stage === 'work') {
        // The writes before the failed one were rolled back with it. They go again alone, so none runs a third time.
        this.#waiting.splice(done, 1)[0]!.reject(error);
        return done || Infinity;
      }
      const isLocked =
        stage === 'begin' && String((error as { code?: unknown }).code).startsWith('SQLITE_BUSY');
      const failed = isLocked ? this.#countOverdue() : stage === 'begin' ? atMost : done;
      for (const write of this.#waiting.splice(0, failed)) write.reject(error);
      if (isLocked) await wait(LOCK_RETRY_MS);
      return Infinity;
    }
    const committed = this.#waiting.splice(0, done);
    if (this.disk) {
      this.#unflushed.push(...committed);
      this.#flushing ??= this.#flush(this.disk);
    } else committed.forEach(acknowledge);
    return Infinity;
  }

  #countOverdue(): number {
    const overdueIfBeforeMs = performance.now() - LOCK_PATIENCE_MS;
    return countWhile(this.#waiting, ({ askedAtMs }) => askedAtMs < overdueIfBeforeMs);
  }

  async #flush(disk: Disk): Promise<void> {
    while (this.#unflushed.length > 0) {
      const writes = this.#unflushed.splice(0);
      await disk.flush().then(
        () => writes.forEach(acknowledge),
        (cause: Error) =>
          writes.forEach(({ reject }) => reject(new DatabaseUnavailable(cause.message, { cause }))),
      );
    }
    this.#flushing = null;
  }
}

function acknowledge({ resolve, result }: Write): void {
  resolve(result);
}
