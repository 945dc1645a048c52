import type { Kysely } from 'kysely';
import type { NewsTables } from '../tables/news';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('news_events')
    .addColumn('at', 'bigint', (column) => column.notNull())
    .addColumn('currency', 'text', (column) => column.notNull())
    .addColumn('title', 'text', (column) => column.notNull())
    .addColumn('impact', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('news_events_key', ['at', 'currency', 'title'])
    .execute();

  await db.schema
    .createTable('news_revision')
    .addColumn('revision', 'bigint', (column) => column.primaryKey())
    .execute();
  await db
    .withTables<{ news_revision: NewsTables['news_revision'] }>()
    .insertInto('news_revision')
    .values({ revision: 0 })
    .execute();
}
