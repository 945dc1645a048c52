import type { TracedTrade } from '@risk-guardian/core/market';
import type { Verdict } from '@risk-guardian/core/orders';
import { type RuleSet, storedRules } from '@risk-guardian/core/rules';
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

export interface Gap {
  from: Instant;
  /** Null while it lasts. */
  until: Instant | null;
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
    .filter((name) => !key.split(', ').includes(name) && name !== 'account_id')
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
    .select(['rules', 'state', 'history', (row) => row.selectFrom('heartbeat').select('at').as('beat_at')])
    .where('account_id', '=', accountId)
    .executeTakeFirst();
  if (row) {
    const state = storedState.parse({
      ...JSON.parse(row.state ?? '{}'),
      history: JSON.parse(row.history ?? 'null'),
    });
    // A server that was killed could not note when it stopped watching.
    if (state.day) state.unwatchedSince ??= row.beat_at;
    return { rules: storedRules.parse(JSON.parse(row.rules)), state };
  }
  await db.write((queries) =>
    queries
      .insertInto('guards')
      .values({ account_id: accountId, rules: JSON.stringify(defaults), state: null, history: null })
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

export async function saveHistory(queries: Queries, accountId: string, historyJson: string): Promise<void> {
  await runSql(queries, 'update guards set history = $1 where account_id = $2', [historyJson, accountId]);
}

export function saveGaps(queries: Queries, accountId: string, gaps: readonly Gap[]): Promise<void> {
  const rows = gaps.map(({ from, until }) => ({ account_id: accountId, from_at: from, until_at: until }));
  return upsert(queries, 'unwatched', 'from_at', rows);
}

export async function removeTrades(
  queries: Queries,
  accountId: string,
  ids: Iterable<string>,
): Promise<void> {
  for (const id of ids) {
    await runSql(queries, 'delete from trades where account_id = $1 and id = $2', [accountId, id]);
    await removeCloses(queries, accountId, id);
  }
}

export async function removeCloses(queries: Queries, accountId: string, tradeId: string): Promise<void> {
  await runSql(queries, 'delete from trade_closes where account_id = $1 and trade_id = $2', [
    accountId,
    tradeId,
  ]);
}

export async function saveTrades(
  queries: Queries,
  accountId: string,
  trades: readonly TracedTrade[],
): Promise<void> {
  await upsert(
    queries,
    'trades',
    'id',
    trades.map((trade) => rowOfTrade(accountId, trade)),
  );
  const parts = trades.flatMap(({ id, closes }) =>
    closes.map(({ at, volume, price, net }, part) => ({
      account_id: accountId,
      trade_id: id,
      part,
      at,
      volume,
      price,
      net,
    })),
  );
  await upsert(queries, 'trade_closes', 'trade_id, part', parts);
}
