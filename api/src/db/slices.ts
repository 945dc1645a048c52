import { sql } from 'kysely';
import type { Database } from './database';

const SLICE_ROWS = 200;
/** These share a flush of the disk, and are few enough that other writes do not queue long behind them. */
const SLICES_TOGETHER = 10;

/** The tables that can grow long: the column that names a row's owner, and those that tell one owner's rows apart. */
const LONG_TABLES = {
  guard_events: ['account_id', 'serial'],
  orders: ['account_id', 'id'],
  trades: ['account_id', 'id'],
  trade_closes: ['account_id', 'trade_id'],
  trade_notes: ['account_id', 'trade_id'],
  notifications: ['user_id', 'serial'],
} as const;

type LongTable = keyof typeof LONG_TABLES;

/** Deletes one owner's rows, or those made before an instant, in commits short enough that no tick waits for one. */
export async function deleteInSlices(
  db: Database,
  table: LongTable,
  ownerId: string,
  before?: number,
): Promise<void> {
  const [owner, key] = LONG_TABLES[table].map((column) => sql.ref(column));
  const rows = sql`${sql.table(table)} where ${owner} = ${ownerId}`;
  const isOld = before === undefined ? sql`` : sql`and at < ${before}`;
  const slice = sql`delete from ${rows} and ${key} in (select ${key} from ${rows} ${isOld} limit ${SLICE_ROWS})`;
  const deleteSlice = async (): Promise<boolean> =>
    Boolean((await db.write((queries) => slice.execute(queries))).numAffectedRows);
  let isLeft = true;
  while (isLeft)
    isLeft = (await Promise.all(Array.from({ length: SLICES_TOGETHER }, deleteSlice))).every(Boolean);
}

/** Call it before deleting an account's row, whose cascade would take all of these in one statement. */
export async function deleteAccountRecords(db: Database, accountId: string): Promise<void> {
  for (const [table, [owner]] of Object.entries(LONG_TABLES)) {
    if (owner === 'account_id') await deleteInSlices(db, table as LongTable, accountId);
  }
}
