import { expect, test } from 'vitest';
import { Backlog } from './backlog';
import { nextTurn } from './manual-clock';

test('work that is put off runs once, in order, and a few milliseconds to a turn', async () => {
  const [backlog, done] = [new Backlog(), []];
  const jobs = [1, 2, 3].map((number) => () => (done.push(number), backlog.spend(2)));
  backlog.spend(5);
  expect(backlog.hasTime).toBe(false);
  for (const job of [...jobs, jobs[0]]) backlog.add(job);
  await nextTurn();
  expect(done).toEqual([1, 2]);
  await nextTurn();
  expect([done, backlog.isClear]).toEqual([[1, 2, 3], true]);
});
