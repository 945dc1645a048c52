import { expect, it } from 'vitest';
import { deleteInSlices } from './slices';
import { openTestDatabase } from './testing/test-database';
import { insertUser } from './testing/users';

it('deletes one owner’s rows 200 a statement at most, and nobody else’s', async () => {
  const db = await openTestDatabase();
  const [leaving, staying] = [await insertUser(db), await insertUser(db)];
  const alert = { kind: 'lockout', title: '', body: '', at: 0, is_urgent: 0, is_seen: 0 };
  const rows = Array.from({ length: 2501 }, (_, serial) => ({
    ...alert,
    serial,
    user_id: serial ? leaving : staying,
  }));
  await db.write((queries) => queries.insertInto('notifications').values(rows).execute());

  const counts = [];
  const write = (work) =>
    db.write(work).then((result) => (counts.push(Number(result.numAffectedRows)), result));
  await deleteInSlices({ write }, 'notifications', leaving);
  expect(Math.max(...counts)).toBe(200);
  expect(await db.read.selectFrom('notifications').select('user_id').execute()).toEqual([
    { user_id: staying },
  ]);
});
