import { Kysely } from 'kysely';
import type { Database } from './database';
import { GroupCommitDatabase } from './group-commit';
import { migrate } from './migrate';
import { isPostgres, postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';

/** SQLite's queries hold the event loop, and ticks with it. Postgres's do not. */
const SQLITE_COMMIT_BUDGET_MS = 1.5;
const POSTGRES_COMMIT_BUDGET_MS = 20;

/** `url` is `:memory:`, a file's path or a postgres:// address. The database comes back migrated. */
export async function openDatabase(url: string): Promise<Database> {
  const db = isPostgres(url)
    ? new GroupCommitDatabase(
        new Kysely<Tables>({ dialect: postgresDialect(url) }),
        POSTGRES_COMMIT_BUDGET_MS,
      )
    : new GroupCommitDatabase(new Kysely<Tables>({ dialect: sqliteDialect(url) }), SQLITE_COMMIT_BUDGET_MS);
  try {
    await migrate(db);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
