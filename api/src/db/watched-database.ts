import type { Database, Queries } from './database';

/** Counts its use, so that scripted mode can tell when the server has finished reacting. */
export class WatchedDatabase implements Database {
  readonly read: Queries;
  readonly #db: Database;
  #uses = 0;

  constructor(db: Database) {
    this.#db = db;
    this.read = db.read.withPlugin({
      transformQuery: ({ node }) => this.#counted(node),
      transformResult: ({ result }) => Promise.resolve(this.#counted(result)),
    });
  }

  write<T>(work: (queries: Queries) => Promise<T>): Promise<T> {
    return this.#counted(this.#db.write(work)).then((result) => this.#counted(result));
  }

  /** Repeats `drain` until a whole round of it, and a commit behind all others, passes with no use. */
  async untilQuiet(drain: () => Promise<void>): Promise<void> {
    let before: number;
    do {
      before = this.#uses;
      await drain();
      await this.#db.write(() => Promise.resolve());
    } while (this.#uses !== before);
  }

  close(): Promise<void> {
    return this.#db.close();
  }

  #counted<T>(value: T): T {
    this.#uses += 1;
    return value;
  }
}
