import { once } from 'node:events';
import { createServer } from 'node:net';
import { tradesFromDeals } from '@risk-guardian/core/market';
import { expect, onTestFinished, test } from 'vitest';
import { TRADE_DEADLINE_MS } from '../bridge';
import { BUY, OUTSIDE_BUY, providerWorld, until } from './testing/provider-world';
import { ok, trade } from './testing/stand-in-routes';

const TRADE = /POST .*trade$/;

test('an order filled in parts, and not in full, is done and is one entry', async () => {
  const world = await providerWorld();
  const { connect, terminal, listener, held } = world.prepared();
  const link = await connect();
  world.standIn.intercept(TRADE, ({ body }) => trade(terminal, body, ['0.3', '0.4']));
  const { orderId } = await link.send(BUY);
  await held(1);
  expect(listener.latest?.positions).toMatchObject([{ volume: '0.7', clientId: BUY.clientId }]);
  expect(tradesFromDeals(listener.newDeals)).toMatchObject([{ entries: [{ orderId, volume: '0.7' }] }]);
});

test.each([
  ['a lost reply', (_call, usual) => usual() && null],
  ['a server error', (_call, usual) => usual() && { status: 500 }],
  ["the broker's time-out", (_call, usual) => usual() && ok({ numericCode: 10012 })],
  ['an answer that is not JSON', (_call, usual) => usual() && { status: 200 }],
])('%s is unknown, and the order is not sent again', async (_name, answer) => {
  const world = await providerWorld();
  const { link, held } = await world.holding();
  world.standIn.intercept(TRADE, answer);
  expect(await link.send(BUY)).toEqual({ status: 'unknown' });
  await held(2);
  await world.clock.advanceBy(3000);
  expect(world.trades()).toEqual(['ORDER_TYPE_BUY']);
});

test('an unanswered order is unknown at the deadline, and holds up no close', async () => {
  const world = await providerWorld();
  const { link, closeAll } = await world.holding();
  world.standIn.intercept(TRADE, () => new Promise(() => {}));
  const outcome = link.send(BUY);
  await until(() => expect(world.trades()).toHaveLength(1));
  expect(await link.send(closeAll)).toMatchObject({ status: 'done' });
  await world.clock.advanceBy(TRADE_DEADLINE_MS);
  expect(await outcome).toEqual({ status: 'unknown' });
});

test('an order that finds no connection within a second is dropped unsent', async () => {
  const world = await providerWorld();
  const stalled = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(stalled, 'listening');
  onTestFinished(() => void stalled.close());
  world.standIn.intercept(/servers/, () => ok({ domain: `bridge.localhost:${stalled.address().port}` }));
  const api = world.bridge.terminal(world.prepared().terminal.id);
  await api.locate();
  const outcome = api.send(BUY);
  await once(stalled, 'connection');
  await world.clock.advanceBy(1000);
  expect(await outcome).toMatchObject({
    status: 'refused',
    message: expect.stringContaining('nothing was sent'),
  });
});

test('a close goes out before the stream has ever been up', async () => {
  const world = await providerWorld();
  const { account, terminal, listener } = world.prepared();
  const { orderId: positionId } = account.execute(OUTSIDE_BUY);
  const link = world.bridge.connect(terminal.id, listener);
  expect(await link.send({ type: 'close', positionId, volume: null })).toMatchObject({ status: 'done' });
});

test('closes find their connections already open', async () => {
  const world = await providerWorld();
  const { link, closeAll } = await world.holding();
  const warmings = () => world.calls.filter(({ method }) => method === 'OPTIONS').length;
  const before = warmings();
  await world.clock.advanceBy(1000);
  await until(() => expect(warmings() - before).toBe(5));
  expect(world.calls.filter(({ method, headers }) => method === 'OPTIONS' && headers['auth-token'])).toEqual(
    [],
  );
  await link.read(0);
  const { connections } = world.standIn;
  await Promise.all([link.send(closeAll), link.send({ type: 'cancel', orderId: '1' })]);
  expect(world.standIn.connections).toBe(connections);
});

