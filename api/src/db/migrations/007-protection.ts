import { hash } from 'node:crypto';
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

async function extendMessages({ schema }: Kysely<unknown>): Promise<void> {
  const attempts = schema.alterTable('auth_attempts');
  await attempts.addColumn('code_length', 'integer', (column) => column.notNull().defaultTo(6)).execute();
  await attempts.addColumn('unnamed_tries', 'integer', (column) => column.notNull().defaultTo(0)).execute();

  const outbox = schema.alterTable('outbox');
  await outbox.addColumn('recipient', 'text', (column) => column.notNull().defaultTo('')).execute();
  await outbox
    .addColumn('partner_id', 'text', (column) => column.references('partners.id').onDelete('cascade'))
    .execute();
}

interface OldInvitation {
  sender: string;
  recipient: string;
  invited_at: number;
  declined_at: number | null;
}

/** The limits on invitations move out of `partners`, whose rows go with their user. */
async function moveInvitationLimits(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('invitation_log')
    .addColumn('sender_hash', 'text', required)
    .addColumn('recipient_hash', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('invitation_log_by_sender')
    .on('invitation_log')
    .column('sender_hash')
    .execute();

  const { rows } =
    await sql<OldInvitation>`select users.email as sender, partners.email as recipient, invited_at, declined_at
    from partners join users on users.id = partners.user_id`.execute(db);
  for (const { sender, recipient, invited_at: invited, declined_at: declined } of rows) {
    const hashes = [sender, `${sender} ${recipient}`].map((text) => hash('sha256', text, 'base64url'));
    for (const [kind, at] of Object.entries({ invited, declined })) {
      if (at !== null)
        await sql`insert into invitation_log values (${sql.join([...hashes, kind, at])})`.execute(db);
    }
  }
  await sql`delete from partners where status = 'removed'`.execute(db);
  await db.schema.alterTable('partners').dropColumn('declined_at').execute();
}

/** A breach now stands until the trader dismisses it, so an account with one on record must not read as protected. */
async function carryLastBreaches(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ account_id: string; state: string | null; message: string }>`
    select account_id, state, message from guards join guard_events using (account_id)
    where (account_id, serial) in
      (select account_id, max(serial) from guard_events where kind = 'breach' group by account_id)`.execute(
    db,
  );
  for (const { account_id: id, state, message } of rows) {
    const carried = JSON.stringify({ ...JSON.parse(state ?? '{}'), breach: message });
    await sql`update guards set state = ${carried} where account_id = ${id}`.execute(db);
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await extendGuardRecords(db);
  await carryLastBreaches(db);
  await extendMessages(db);
  await moveInvitationLimits(db);
  await db.schema.alterTable('news_events').addColumn('source_id', 'text').execute();
  await db.schema
    .alterTable('storage')
    .addColumn('probes', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
}
