import type { Plan, PlanFields } from '@risk-guardian/core/coach';
import { RequestError } from '@risk-guardian/core/wire';
import { randomUUID } from 'node:crypto';
import type { Database, Queries } from '../db/database';
import type { Tables } from '../db/tables';

const MOST_PLANS = 50;

const planOf = ({ id, trigger, action, is_active }: Tables['plans']): Plan => ({
  id,
  trigger,
  action,
  active: is_active === 1,
});
const noSuchPlan = (): RequestError => new RequestError('notFound', 'There is no such plan.');

function planRows(queries: Queries, userId: string): Promise<Tables['plans'][]> {
  return queries.selectFrom('plans').selectAll().where('user_id', '=', userId).orderBy('position').execute();
}

export async function plansOf(db: Database, userId: string): Promise<Plan[]> {
  return (await planRows(db.read, userId)).map(planOf);
}

export function addPlan(
  db: Database,
  userId: string,
  { trigger, action, active }: PlanFields,
): Promise<Plan> {
  return db.write(async (queries) => {
    const others = await planRows(queries, userId);
    if (others.length >= MOST_PLANS) {
      throw new RequestError('conflict', `You can keep ${MOST_PLANS} plans. Delete one to add another.`);
    }
    const position = (others.at(-1)?.position ?? 0) + 1;
    const row = { id: randomUUID(), user_id: userId, position, trigger, action, is_active: Number(active) };
    await queries.insertInto('plans').values(row).execute();
    return planOf(row);
  });
}

export async function changePlan(
  db: Database,
  userId: string,
  id: string,
  edit: Partial<PlanFields>,
): Promise<Plan> {
  const { trigger, action, active } = edit;
  const row = await db.write((queries) =>
    queries
      .updateTable('plans')
      // Kysely leaves out what is undefined, and the id keeps an empty edit valid SQL.
      .set({ id, trigger, action, is_active: active === undefined ? undefined : Number(active) })
      .where('id', '=', id)
      .where('user_id', '=', userId)
      .returningAll()
      .executeTakeFirst(),
  );
  if (!row) throw noSuchPlan();
  return planOf(row);
}

export async function removePlan(db: Database, userId: string, id: string): Promise<void> {
  const { numDeletedRows } = await db.write((queries) =>
    queries.deleteFrom('plans').where('id', '=', id).where('user_id', '=', userId).executeTakeFirst(),
  );
  if (numDeletedRows === 0n) throw noSuchPlan();
}
