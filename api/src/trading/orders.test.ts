import { MINUTE_MS } from '@risk-guardian/core/values';
import { expect, test, vi } from 'vitest';
import { EURUSD } from '../testing/scripted-account';
import { START } from '../testing/test-server';
import { guardedAccount, iso, pastTrade } from './testing/guarded-account';

test('a refused order is logged and never reaches the broker; its largest size does', async () => {
  const account = await guardedAccount(
    { dailyLossLimit: '400' },
    { history: [pastTrade('-275', 1, { commission: '-5' })] },
  );
  const refusal = await account.order({ sl: '1.0975' });
  expect(refusal).toMatchObject({ result: 'refused', reason: 'drawdown', maxAllowedVolume: '0.47' });
  expect(await account.logged('blocked')).toMatchObject([
    { reason: 'drawdown', detail: { order: { volume: '1' } } },
  ]);
  expect(await account.heldAtBroker()).toEqual([]);
  expect((await account.order({ sl: '1.0975', volume: '0.47' })).result).toBe('placed');
  expect(await account.heldAtBroker()).toEqual(['0.47 EURUSD']);
});

test('orders sent together take turns at the room and the day’s trades', async () => {
  const account = await guardedAccount({ dailyLossLimit: '1000', maxTradesPerDay: 4 });
  const reasonsOf = async (order) =>
    (await Promise.all([1, 2, 3, 4].map(() => account.order(order)))).map(({ reason }) => reason).sort();
  expect(await reasonsOf({ sl: '1.097' })).toEqual(['drawdown', null, null, null]);
  expect(await reasonsOf({ sl: '1.0999' })).toEqual(['maxTrades', 'maxTrades', 'maxTrades', null]);
});

test('open risk counts wherever the order was placed, and a position without a stop warns', async () => {
  const account = await guardedAccount({ dailyLossLimit: '1000' });
  await account.act('pend', {
    symbol: 'XAUUSD',
    side: 'sell',
    orderType: 'limit',
    price: '2600',
    sl: '2603',
    volume: '1',
  });
  await account.openElsewhere();
  await account.quote('1.099');
  const verdict = await account.order({ volume: '9', sl: '1.098' });
  expect(verdict.maxAllowedVolume).toBe('6');
  expect(verdict.warnings.map(({ code }) => code)).toContain('positionWithoutStop');
  expect((await account.view()).equityAtStops).toBe('9600');
});

test('an id sent again gives the first answer, also after a restart', async () => {
  const account = await guardedAccount({ requireSL: true });
  const [placed, refused] = [
    await account.order({ id: 'first', sl: '1.09' }),
    await account.order({ id: 'second' }),
  ];
  await account.server.restart();
  expect([await account.order({ id: 'first', sl: '1.09' }), await account.order({ id: 'second' })]).toEqual([
    placed,
    refused,
  ]);
  expect(await account.heldAtBroker()).toEqual(['1 EURUSD']);
  expect(await account.logged('blocked')).toHaveLength(1);
});

test('an order whose reply is lost is ours, not a trade made elsewhere', async () => {
  const account = await guardedAccount({ maxTradesPerDay: 1, closeOutsideTrades: true });
  await account.act('loseNextReply');
  await account.order({ id: 'lost' });
  await account.server.advance(10_000);
  expect((await account.order({ id: 'lost' })).result).toBe('placed');
  expect(await account.heldAtBroker()).toEqual(['1 EURUSD']);
  expect(await account.logged('ruleBreak')).toEqual([]);
});

test('with the database down, orders are refused and closes go through', async () => {
  const account = await guardedAccount();
  await account.order();
  const { id } = (await account.view()).positions[0];
  const write = vi.spyOn(account.server.db, 'write').mockRejectedValue(new Error('disk full'));
  expect((await account.order()).reason).toBe('guardUnavailable');
  expect(
    (await account.trader.ok('POST', `${account.path}/positions/${id}/close`, { id: 'part', volume: '0.4' }))
      .result,
  ).toBe('placed');
  write.mockRestore();
  expect(await account.heldAtBroker()).toEqual(['0.6 EURUSD']);
});

