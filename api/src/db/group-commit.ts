import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database, Queries } from './database';

interface Write {
  work: (queries: Queries) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/** Reached only when the database has stopped answering. */
const MOST_WAITING = 100_000;
/** On a slow disk a commit may work for as long as a flush takes, or flushing would leave no time for writing. */
const SLOW_DISK_BUDGET_MS = 5;

/** Shares one commit, and so one flush to disk, among the writes that are waiting. */
export class GroupCommitDatabase implements Database {
  readonly read: Queries;
  readonly #commitBudgetMs: number;
  readonly #waiting: Write[] = [];
  #draining: Promise<void> | null = null;
  #usualFlushMs = 0;
  #isClosed = false;

  /** A commit takes on no further write after `commitBudgetMs`, and the event loop turns before the next. */
  constructor(queries: Queries, commitBudgetMs: number) {
    this.read = queries;
    this.#commitBudgetMs = commitBudgetMs;
  }

  write<T>(work: (queries: Queries) => Promise<T>): Promise<T> {
    if (this.#isClosed) return Promise.reject(new Error('The database is closed'));
    if (this.#waiting.length >= MOST_WAITING)
      return Promise.reject(new Error('The database is not keeping up'));
    return new Promise<T>((resolve, reject) => {
      this.#waiting.push({ work, resolve: resolve as Write['resolve'], reject });
      this.#draining ??= this.#drain();
    });
  }

  async close(): Promise<void> {
    while (this.#draining) await this.#draining;
    if (this.#isClosed) return;
    this.#isClosed = true;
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
    const results: unknown[] = [];
    let flushStartedMs = 0;
    let stage = 'begin' as 'begin' | 'work' | 'commit';
    try {
      await this.read.transaction().execute(async (transaction) => {
        stage = 'work';
        const deadline =
          performance.now() +
          Math.max(this.#commitBudgetMs, Math.min(this.#usualFlushMs, SLOW_DISK_BUDGET_MS));
        do results.push(await this.#waiting[results.length]!.work(transaction));
        while (results.length < atMost && performance.now() < deadline);
        stage = 'commit';
        flushStartedMs = performance.now();
      });
      this.#usualFlushMs += (performance.now() - flushStartedMs - this.#usualFlushMs) / 8;
    } catch (error) {
      if (stage === 'work') {
        // The writes before the failed one were rolled back with it. They go again alone, so none runs a third time.
        this.#waiting.splice(results.length, 1)[0]!.reject(error);
        return results.length || Infinity;
      }
      for (const write of this.#waiting.splice(0, stage === 'begin' ? atMost : results.length))
        write.reject(error);
      return Infinity;
    }
    this.#waiting.splice(0, results.length).forEach((write, index) => write.resolve(results[index]));
    return Infinity;
  }
}
