import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;
const key: Column = (column) => column.notNull().primaryKey();
const required: Column = (column) => column.notNull();
const onByDefault: Column = (column) => column.notNull().defaultTo(1);
const optionalUser: Column = (column) => column.references('users.id').onDelete('cascade');
const user: Column = (column) => optionalUser(column).notNull();

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('reset_timezone', 'text', required)
    .addColumn('notify_by_push', 'integer', onByDefault)
    .addColumn('notify_by_email', 'integer', onByDefault)
    .addColumn('created_at', 'bigint', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('user_id', 'text', user)
    .addColumn('expires_at', 'bigint', required)
    .execute();

  await db.schema
    .createTable('auth_attempts')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', required)
    .addColumn('purpose', 'text', required)
    .addColumn('code_hash', 'text', required)
    .addColumn('password_hash', 'text', required)
    .addColumn('reset_timezone', 'text')
    .addColumn('tries', 'integer', required)
    .addColumn('started_at', 'bigint', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();

  await db.schema
    .createTable('devices')
    .addColumn('token', 'text', key)
    .addColumn('platform', 'text', required)
    .addColumn('session_id', 'text', (column) =>
      column.notNull().unique().references('sessions.id').onDelete('cascade'),
    )
    .addColumn('user_id', 'text', user)
    .execute();

  await db.schema
    .createTable('notifications')
    .addColumn('user_id', 'text', user)
    .addColumn('serial', 'bigint', required)
    .addColumn('account_id', 'text')
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('is_urgent', 'integer', required)
    .addColumn('is_seen', 'integer', required)
    .addPrimaryKeyConstraint('notifications_key', ['user_id', 'serial'])
    .execute();

  await db.schema
    .createTable('outbox')
    .addColumn('id', 'bigint', key)
    .addColumn('user_id', 'text', optionalUser)
    .addColumn('channel', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('due_at', 'bigint', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();

  for (const [name, table, columns] of [
    ['sessions_by_user', 'sessions', ['user_id']],
    ['auth_attempts_by_email', 'auth_attempts', ['email']],
    ['auth_attempts_by_start', 'auth_attempts', ['started_at']],
    ['devices_by_user', 'devices', ['user_id']],
    ['notifications_unseen', 'notifications', ['user_id', 'is_seen', 'serial']],
    ['outbox_in_order', 'outbox', ['channel', 'expires_at', 'id']],
  ] as const) {
    await db.schema
      .createIndex(name)
      .on(table)
      .columns([...columns])
      .execute();
  }
}