test('a close repeated before it has left is sent once, and one repeated later is sent again', async () => {
  const world = await providerWorld();
  const { link, closeAll } = await world.holding();
  world.standIn.intercept(TRADE, () => new Promise(() => {}));
  for (let repeats = 0; repeats < 3; repeats++) void link.send(closeAll);
  await until(() => expect(world.trades()).not.toEqual([]));
  expect(await link.send(closeAll)).toMatchObject({ status: 'done' });
  expect(world.trades()).toHaveLength(2);
});

test('a read that a trade lands in the middle of is read again', async () => {
  const world = await providerWorld();
  const { link, account, closeAll, replica } = await world.holding();
  for (const index of [0, 1]) replica(index).held = [];
  world.standIn.intercept(/positions$/, (_call, usual) => [usual(), account.execute(closeAll)][0]);
  const reading = await world.awaited(link.read(0));
  expect(reading.positions).toEqual([]);
  expect(reading.deals).toHaveLength(3);
});

test('a read notices a new deal although the provider’s history stays 5,000 long', async () => {
  const world = await providerWorld();
  const history = Array.from({ length: 5000 }, (_, index) => ({
    amount: '1',
    at: Date.now() - 5001 + index,
  }));
  const { link, account, closeAll, listener } = await world.holding({ history });
  const from = listener.snapshots[0].deals.at(-3).at;
  world.standIn.intercept(/positions$/, (_call, usual) => [usual(), account.execute(closeAll)][0]);
  const reading = await world.awaited(link.read(from));
  expect(reading).toMatchObject({ positions: [], deals: [{}, {}, { entry: 'in' }, { entry: 'out' }] });
});

test('MT4’s code 1 is unknown for an order and a close, and done for a change', async () => {
  const world = await providerWorld();
  const { link, closeAll, positionId } = await world.holding({ platform: 'MT4' });
  world.standIn.intercept(TRADE, () => ok({ numericCode: 1, stringCode: 'ERR_NO_RESULT' }), 3);
  for (const command of [BUY, closeAll]) expect(await link.send(command)).toEqual({ status: 'unknown' });
  expect(await link.send({ type: 'modifyPosition', positionId, sl: null, tp: null })).toMatchObject({
    status: 'done',
  });
});

test.each(['MT4', 'MT5'] as const)('an %s broker that bars programs is told apart', async (platform) => {
  const { link, closeAll, terminal } = await (await providerWorld()).holding({ platform });
  terminal.refusesAutomation = true;
  expect(await link.send(closeAll)).toMatchObject({ status: 'refused', cause: 'automationRefused' });
});

test('margin is asked for once, rises with the price, and is asked for again after a rejection', async () => {
  const world = await providerWorld();
  const { link, listener, price } = await world.holding();
  const asked = () => world.calls.filter(({ path }) => path.endsWith('calculate-margin')).length;
  const margin = () => listener.quotes.get('EURUSD')?.marginPerLot;
  await link.watch(['EURUSD']);
  expect([margin(), asked()]).toEqual([undefined, 0]);
  await link.loadMargin('EURUSD');
  expect(margin()).toBe('1100');
  price('1.375');
  await until(() => expect(margin()).toBe('1375'));
  await world.clock.advanceBy(2000);
  await link.loadMargin('EURUSD');
  expect(asked()).toBe(2);

  world.standIn.intercept(/calculate-margin/, () => ok({ margin: 4000 }), 2);
  world.standIn.intercept(TRADE, () => ok({ numericCode: 10019 }));
  await link.send(BUY);
  await link.loadMargin('EURUSD');
  await world.eventually(() => expect(margin()).toBe('4000'));
});

test('a symbol is quoted although its margin cannot be had, which is then tried again', async () => {
  const world = await providerWorld();
  const { link, listener } = await world.holding();
  world.standIn.intercept(/calculate-margin/, () => ({ status: 500 }), 2);
  await Promise.all([link.watch(['XAUUSD']), link.loadMargin('XAUUSD')]);
  expect(listener.quotes.get('XAUUSD')).toMatchObject({ bid: '2400', marginPerLot: undefined });
  await world.pass(31_000);
  await link.loadMargin('XAUUSD');
  expect(listener.quotes.get('XAUUSD')?.marginPerLot).toBe('4800.4');
});
