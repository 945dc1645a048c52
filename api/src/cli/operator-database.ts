import { existsSync } from 'node:fs';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { databaseUrlOf, readSettings } from './settings';

/** For an operator's command, which may run beside the server. */
export async function withDatabase<T>(work: (db: Database) => Promise<T>): Promise<T> {
  const db = await openDatabase(existingDatabaseUrl());
  try {
    return await work(db);
  } finally {
    await db.close();
  }
}

/** A command run from the wrong folder must not succeed on a new, empty database. */
export function existingDatabaseUrl(): string {
  const settings = readSettings();
  const url = databaseUrlOf(settings);
  if (settings.TRG_DATABASE_URL || existsSync(url)) return url;
  throw new Error(
    `There is no database at ${url}. Set TRG_DATA_DIR or TRG_DATABASE_URL as for the server, or start the server once.`,
  );
}
