import type { Queries } from '../db/database';
import type { AccountRow } from './account-row';

/** Answers whether the account still exists. */
export async function updateRow(queries: Queries, row: AccountRow): Promise<boolean> {
  const { id, user_id: _owner, ...columns } = row;
  if (columns.claim !== null) {
    // The displaced holder's own write may still be waiting.
    await queries
      .updateTable('accounts')
      .set({ claim: null })
      .where('claim', '=', columns.claim)
      .where('id', '!=', id)
      .execute();
  }
  if (columns.terminal_id !== null && columns.phase !== 'suspended') {
    await queries
      .deleteFrom('terminal_chores')
      .where('terminal_id', '=', columns.terminal_id)
      .where('chore', '=', 'undeploy')
      .execute();
  }
  const result = await queries
    .updateTable('accounts')
    .set(columns)
    .where('id', '=', id)
    .where('phase', '!=', 'removed')
    .executeTakeFirst();
  return result.numUpdatedRows > 0n;
}

/** Hands the account to a nameless user of the same id, so that its trader can be deleted before its records are. */
export async function markRemoved(queries: Queries, { id }: AccountRow): Promise<void> {
  await queries
    .insertInto('users')
    .values({ id, email: id, password_hash: '', reset_timezone: 'UTC', created_at: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await queries
    .updateTable('accounts')
    .set({ user_id: id, phase: 'removed', claim: null, sealed_password: null, attempt_hash: null })
    .where('id', '=', id)
    .execute();
}

/** The account's row goes with its nameless user. */
export async function deleteRemoved(queries: Queries, { id }: AccountRow): Promise<void> {
  await queries.deleteFrom('users').where('id', '=', id).execute();
}
