import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const ownedBy =
  (table: string) =>
  (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('trade_notes')
    .addColumn('account_id', 'text', ownedBy('accounts'))
    .addColumn('trade_id', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('tags', 'text', required)
    .addPrimaryKeyConstraint('trade_notes_key', ['account_id', 'trade_id'])
    .execute();

  await schema
    .createTable('plans')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('user_id', 'text', ownedBy('users'))
    .addColumn('position', 'integer', required)
    .addColumn('trigger', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('is_active', 'integer', required)
    .execute();
  await schema.createIndex('plans_by_user').on('plans').column('user_id').execute();

  await schema
    .createTable('partners')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('user_id', 'text', ownedBy('users'))
    .addColumn('email', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('invited_at', 'bigint', required)
    .addColumn('declined_at', 'bigint')
    .addColumn('next_week', 'text')
    .addColumn('last_check_in_at', 'bigint')
    .execute();
  await schema.createIndex('partners_by_user').on('partners').column('user_id').execute();

  await schema
    .createTable('partner_links')
    .addColumn('token_hash', 'text', (column) => column.primaryKey())
    .addColumn('partner_id', 'text', ownedBy('partners'))
    .execute();
  await schema.createIndex('partner_links_by_partner').on('partner_links').column('partner_id').execute();
}
