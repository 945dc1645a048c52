import { HOUR_MS, MINUTE_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { guardedAccount, pastTrade } from './testing/guarded-account';

test('a cooldown runs from the broker’s close time, and a trade made in it while we were away is a rule break', async () => {
  const account = await guardedAccount({ cooldownMinutes: 30 });
  const { id } = await account.openElsewhere();
  await account.act('link', { up: false });
  await account.quote('1.099');
  await account.act('close', { id });
  await account.server.advance(12 * MINUTE_MS);
  await account.openElsewhere();
  await account.act('link', { up: true });
  expect((await account.view()).lockouts).toMatchObject([
    { cause: 'cooldown', until: '2027-01-12T10:30:00.000Z' },
  ]);
  await account.server.restart();
  expect(await account.logged('ruleBreak')).toMatchObject([{ reason: 'lockout' }]);
});

test('a cooldown runs its length across the reset', async () => {
  const account = await guardedAccount({ cooldownMinutes: 30, maxTradesPerDay: 1 });
  await account.server.moveTo('2027-01-12T23:50:00Z');
  await account.order();
  await account.quote('1.099');
  await account.close();
  await account.server.advance(15 * MINUTE_MS);
  expect(await account.lockoutCauses()).toEqual(['cooldown']);
});

test('the last trade allowed may be made elsewhere; the one after it is closed when asked', async () => {
  const account = await guardedAccount({ maxTradesPerDay: 1, closeOutsideTrades: true });
  await account.openElsewhere({ volume: '0.1' });
  await account.openElsewhere({ volume: '0.2' });
  expect(await account.logged('ruleBreak')).toMatchObject([{ reason: 'maxTrades' }]);
  expect(await account.heldAtBroker()).toEqual(['0.1 EURUSD']);
});

test('our own pending order filling outside the session, before it could be cancelled, is no rule break', async () => {
  const account = await guardedAccount({ sessions: [{ days: [2], start: '09:00', end: '11:00' }] });
  await account.order({ type: 'limit', price: '1.09' });
  await account.act('link', { up: false });
  await account.server.advance(2 * HOUR_MS);
  await account.quote('1.09');
  await account.act('link', { up: true });
  expect(await account.view()).toMatchObject({ tradesToday: 1, orders: [] });
  expect(await account.logged('ruleBreak')).toEqual([]);
});

test('stop-when-green holds after the profit is given back', async () => {
  const account = await guardedAccount({ profitTargetDaily: '150' }, { history: [pastTrade('150', 1)] });
  const { id } = await account.openElsewhere();
  await account.quote('1.098');
  await account.act('close', { id });
  expect(await account.order()).toMatchObject({ reason: 'green', until: '2027-01-13T00:00:00.000Z' });
});

test('sizing up after a loss starts a cool-off, but not in a preview, an invalid order or while disarmed', async () => {
  const account = await guardedAccount({}, { history: [pastTrade('-40', 0.1)] });
  await account.trader.ok('POST', `${account.path}/orders/preview`, {
    symbol: 'EURUSD',
    side: 'buy',
    type: 'market',
    volume: '2',
  });
  await account.order({ volume: '2.001' });
  await account.setRules({ armed: false });
  await account.order({ volume: '2' });
  expect(await account.lockoutCauses()).toEqual([]);
  await account.setRules({ armed: true });
  expect(await account.order({ volume: '2' })).toMatchObject({
    reason: 'lockout',
    lockout: { cause: 'coolOff' },
  });
  expect(await account.logged('coolOff')).toMatchObject([{ reason: 'revenge' }]);
});

test('a seventh trade in an hour starts a cool-off, which does not start another by itself', async () => {
  const account = await guardedAccount();
  const results = [];
  for (let count = 0; count < 7; count++) results.push((await account.order({ volume: '0.01' })).reason);
  expect(results).toEqual([...Array(6).fill(null), 'lockout']);
  await account.server.advance(30 * MINUTE_MS);
  expect((await account.order({ volume: '0.01' })).result).toBe('placed');
  expect((await account.order({ volume: '0.01' })).lockout.cause).toBe('coolOff');
});

/** With the link down, buys a lot in a terminal and closes it at each price in turn. */
async function tradeInAnOutage(account, prices, beforeTheLinkReturns = () => {}) {
  await account.act('link', { up: false });
  for (const price of prices) {
    const { id } = await account.openElsewhere();
    await account.server.advance(60_000);
    await account.quote(price);
    await account.act('close', { id });
    await account.server.advance(60_000);
  }
  await beforeTheLinkReturns();
  await account.act('link', { up: true });
}

test('a profit target reached and given back in an outage still ends the day', async () => {
  const account = await guardedAccount({ profitTargetDaily: '500' });
  await tradeInAnOutage(account, ['1.106', '1.103']);
  expect(await account.lockoutCauses()).toEqual(['green']);
  expect(await account.logged('ruleBreak')).toMatchObject([{ reason: 'green' }]);
});

test('a floor touched and left again in an outage is a breach', async () => {
  const account = await guardedAccount({ dailyLossLimit: '700', maxDrawdown: '701' });
  await tradeInAnOutage(account, ['1.093', '1.099']);
  expect(await account.logged('breach')).toMatchObject([
    { message: 'Equity of $9,300.00 touched the daily loss floor of $9,300.00.' },
  ]);
});

test('a closed loss is no breach while a gain was open, or under a limit set afterwards', async () => {
  const hedged = await guardedAccount({ dailyLossLimit: '500' });
  await hedged.openElsewhere({ side: 'sell' });
  await tradeInAnOutage(hedged, ['1.093']);
  const tightened = await guardedAccount({ dailyLossLimit: '900' });
  await tradeInAnOutage(tightened, ['1.093', '1.099'], () => tightened.setRules({ dailyLossLimit: '500' }));
  expect([await hedged.logged('breach'), await tightened.logged('breach')]).toEqual([[], []]);
});

test('with coolOffs off the coach starts nothing, in the app or in a terminal', async () => {
  const account = await guardedAccount({ coolOffs: false }, { history: [pastTrade('-40', 0.1)] });
  await account.openElsewhere({ volume: '2' });
  expect([(await account.order({ volume: '2' })).result, await account.lockoutCauses()]).toEqual([
    'placed',
    [],
  ]);
});

test('after more trades than are stored by name, a restart judges none of them again', async () => {
  const history = Array.from({ length: 150 }, (_, index) => pastTrade('1', 5 - index / 100));
  const account = await guardedAccount(
    { coolOffs: false, cooldownMinutes: 600 },
    { history: [pastTrade('-5', 6), ...history] },
  );
  await account.server.restart();
  expect([await account.lockoutCauses(), await account.logged('ruleBreak')]).toEqual([[], []]);
});

test('trades that release 0.2.0 had judged are not judged again', async () => {
  const account = await guardedAccount({ maxTradesPerDay: 1 });
  for (const _ of [1, 2]) await account.openElsewhere();
  const { db } = account.server;
  const {
    lastJudged,
    judgedThrough: _,
    ...state
  } = JSON.parse((await db.read.selectFrom('guards').select('state').executeTakeFirstOrThrow()).state);
  const judged = Object.fromEntries(lastJudged.map(([key]) => [key, true]));
  await db.write((queries) =>
    queries
      .updateTable('guards')
      .set({ state: JSON.stringify({ ...state, judged }) })
      .execute(),
  );
  for (const _ of [1, 2]) await account.server.restart();
  expect(await account.logged('ruleBreak')).toHaveLength(1);
});

test('the alert of a cool-off or cooldown carries the trader’s plan for it', async () => {
  const account = await guardedAccount({ cooldownMinutes: 5 });
  for (const [trigger, action] of [
    ['cooldown', 'Make tea'],
    ['coolOff', 'Walk the dog'],
  ])
    await account.trader.ok('POST', '/plans', { trigger, action, active: true });
  await account.order();
  await account.quote('1.099');
  await account.close();
  await account.order({ volume: '2' });
  expect((await account.trader.ok('GET', '/notifications')).notifications).toMatchObject([
    { kind: 'coolOff', body: expect.stringContaining('Walk the dog') },
    { kind: 'lockout', body: expect.stringContaining('Make tea') },
  ]);
});
