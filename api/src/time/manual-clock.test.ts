import { expect, test } from 'vitest';
import { sleep } from './clock';
import { ManualClock } from './manual-clock';

test('timers run at their own instants, equal ones in the order set', async () => {
  const clock = new ManualClock(1000);
  const ran = [];
  for (const [name, delayMs] of Object.entries({ c: 30, a: 10, b: 10, late: 51 }))
    clock.after(delayMs, () => ran.push([name, clock.now()]));
  await clock.advanceBy(50);
  expect(ran).toEqual([
    ['a', 1010],
    ['b', 1010],
    ['c', 1030],
  ]);
  expect(clock.now()).toBe(1050);
});

test('a timer cancelled by another of the same instant does not run', async () => {
  const clock = new ManualClock(0);
  const ran = [];
  clock.after(5, () => cancel());
  const cancel = clock.after(5, () => ran.push('cancelled'));
  clock.after(5, () => ran.push('kept'));
  await clock.advanceBy(5);
  expect(ran).toEqual(['kept']);
});

test('work that sleeps again and again keeps up', async () => {
  const clock = new ManualClock(0);
  const woke = [];
  void (async () => {
    while (woke.length < 9) woke.push(await sleep(clock, 100).then(() => clock.now()));
  })();
  await clock.advanceTo(350);
  expect(woke).toEqual([100, 200, 300]);
  await expect(clock.advanceTo(349)).rejects.toThrow('moved back');
});