test('a partial close sent again, or whose reply is lost, closes once', async () => {
  const account = await guardedAccount();
  await account.order();
  await account.act('loseNextReply');
  await account.close({ id: 'part', volume: '0.3' });
  await account.server.restart();
  expect((await account.close({ id: 'part', volume: '0.3' })).result).toBe('placed');
  expect(await account.heldAtBroker()).toEqual(['0.7 EURUSD']);
  expect((await account.close({ volume: '0.8' })).reason).toBe('invalid');
});

const FAR_STOP = { type: 'stop', price: '1.1002', volume: '0.01', sl: '1.02' };
const NEAR_STOP = { volume: '2', sl: '1.0995' };

test('on a netting account an order is sized for the stop that a pending order would give it', async () => {
  const account = await guardedAccount({ riskPerTradePct: '1' }, { netting: true });
  await account.order(FAR_STOP);
  expect(await account.order(NEAR_STOP)).toMatchObject({
    reason: 'risk',
    maxAllowedVolume: '0.01',
    message: expect.stringMatching(/risks \$16,000.00.*netting/),
  });
  await account.order({ ...NEAR_STOP, volume: '0.01' });
  expect((await account.view()).equityAtStops).toBe('9839.8');

  const hedging = await guardedAccount({ riskPerTradePct: '1' });
  await hedging.order(FAR_STOP);
  expect(await hedging.order(NEAR_STOP)).toMatchObject({ result: 'placed', maxAllowedVolume: '2' });
});

test('on a netting account a far stop is charged for the pending orders that it would take over', async () => {
  const account = await guardedAccount({ dailyLossLimit: '500' }, { netting: true });
  await account.order({ type: 'limit', price: '1.0999', volume: '2', sl: '1.0994' });
  expect(await account.order(FAR_STOP)).toMatchObject({ reason: 'drawdown', maxAllowedVolume: '0' });
});

test('on a netting account a limit order counts against the position only once its stop lies beyond it', async () => {
  const account = await guardedAccount({ riskPerTradePct: '2' }, { netting: true });
  await account.order({ type: 'limit', price: '1.0992', volume: '0.01', sl: '1.02' });
  expect(await account.order(NEAR_STOP)).toMatchObject({ result: 'placed' });
  expect(await account.moveStops({ sl: '1.0993' })).toMatchObject({ result: 'placed' });
  expect(await account.moveStops({ sl: '1.0991' })).toMatchObject({ reason: 'risk' });
  // It fills after the nearer limit order, so its own stop is the one that stands.
  const below = { type: 'limit', price: '1.099', volume: '1', sl: '1.098' };
  expect(await account.order(below)).toMatchObject({ result: 'placed', risk: { amount: '100' } });
});

test('on a netting account two orders sent together cannot swap a near stop for a far one', async () => {
  const account = await guardedAccount({ riskPerTradePct: '1' }, { netting: true });
  const verdicts = await Promise.all([account.order(FAR_STOP), account.order(NEAR_STOP)]);
  expect(verdicts.map(({ result }) => result).toSorted()).toEqual(['placed', 'refused']);
});

test('exits sent together on a netting account cannot add up to a new position', async () => {
  const account = await guardedAccount({ maxTradesPerDay: 1 }, { netting: true });
  await account.order();
  const verdicts = await Promise.all([1, 2, 3].map(() => account.order({ side: 'sell', volume: '0.5' })));
  expect(verdicts.map(({ reason }) => reason).sort()).toEqual(['maxTrades', null, null]);
  expect(await account.heldAtBroker()).toEqual([]);
});

test('close all closes trades from any device, and an unknown position is not found', async () => {
  const account = await guardedAccount();
  await account.order();
  await account.openElsewhere({ symbol: 'XAUUSD' });
  expect((await account.trader.ok('POST', `${account.path}/positions/close`)).result).toBe('placed');
  expect(await account.heldAtBroker()).toEqual([]);
  expect((await account.trader.request('POST', `${account.path}/positions/1/close`)).status).toBe(404);
});

