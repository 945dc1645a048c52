import { judgeOrder, orderContext, verdict } from '@risk-guardian/core/orders';
import { MINUTE_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { EURUSD } from '../testing/scripted-account';
import { START } from '../testing/test-server';
import { GOLD, guardedAccount, iso, pastTrade } from './testing/guarded-account';

const preview = (account, order) =>
  account.trader.ok('POST', `${account.path}/orders/preview`, {
    symbol: 'EURUSD',
    side: 'buy',
    type: 'market',
    volume: '1',
    ...order,
  });

test('with shrinkToFit the offered size is placed after the price has moved, and holds only its own risk', async () => {
  const account = await guardedAccount({ dailyLossLimit: '400' });
  await account.quote('1.1005');
  const order = { id: 'cut', volume: '2', sl: '1.098', shrinkToFit: true };
  const verdict = await account.order(order);
  expect(verdict).toMatchObject({
    result: 'placed',
    volume: '1.6',
    message: expect.stringContaining('cut from 2'),
  });
  expect(await account.order(order)).toEqual(verdict);
  expect([await account.heldAtBroker(), await account.logged('blocked')]).toEqual([['1.6 EURUSD'], []]);
});

test('distances become prices at the quote that judges the order', async () => {
  const account = await guardedAccount({ minRR: '2' });
  await account.quote('1.1003');
  await account.order({ slDistance: '0.002', tpDistance: '0.004' });
  expect((await account.view()).positions).toMatchObject([{ sl: '1.0983', tp: '1.1043' }]);
  await expect(account.order({ sl: '1.09', slDistance: '0.002' })).rejects.toThrow(
    'cannot be given together with sl',
  );
});

test('an order first seen after it has expired never trades, and one that arrived keeps its answer', async () => {
  const account = await guardedAccount({}, { netting: true });
  const expiresAt = iso(START + 45_000);
  await account.order({ id: 'arrived', expiresAt });
  await account.server.advance(46_000);
  const answers = [
    await account.order({ id: 'arrived', expiresAt }),
    await account.order({ id: 'lost', expiresAt }),
    await account.order({ id: 'lost-exit', side: 'sell', expiresAt }),
  ];
  expect(answers.map(({ reason }) => reason)).toEqual([null, 'expired', 'expired']);
  expect([await account.heldAtBroker(), await account.logged('blocked')]).toEqual([['1 EURUSD'], []]);
});

test('orders sent together, pending orders and terminal trades share a cap', async () => {
  const account = await guardedAccount({ maxOpenRisk: '1000' });
  await account.openElsewhere({ symbol: 'XAUUSD', sl: '2498' });
  await account.order({ type: 'limit', price: '1.09', sl: '1.088' });
  const verdicts = await Promise.all([1, 2, 3].map(() => account.order({ sl: '1.0975' })));
  expect(verdicts.map(({ reason }) => reason).sort()).toEqual(['cap', null, null]);
  expect(await account.logged('blocked')).toMatchObject([
    { reason: 'cap', detail: { maxAllowedVolume: '0.4' } },
  ]);
});

test('an idea counts its commission and its closed loss, also after a restart', async () => {
  const account = await guardedAccount(
    { maxIdeaLoss: '1000', coolOffs: false },
    { symbols: [{ ...EURUSD, commissionPerLot: '10' }] },
  );
  await account.order({ sl: '1.099' });
  await account.order({ sl: '1.096' });
  await account.quote('1.099');
  await account.server.advance(30 * MINUTE_MS);
  await account.server.restart();
  // 110 has been lost and 410 is at risk, which leaves 480 for lots that cost 120 each.
  expect(await preview(account, { sl: '1.0979' })).toMatchObject({
    maxAllowedVolume: '4',
    limitedBy: 'ideaLoss',
  });
});

test('gold quoted in dollars with a tick value ten times too small is sized by its contract', async () => {
  const gold = { ...GOLD, baseCurrency: 'USD', reportedTickValue: '0.1' };
  const account = await guardedAccount({ riskPerTradePct: '1' }, { symbols: [EURUSD, gold] });
  expect((await preview(account, { symbol: 'XAUUSD', sl: '2496' })).maxAllowedVolume).toBe('0.25');
});

test('the ticket’s context gives the verdict that sending does, the cool-off included', async () => {
  const account = await guardedAccount(
    { maxIdeaLoss: '500', maxTradesPerDay: 9 },
    { history: [pastTrade('-40', 0.1)] },
  );
  const context = orderContext.parse(
    await account.trader.ok('GET', `${account.path}/order-context?symbol=EURUSD`),
  );
  for (const volume of ['1', '1.3', '1.5']) {
    const order = { symbol: 'EURUSD', side: 'buy', type: 'market', volume, sl: '1.096' };
    expect(verdict.encode(judgeOrder(order, context))).toEqual(await preview(account, order));
  }
  expect((await preview(account, { volume: '1.5', sl: '1.096' })).lockout).toEqual(
    (await account.order({ volume: '1.5', sl: '1.096' })).lockout,
  );
});

test('orders in flight hold their margin, credit backs it, and too little of it is no block', async () => {
  const account = await guardedAccount(
    { dailyLossLimit: '5000' },
    { symbols: [{ ...EURUSD, marginPerLot: '3000' }] },
  );
  const verdicts = await Promise.all([1, 2, 3, 4].map(() => account.order({ sl: '1.099' })));
  expect(verdicts.map(({ reason }) => reason).sort()).toEqual(['margin', null, null, null]);
  await account.act('credit', { amount: '500' });
  expect(await preview(account, { sl: '1.099' })).toMatchObject({
    maxAllowedVolume: '0.5',
    limitedBy: 'margin',
  });
  expect(await account.logged('blocked')).toEqual([]);
});

test('a met target warns, and a passed phase refuses without a block until its target is switched off', async () => {
  const account = await guardedAccount(
    { phaseTarget: '800', minTradingDays: 2 },
    { history: [pastTrade('900', 24)] },
  );
  const warnings = async (sl) => (await preview(account, { sl })).warnings.map(({ code }) => code);
  expect([await warnings('1.099'), await warnings('1.09899')]).toEqual([[], ['targetAtRisk']]);
  await account.order();
  await account.close();
  expect([(await account.order()).reason, await account.logged('blocked')]).toEqual(['passed', []]);
  await account.setRules({ phaseTarget: null });
  expect((await account.order()).result).toBe('placed');
});

test('the day’s profit lets a stop be widened no further than an order could have it', async () => {
  const account = await guardedAccount({ dailyLossLimit: '400' }, { history: [pastTrade('300', 2)] });
  await account.order({ sl: '1.098' });
  expect(await account.moveStops({ sl: '1.0959' })).toMatchObject({ reason: 'drawdown' });
  expect(await account.moveStops({ sl: '1.096' })).toMatchObject({ result: 'placed' });
});

test('a stop’s own risk does not count against its removal', async () => {
  const account = await guardedAccount({ dailyLossLimit: '400' });
  await account.order({ sl: '1.096' });
  expect(await account.moveStops({ sl: null })).toMatchObject({
    result: 'placed',
    warnings: [{ code: 'noStop' }],
  });
});
