import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Queries = Kysely<Tables>;

export interface Database {
  /** For reading. Never use it inside `write`. */
  readonly read: Queries;
  /**
   * Runs `work` atomically, and resolves once it is durable. Writes share commits, in the order they were asked for, and
   * one that fails takes no other with it. `work` may be run again, so it must only query, and briefly.
   */
  write<T>(work: (queries: Queries) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}
