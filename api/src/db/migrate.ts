import type { ServerMode } from '@risk-guardian/core/wire';
import { type Kysely, sql } from 'kysely';
import type { Database, Queries } from './database';
import { MIGRATIONS } from './migrations';

/** A database's format is the number of migrations that it has been through. */
export const STORAGE_FORMAT = MIGRATIONS.length;

type StorageTable = { storage: { format: number; mode: ServerMode | null } };

/** Brings the schema up to date, all or nothing. Answers whether it upgraded what an older release had stored. */
export function migrate(db: Database): Promise<boolean> {
  return db.write(async (queries) => {
    await queries.schema
      .createTable('storage')
      .ifNotExists()
      .addColumn('format', 'integer', (column) => column.notNull())
      .addColumn('mode', 'text')
      .execute();
    const stored = await storageOf(queries);
    const format = stored?.format ?? 0;
    if (format === STORAGE_FORMAT) return false;
    if (format > STORAGE_FORMAT) {
      throw new Error(
        `This database has storage format ${format}, and this release reads up to ${STORAGE_FORMAT}. Run a newer release, or restore a backup.`,
      );
    }
    for (const up of MIGRATIONS.slice(format)) await up(queries as Kysely<unknown>);
    const storage = queries.withTables<StorageTable>();
    if (stored) await storage.updateTable('storage').set({ format: STORAGE_FORMAT }).execute();
    else await storage.insertInto('storage').values({ format: STORAGE_FORMAT, mode: null }).execute();
    return stored !== undefined;
  });
}

/** A write that changes nothing that matters. It rejects unless the database takes writes. */
export async function probe(db: Database): Promise<void> {
  await db.write((queries) => sql`update storage set probes = probes + 1`.execute(queries));
}

/** Keeps simulated accounts and free local purchases out of a live server, and real traders out of the sandbox. */
export async function claimMode(db: Database, mode: ServerMode): Promise<void> {
  await db.write(async (queries) => {
    const recorded = (await storageOf(queries))?.mode ?? mode;
    if (recorded !== mode) {
      throw new Error(
        `This database belongs to a ${recorded} server and cannot be opened in ${mode} mode. Point TRG_DATA_DIR or TRG_DATABASE_URL at another.`,
      );
    }
    await queries.withTables<StorageTable>().updateTable('storage').set({ mode }).execute();
  });
}

function storageOf(queries: Queries): Promise<StorageTable['storage'] | undefined> {
  return queries.withTables<StorageTable>().selectFrom('storage').selectAll().executeTakeFirst();
}
