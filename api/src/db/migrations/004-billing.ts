import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const owner = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('users.id').onDelete('cascade');

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('subscriptions')
    .addColumn('source', 'text', required)
    .addColumn('reference', 'text', required)
    .addColumn('user_id', 'text', owner)
    .addColumn('plan_id', 'text')
    .addColumn('is_trial', 'integer', required)
    .addColumn('will_renew', 'integer', required)
    .addColumn('is_active', 'integer', required)
    .addColumn('expires_at', 'bigint')
    .addColumn('check_at', 'bigint')
    .addPrimaryKeyConstraint('subscriptions_key', ['source', 'reference'])
    .execute();
  await db.schema.createIndex('subscriptions_by_user').on('subscriptions').column('user_id').execute();
  await db.schema.createIndex('subscriptions_by_check').on('subscriptions').column('check_at').execute();

  await db.schema
    .createTable('lapses')
    .addColumn('user_id', 'text', owner)
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('lapses_key', ['user_id'])
    .execute();
}
