import { type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely, sql } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

async function extendGuardRecords(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const accountTable = (name: string): CreateTableBuilder<string, string> =>
    schema
      .createTable(name)
      .addColumn('account_id', 'text', (column) =>
        column.notNull().references('accounts.id').onDelete('cascade'),
      );

  await schema.alterTable('accounts').addColumn('name', 'text').execute();
  await schema.alterTable('guards').addColumn('history', 'text').execute();

  await accountTable('trade_closes')
    .addColumn('trade_id', 'text', required)
    .addColumn('part', 'integer', required)
    .addColumn('at', 'bigint', required)
    .addColumn('volume', 'text', required)
    .addColumn('price', 'text', required)
    .addColumn('net', 'text', required)
    .addPrimaryKeyConstraint('trade_closes_key', ['account_id', 'trade_id', 'part'])
    .execute();
  // Format 6 kept only totals. The guard splits them when it next reads the broker's history.
  await sql`insert into trade_closes (account_id, trade_id, part, at, volume, price, net)
    select account_id, id, 0, close_at, volume, coalesce(close_price, open_price), net
    from trades where close_at is not null`.execute(db);
  await schema
    .createIndex('trade_closes_by_time')
    .on('trade_closes')
    .columns(['account_id', 'at', 'trade_id', 'part'])
    .execute();

  await accountTable('unwatched')
    .addColumn('from_at', 'bigint', required)
    .addColumn('until_at', 'bigint')
    .addPrimaryKeyConstraint('unwatched_key', ['account_id', 'from_at'])
    .execute();

  await schema
    .createTable('heartbeat')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('at', 'bigint', required)
    .execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await extendGuardRecords(db);
}
