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

/** The database is down, locked or full: no fault of the query, which may succeed later. */
export class DatabaseUnavailable extends Error {}

const SQLITE_OUTAGE = /^SQLITE_(BUSY|FULL|IOERR|CANTOPEN|READONLY)/;

export function isDatabaseOutage(error: Error): boolean {
  return (
    error instanceof DatabaseUnavailable || SQLITE_OUTAGE.test(String((error as { code?: unknown }).code))
  );
}
