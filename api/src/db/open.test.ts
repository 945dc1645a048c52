import { readdirSync, statSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { eventually } from '../testing/api-client';
import { scratchFolder } from '../testing/scratch-folder';
import { claimMode, migrate, STORAGE_FORMAT } from './migrate';
import { openDatabase } from './open';
import { lockDatabase } from './server-lock';
import { openTestDatabase, postgresUrl, testDatabaseUrl } from './testing/test-database';
import { insertUser } from './testing/users';

const persistentUrl = () => testDatabaseUrl(join(scratchFolder(), 'test.sqlite'));

describe('opening', () => {
  it('follows a link to a SQLite file, checkpoints it as it is written, and leaves one whole file', async () => {
    const [folder, elsewhere] = [scratchFolder(), scratchFolder()];
    const path = join(folder, 'test.sqlite');
    await (await openDatabase(path)).close();
    const sizeBefore = statSync(path).size;
    symlinkSync(path, join(elsewhere, 'link.sqlite'));
    const db = await openDatabase(join(elsewhere, 'link.sqlite'));
    await insertUser(db, { password_hash: 'x'.repeat(2_000_000) });
    await eventually('a checkpoint', () => statSync(path).size > sizeBefore + 1_900_000);
    await db.close();
    expect(readdirSync(folder)).toEqual(['test.sqlite']);
  });

  it('refuses a newer storage format', async () => {
    const url = await persistentUrl();
    const db = await openDatabase(url);
    await db.write((queries) => sql`update storage set format = format + 1`.execute(queries));
    await db.close();
    await expect(openDatabase(url)).rejects.toThrow(`storage format ${STORAGE_FORMAT + 1}`);
  });

  it('leaves nothing of a migration that fails', async () => {
    const db = await openTestDatabase();
    await db.write(async (queries) => {
      await sql`update storage set format = 0`.execute(queries);
      await sql`alter table users rename to people`.execute(queries);
    });
    await expect(migrate(db)).rejects.toThrow(/already exists/);
    expect((await db.read.introspection.getTables()).map(({ name }) => name)).not.toContain('users');
  });

  it('opens only in the mode that first claimed it', async () => {
    const db = await openTestDatabase();
    await claimMode(db, 'sandbox');
    await claimMode(db, 'sandbox');
    await expect(claimMode(db, 'live')).rejects.toThrow('belongs to a sandbox server');
  });
});

describe('the server lock', () => {
  it('is held by one server at a time', async () => {
    const url = await persistentUrl();
    const first = await lockDatabase(url, () => {});
    await expect(lockDatabase(url, () => {})).rejects.toThrow('Another server is using this database');
    await first.release();
    await (await lockDatabase(url, () => {})).release();
  });

  it.runIf(postgresUrl)('tells a server that lost it in an outage that another has taken over', async () => {
    const url = await persistentUrl();
    const db = await openDatabase(url);
    onTestFinished(() => db.close());
    let reason;
    const first = await lockDatabase(url, (error) => (reason = error));
    await sql`
      select pg_terminate_backend(pid) from pg_locks join pg_database on database = oid
      where locktype = 'advisory' and datname = current_database()`.execute(db.read);
    const second = await lockDatabase(url, () => {});
    await eventually('the first server to notice', () => reason);
    await Promise.all([first.release(), second.release()]);
    expect(reason.message).toContain('Another server');
  });
});
