import type { Trade } from '@risk-guardian/core/market';
import type { Verdict } from '@risk-guardian/core/orders';
import type { RuleSet } from '@risk-guardian/core/rules';
import type { Instant } from '@risk-guardian/core/values';
import type { GuardEvent } from '@risk-guardian/core/wire';
import type { Database, Queries } from '../../db/database';
import { runSql } from '../../db/plain-sql';
import { rowOfEvent } from '../stored-events';
import { rowOfTrade } from '../stored-trades';
import { type StoredState, storedState } from '../state/guard-state';

export interface OrderRecord {
  id: string;
  at: Instant;
  request: unknown;
  verdict: Verdict;
}

/** Keeps a statement under both databases' limits on parameters. */
const ROWS_A_STATEMENT = 100;

type Row = Record<string, string | number | null>;

/** By table and number of rows. */
const upsertTexts = new Map<string, string>();

function upsertText(table: string, key: string, rows: readonly Row[]): string {
  const columns = Object.keys(rows[0] ?? {});
  const values = rows.map(
    (_, row) => `(${columns.map((_, column) => `$${row * columns.length + column + 1}`).join(', ')})`,
  );
  const updates = columns
    .filter((name) => name !== key && name !== 'account_id')
    .map((name) => `${name} = excluded.${name}`);
  return `insert into ${table} (${columns.join(', ')}) values ${values.join(', ')} on conflict (account_id, ${key}) do update set ${updates.join(', ')}`;
}

async function upsert(queries: Queries, table: string, key: string, rows: readonly Row[]): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_A_STATEMENT) {
    const some = rows.slice(from, from + ROWS_A_STATEMENT);
    const shape = `${table} ${some.length}`;
    const text = upsertTexts.get(shape) ?? upsertText(table, key, some);
    upsertTexts.set(shape, text);
    await runSql(queries, text, ([] as unknown[]).concat(...some.map(Object.values)));
  }
}

export async function loadGuard(
  db: Database,
  accountId: string,
  defaults: RuleSet,
): Promise<{ rules: RuleSet; state: StoredState }> {
  const row = await db.read
    .selectFrom('guards')
    .select(['rules', 'state'])
    .where('account_id', '=', accountId)
    .executeTakeFirst();
  if (row) {
    return {
      rules: JSON.parse(row.rules) as RuleSet,
      state: storedState.parse(JSON.parse(row.state ?? '{}')),
    };
  }
  await db.write((queries) =>
    queries
      .insertInto('guards')
      .values({ account_id: accountId, rules: JSON.stringify(defaults), state: null })
      .execute(),
  );
  return { rules: defaults, state: storedState.parse({}) };
}

export async function findVerdict(db: Database, accountId: string, id: string): Promise<Verdict | null> {
  const rows = await runSql<{ verdict: string }>(
    db.read,
    'select verdict from orders where account_id = $1 and id = $2',
    [accountId, id],
  );
  return rows[0] ? (JSON.parse(rows[0].verdict) as Verdict) : null;
}

export async function saveRules(queries: Queries, accountId: string, rules: RuleSet): Promise<void> {
  await queries
    .updateTable('guards')
    .set({ rules: JSON.stringify(rules) })
    .where('account_id', '=', accountId)
    .execute();
}

export async function saveState(queries: Queries, accountId: string, stateJson: string): Promise<void> {
  await runSql(queries, 'update guards set state = $1 where account_id = $2', [stateJson, accountId]);
}

export function saveEvents(
  queries: Queries,
  accountId: string,
  events: readonly GuardEvent[],
): Promise<void> {
  return upsert(
    queries,
    'guard_events',
    'serial',
    events.map((event) => rowOfEvent(accountId, event)),
  );
}

export function saveOrders(
  queries: Queries,
  accountId: string,
  orders: readonly OrderRecord[],
): Promise<void> {
  const rows = orders.map(({ id, at, request, verdict }) => ({
    account_id: accountId,
    id,
    at,
    request: JSON.stringify(request),
    verdict: JSON.stringify(verdict),
  }));
  return upsert(queries, 'orders', 'id', rows);
}

/** Null removes a trade that a later deal showed to be part of another. */
export async function saveTrades(
  queries: Queries,
  accountId: string,
  trades: ReadonlyMap<string, Trade | null>,
): Promise<void> {
  const rows: Row[] = [];
  for (const [id, trade] of trades) {
    if (trade) rows.push(rowOfTrade(accountId, trade));
    else
      await queries.deleteFrom('trades').where('account_id', '=', accountId).where('id', '=', id).execute();
  }
  await upsert(queries, 'trades', 'id', rows);
}
