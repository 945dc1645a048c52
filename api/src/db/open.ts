import { Kysely, sql } from 'kysely';
import type { Database } from './database';
import { GroupCommitDatabase } from './group-commit';
import { migrate } from './migrate';
import { isPostgres, postgresDialect } from './postgres';
import { IN_MEMORY, sqliteDialect } from './sqlite';
import { SqliteDisk } from './sqlite-disk';
import type { Tables } from './tables';

/** SQLite's queries hold the event loop, and ticks with it. Postgres's do not. */
const SQLITE_COMMIT_BUDGET_MS = 1.5;
const POSTGRES_COMMIT_BUDGET_MS = 20;

function openPostgres(url: string): Database {
  return new GroupCommitDatabase(
    new Kysely<Tables>({ dialect: postgresDialect(url) }),
    POSTGRES_COMMIT_BUDGET_MS,
  );
}

function openSqlite(path: string): Database {
  const queries = new Kysely<Tables>({ dialect: sqliteDialect(path) });
  return new GroupCommitDatabase(
    queries,
    SQLITE_COMMIT_BUDGET_MS,
    path === IN_MEMORY ? null : new SqliteDisk(path),
  );
}

/** `url` is `:memory:`, a file's path or a postgres:// address. The database comes back migrated. */
export async function openDatabase(url: string): Promise<Database> {
  const db = isPostgres(url) ? openPostgres(url) : openSqlite(url);
  try {
    const isUpgraded = await migrate(db);
    // Older releases left deleted text in SQLite's free pages.
    if (isUpgraded && !isPostgres(url)) await sql`vacuum`.execute(db.read);
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
