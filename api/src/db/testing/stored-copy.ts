import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, sql } from 'kysely';
import { scratchFolder } from '../../testing/scratch-folder';
import { MIGRATIONS } from '../migrations';
import { postgresDialect } from '../postgres';
import { postgresUrl, testDatabaseUrl } from './test-database';

/** The address of a copy of a SQLite fixture, still in its old format: in `folder`, or on Postgres when tests run there. */
export async function copyOfFixture(fixture, folder = scratchFolder()) {
  const path = join(folder, 'guardian.sqlite');
  copyFileSync(fixture, path);
  if (!postgresUrl) return path;

  const url = await testDatabaseUrl();
  const [source, target] = [new Sqlite(path), new Kysely({ dialect: postgresDialect(url) })];
  await sql`create table storage (format integer not null, mode text)`.execute(target);
  for (const up of MIGRATIONS.slice(0, source.prepare('select format from storage').pluck().get()))
    await up(target);
  await target.deleteFrom('news_revision').execute();
  // In the order they were made, so that each row's owner comes first.
  const tables = source
    .prepare("select name from sqlite_master where type = 'table' order by rowid")
    .pluck()
    .all();
  for (const table of tables.toSorted(
    (first, second) => Number(first === 'outbox') - Number(second === 'outbox'),
  )) {
    for (const row of source.prepare(`select * from ${table}`).all())
      await target.insertInto(table).values(row).execute();
  }
  source.close();
  await target.destroy();
  return url;
}
