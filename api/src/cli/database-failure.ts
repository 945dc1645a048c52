import { isPostgres } from '../db/postgres';

/** A Postgres address may hold a password, so it is never shown. */
export function databaseName(url: string): string {
  return isPostgres(url) ? 'the database in TRG_DATABASE_URL' : `the database at ${url}`;
}

/** The drivers' own errors, such as "connect ECONNREFUSED", do not say what was being opened. */
export async function explainingFailure<T>(url: string, open: () => Promise<T>): Promise<T> {
  try {
    return await open();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot open ${databaseName(url)}: ${message || code}`, { cause: error });
  }
}
