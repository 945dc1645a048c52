import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import { expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '../db/testing/test-database';
import { ManualClock, nextTurn } from '../time/manual-clock';
import { saveHeartbeat } from './storage/heartbeat';
import { IDLE_LINK, handDrivenGuards } from './testing/hand-driven';

const NOW = Date.parse('2027-02-03T09:30:00Z');
const money = (kind, profit, daysAgo) => ({
  id: `m${daysAgo}`,
  kind,
  profit,
  commission: '0',
  swap: '0',
  at: NOW - daysAgo * DAY_MS,
});

/** `start` is a new process on the same database. */
async function rig() {
  const [clock, db] = [new ManualClock(NOW), await openTestDatabase()];
  const start = (parts = {}) => {
    const server = handDrivenGuards({ clock, db, link: IDLE_LINK, ...parts });
    onTestFinished(() => server.guards.close());
    return server;
  };
  return { clock, db, start };
}

test('a history that does not add up takes no later deposit for the start, and is marked as estimated', async () => {
  const { start } = await rig();
  const cutShort = (snapshot) => ({
    ...snapshot,
    deals: [money('charge', '-900', 9), money('cash', '500', 8), ...snapshot.deals.slice(1)],
  });
  const rules = { maxDrawdown: '5000', drawdownType: 'trailing' };
  const { guard } = await start().open('trader', rules, cutShort);
  const isWarned = () => guard.view().warnings.some(({ code }) => code === 'historyCutShort');
  expect(guard.view()).toMatchObject({ rules: { startBalance: '100000' }, drawdownFloor: '95400' });
  expect([isWarned(), guard.balanceCurve('all').isEstimated]).toEqual([true, true]);
  await guard.editRules({ startBalance: '99000' });
  await guard.ruleEditor.correct({ peak: '101000' });
  expect(isWarned()).toBe(false);
});

test('state stored by 0.2.0, which counted credit, sets nothing off', async () => {
  const { db, start } = await rig();
  const first = start();
  const withCredit = (snapshot) => ({ ...snapshot, credit: '2000', equity: '102000' });
  await first.open(
    'trader',
    { dailyLossLimit: '500', maxDrawdown: '1000', drawdownType: 'trailing', trailOn: 'equity' },
    withCredit,
  );
  await first.guards.close();
  const state = JSON.parse((await db.read.selectFrom('guards').select('state').executeTakeFirst()).state);
  state.day.equity = state.peaks.equity = '102000';
  await db.write((queries) =>
    queries
      .updateTable('guards')
      .set({ state: JSON.stringify(state), history: null })
      .execute(),
  );
  const { guard } = await start().resume('trader', withCredit);
  expect(guard.view()).toMatchObject({ dailyFloor: '99500', drawdownFloor: '99000', lockouts: [] });
});

test('a server that was killed counts the time from its last heartbeat as unwatched', async () => {
  const { clock, db, start } = await rig();
  const killed = start({ clock: new ManualClock(NOW) });
  await killed.open('trader', {});
  await killed.guards.flush();
  await saveHeartbeat(db, NOW + MINUTE_MS);
  await clock.advanceBy(HOUR_MS);
  const { guard } = await start().resume('trader');
  await guard.flush();
  expect(await db.read.selectFrom('unwatched').select(['from_at', 'until_at']).execute()).toEqual([
    { from_at: NOW + MINUTE_MS, until_at: NOW + HOUR_MS },
  ]);
});

test.each([
  ['refuses writes', () => Promise.reject(new Error('The database is down')), 0],
  ['hangs', (write, isBack) => isBack.then(write), 3 * SECOND_MS],
])(
  'an auto-close alert leaves while the database %s, and is stored once it is back',
  async (_fault, fail, afterMs) => {
    const { clock, db, start } = await rig();
    const [sent, stored] = [new Set(), []];
    let [isDown, comeBack] = [false, null];
    const isBack = new Promise((resolve) => (comeBack = resolve));
    const write = (work) => (isDown ? fail(() => db.write(work), isBack) : db.write(work));
    const { open, guards } = start({
      db: { read: db.read, write },
      onAlert: (alert) => stored.push(alert),
      onUnstored: (alert) => sent.add(alert),
      logLevel: 'silent',
    });
    const { listener } = await open('trader', { dailyLossLimit: '1000' });
    await guards.flush();
    isDown = true;
    listener.ticked({
      sequence: 1,
      equity: '99010',
      quotes: [{ symbol: 'EURUSD', bid: '0.9901', ask: '0.9901', tickValue: '1', at: NOW }],
    });
    await nextTurn();
    await clock.advanceBy(afterMs + 2 * SECOND_MS);
    expect([...sent].map(({ kind }) => kind)).toContain('autoClose');
    isDown = false;
    comeBack();
    await guards.flush();
    await guards.flush();
    expect(stored.filter(({ kind }) => kind === 'autoClose').map((alert) => sent.has(alert))).toEqual([true]);
    expect(guards.unwrittenCount).toBe(0);
  },
);
