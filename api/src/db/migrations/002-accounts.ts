import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const owner = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('users.id').onDelete('cascade');

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('accounts')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('user_id', 'text', owner)
    .addColumn('platform', 'text', required)
    .addColumn('server', 'text', required)
    .addColumn('login', 'text', required)
    .addColumn('firm_id', 'text')
    .addColumn('acknowledged_at', 'bigint')
    .addColumn('phase', 'text', required)
    .addColumn('failure', 'text')
    .addColumn('terminal_id', 'text')
    .addColumn('transaction_id', 'text')
    .addColumn('sealed_password', 'text')
    .addColumn('attempt_hash', 'text')
    .addColumn('claim', 'text', (column) => column.unique())
    .addColumn('mode', 'text')
    .addColumn('created_at', 'bigint', required)
    .addColumn('connected_at', 'bigint')
    .execute();
  await db.schema.createIndex('accounts_by_user').on('accounts').column('user_id').execute();

  await db.schema
    .createTable('connection_failures')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('user_id', 'text', owner)
    .addColumn('attempt_hash', 'text', required)
    .addColumn('code', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('connection_failures_by_user')
    .on('connection_failures')
    .columns(['user_id', 'at'])
    .execute();

  await db.schema
    .createTable('terminal_chores')
    .addColumn('terminal_id', 'text', (column) => column.primaryKey())
    .addColumn('chore', 'text', required)
    .execute();
}
