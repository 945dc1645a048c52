import { MINUTE_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { EURUSD } from '../testing/scripted-account';
import { START } from '../testing/test-server';
import { guardedAccount, iso } from './testing/guarded-account';

const closeAll = (account, body = {}) => account.trader.ok('POST', `${account.path}/positions/close`, body);

test('close all cancels pending orders only when asked', async () => {
  const account = await guardedAccount();
  await account.order();
  await account.order({ type: 'limit', price: '1.05' });
  await closeAll(account);
  expect(await account.atBroker()).toMatchObject({ positions: [], orders: [{}] });
  expect(await closeAll(account, { cancelOrders: true })).toMatchObject({
    result: 'placed',
    message: '1 pending order was cancelled.',
  });
  expect((await account.atBroker()).orders).toEqual([]);
});

test('close all says how many may be left, and asked again closes those but nothing opened after it went through', async () => {
  const account = await guardedAccount();
  for (const _ of [1, 2, 3]) await account.openElsewhere();
  await account.act('rejectCloses', { count: 1 });
  expect(await closeAll(account, { id: 'all' })).toMatchObject({
    result: 'error',
    message: expect.stringContaining('1 of 3 positions may still be open'),
  });
  expect((await closeAll(account, { id: 'all' })).result).toBe('placed');
  await account.openElsewhere({ volume: '0.5' });
  await closeAll(account, { id: 'all' });
  expect(await account.heldAtBroker()).toEqual(['0.5 EURUSD']);
});

test('with the link down, no way out is called rejected by the broker, or done', async () => {
  const account = await guardedAccount();
  await account.order({ sl: '1.09' });
  await account.order({ type: 'limit', price: '1.05' });
  const [{ id }] = (await account.view()).orders;
  await account.act('link', { up: false });
  const verdicts = [
    await account.close(),
    await account.moveStops({ sl: '1.095' }),
    await account.trader.ok('POST', `${account.path}/orders/${id}/cancel`),
    await closeAll(account),
  ];
  expect(verdicts.map(({ reason }) => reason)).toEqual(Array(4).fill('guardUnavailable'));
});

test('with the link down, close all does not say that nothing was open', async () => {
  const account = await guardedAccount();
  await account.act('link', { up: false });
  await account.openElsewhere();
  expect((await closeAll(account)).reason).toBe('guardUnavailable');
});

test('a close above the broker’s largest order goes in parts, and says so when only some went', async () => {
  const account = await guardedAccount({}, { netting: true, symbols: [{ ...EURUSD, maxVolume: '2' }] });
  for (const _ of [1, 2, 3, 4, 5, 6]) await account.openElsewhere({ volume: '2' });
  expect((await account.order({ side: 'sell', volume: '3' })).result).toBe('placed');
  await account.act('rejectCloses', { count: 1 });
  expect(await account.close({ id: 'part', volume: '5' })).toMatchObject({
    result: 'error',
    message: expect.stringContaining('Only 3 of 5 lots'),
  });
  expect(await account.heldAtBroker()).toEqual(['6 EURUSD']);
  expect((await account.close()).result).toBe('placed');
  expect(await account.heldAtBroker()).toEqual([]);
});

test('a close inside a blackout warns, before it is sent and after', async () => {
  const account = await guardedAccount({ newsBlackoutMinutes: 5 });
  await account.order();
  const gold = await account.openElsewhere({ symbol: 'XAUUSD' });
  const events = [
    { currency: 'EUR', title: 'Rate decision', impact: 'high', at: iso(START + 30 * MINUTE_MS) },
  ];
  await account.server.ok('POST', '/sandbox/news', { events });
  const preview = async (query = '') =>
    (await account.trader.ok('GET', `${account.path}/positions/close/preview${query}`)).warnings;
  expect(await preview()).toEqual([]);
  await account.server.advance(25 * MINUTE_MS);
  const warnings = [{ code: 'newsWindow', message: expect.stringContaining('Rate decision') }];
  expect([await preview(), await preview(`?positionId=${gold.id}`)]).toEqual([warnings, []]);
  expect(await account.close({ volume: '0.5' })).toMatchObject({ result: 'placed', warnings });
  expect(await closeAll(account)).toMatchObject({ result: 'placed', warnings });
});

test('orders that close all cancels are not put down to the cooldown that it starts', async () => {
  const account = await guardedAccount({ cooldownMinutes: 5 });
  await account.order();
  await account.order({ type: 'limit', price: '1.05' });
  await account.quote('1.099');
  await closeAll(account, { cancelOrders: true });
  expect([await account.lockoutCauses(), await account.logged('orderCancelled')]).toEqual([['cooldown'], []]);
});
