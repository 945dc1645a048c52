import { existsSync } from 'node:fs';
import { Kysely } from 'kysely';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { isPostgres, postgresDialect } from '../db/postgres';
import { databaseName, explainingFailure } from './database-failure';
import { databaseUrlOf, readSettings } from './settings';

/** For an operator's command, which may run beside the server. */
export async function withDatabase<T>(work: (db: Database) => Promise<T>): Promise<T> {
  const url = await existingDatabaseUrl();
  const db = await explainingFailure(url, () => openDatabase(url));
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

/** A command run from the wrong folder, or with the wrong address, must not succeed on an empty database. */
export async function existingDatabaseUrl(): Promise<string> {
  const url = databaseUrlOf(readSettings());
  if (isPostgres(url) ? await explainingFailure(url, () => hasOurTables(url)) : existsSync(url)) return url;
  throw new Error(
    `No server has used ${databaseName(url)}. Set TRG_DATA_DIR or TRG_DATABASE_URL as for the server, or start the server once.`,
  );
}

async function hasOurTables(url: string): Promise<boolean> {
  const db = new Kysely({ dialect: postgresDialect(url) });
  const tables = await db.introspection.getTables().finally(() => db.destroy());
  return tables.some(({ name }) => name === 'guard_events');
}
