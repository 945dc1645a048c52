import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import { isPostgres } from './postgres';

/** Writes a consistent copy while the server runs: a SQLite file, or an archive for pg_restore. */
export async function backUp(url: string, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  // Under another name until it is whole, so that an interrupted backup cannot pass for one.
  const partial = `${file}.partial`;
  await writeFile(partial, '', { mode: 0o600 });
  try {
    await (isPostgres(url) ? dumpPostgres(url, partial) : copySqlite(url, partial));
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

function copySqlite(path: string, file: string): void {
  const source = new Sqlite(path, { fileMustExist: true });
  try {
    source.prepare('vacuum into ?').run(file);
  } finally {
    source.close();
  }
}

async function dumpPostgres(url: string, file: string): Promise<void> {
  // Any user of the machine can read a process's arguments, so the password goes in the environment.
  const address = new URL(url);
  const password = decodeURIComponent(address.password) || address.searchParams.get('password');
  address.password = '';
  if (address.searchParams.has('password')) address.searchParams.delete('password');
  const env = { ...process.env, ...(password && { PGPASSWORD: password }) };
  try {
    await promisify(execFile)('pg_dump', ['--format=custom', `--file=${file}`, `--dbname=${address.href}`], {
      env,
    });
  } catch (error) {
    if ((error as { code?: string }).code !== 'ENOENT') throw error;
    throw new Error('pg_dump is not on PATH. Install Postgres’s client tools.', { cause: error });
  }
}
