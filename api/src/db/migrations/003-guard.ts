import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

export async function up(db: Kysely<unknown>): Promise<void> {
  const accountTable = (name: string): CreateTableBuilder<string, string> =>
    db.schema
      .createTable(name)
      .addColumn('account_id', 'text', (column) =>
        column.notNull().references('accounts.id').onDelete('cascade'),
      );

  await accountTable('guards')
    .addColumn('rules', 'text', required)
    .addColumn('state', 'text')
    .addPrimaryKeyConstraint('guards_key', ['account_id'])
    .execute();

  await accountTable('orders')
    .addColumn('id', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('request', 'text', required)
    .addColumn('verdict', 'text', required)
    .addPrimaryKeyConstraint('orders_key', ['account_id', 'id'])
    .execute();

  await accountTable('guard_events')
    .addColumn('serial', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('detail', 'text', required)
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('guard_events_key', ['account_id', 'serial'])
    .execute();
  await db.schema
    .createIndex('guard_events_by_time')
    .on('guard_events')
    .columns(['account_id', 'at'])
    .execute();

  let trades = accountTable('trades')
    .addColumn('open_at', 'bigint', required)
    .addColumn('close_at', 'bigint');
  for (const name of [
    'id',
    'ticket',
    'symbol',
    'side',
    'volume',
    'open_price',
    'profit',
    'commission',
    'swap',
    'net',
  ]) {
    trades = trades.addColumn(name, 'text', required);
  }
  for (const name of ['close_price', 'sl', 'tp']) trades = trades.addColumn(name, 'text');
  await trades.addPrimaryKeyConstraint('trades_key', ['account_id', 'id']).execute();
  await db.schema
    .createIndex('trades_by_close')
    .on('trades')
    .columns(['account_id', 'close_at', 'id'])
    .execute();
}