test('a target change keeps the stop, and a wider stop needs room', async () => {
  const account = await guardedAccount({ dailyLossLimit: '300' });
  await account.order({ sl: '1.098' });
  expect((await account.moveStops({ tp: '1.2' })).result).toBe('placed');
  expect((await account.moveStops({ sl: '1.0969' })).reason).toBe('drawdown');
  expect((await account.view()).positions).toMatchObject([{ sl: '1.098', tp: '1.2' }]);
  expect(await account.logged('blocked')).toHaveLength(1);
});

test('an edited pending order is judged in place of its old self', async () => {
  const account = await guardedAccount({ dailyLossLimit: '300', maxTradesPerDay: 1 });
  await account.order({ type: 'limit', price: '1.09', sl: '1.088' });
  const [{ id }] = (await account.view()).orders;
  const path = `${account.path}/orders/${id}`;
  const context = (query) => account.trader.ok('GET', `${account.path}/order-context?symbol=EURUSD${query}`);
  expect(await context('')).toMatchObject({ slotsUsed: 1, equityAtStops: '9800' });
  expect(await context(`&replacing=${id}`)).toMatchObject({ slotsUsed: 0, equityAtStops: '10000' });
  expect((await account.trader.ok('PATCH', path, { price: '1.091' })).result).toBe('placed');
  expect((await account.trader.ok('PATCH', path, { price: '1.0911' })).reason).toBe('drawdown');
  expect((await account.trader.ok('POST', `${path}/cancel`)).result).toBe('placed');
  expect((await account.order()).result).toBe('placed');
});

test('our pending orders go when a blackout or lockout begins; those placed elsewhere stay', async () => {
  const account = await guardedAccount({ newsBlackoutMinutes: 10, cooldownMinutes: 5 });
  const events = [
    { currency: 'EUR', title: 'Rate decision', impact: 'high', at: iso(START + 60 * MINUTE_MS) },
  ];
  await account.order({ type: 'limit', price: '1.05' });
  await account.order({ symbol: 'XAUUSD', type: 'limit', price: '2400' });
  await account.act('pend', {
    symbol: 'EURUSD',
    side: 'buy',
    orderType: 'limit',
    price: '1.04',
    volume: '1',
  });
  await account.server.ok('POST', '/sandbox/news', { events });
  await account.server.restart();
  await account.server.advance(50 * MINUTE_MS);
  expect((await account.view()).orders.map(({ price }) => price)).toEqual(['2400', '1.04']);

  const { id } = await account.openElsewhere({ symbol: 'XAUUSD' });
  await account.quote('2499', 'XAUUSD');
  await account.act('close', { id });
  expect((await account.view()).orders.map(({ price }) => price)).toEqual(['1.04']);
  expect((await account.logged('orderCancelled')).map(({ reason }) => reason)).toEqual(['cooldown', 'news']);
});

test('a conversion pair is quoted unasked, to correct a tick value', async () => {
  const cross = {
    ...EURUSD,
    name: 'CHFEUR',
    baseCurrency: 'CHF',
    profitCurrency: 'EUR',
    tickValue: '1.1',
    reportedTickValue: '0.11',
  };
  const account = await guardedAccount({ riskPerTradePct: '1.1' }, { symbols: [EURUSD, cross] });
  expect(await account.order({ symbol: 'CHFEUR', volume: '2', sl: '1.099' })).toMatchObject({
    reason: 'risk',
    maxAllowedVolume: '1',
  });
});

test('the activity log pages and filters', async () => {
  const account = await guardedAccount({ requireSL: true });
  for (const volume of ['1', '2', '3']) await account.order({ volume });
  const page = (cursor) =>
    account.trader.ok(
      'GET',
      `${account.path}/events?kind=blocked&limit=2${cursor ? `&cursor=${cursor}` : ''}`,
    );
  const first = await page();
  const second = await page(first.nextCursor);
  expect([...first.events, ...second.events].map(({ detail }) => detail.order.volume)).toEqual([
    '3',
    '2',
    '1',
  ]);
  expect(second.nextCursor).toBeNull();
});
