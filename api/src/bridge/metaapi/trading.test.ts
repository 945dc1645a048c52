import { once } from 'node:events';
import { createServer } from 'node:net';
import { tradesFromDeals } from '@risk-guardian/core/market';
import { describe, expect, onTestFinished, test } from 'vitest';
import { TRADE_DEADLINE_MS } from '../bridge';
import { BUY, OUTSIDE_BUY, providerWorld, until } from './testing/provider-world';
import { ok, trade } from './testing/stand-in-routes';

const TRADE = /POST .*trade$/;
const tooMany =
  (seconds, type = 'LIMIT_REQUEST_RATE_PER_ACCOUNT') =>
  () => ({
    status: 429,
    headers: { 'retry-after': String(seconds) },
    body: { error: 'TooManyRequestsError', metadata: { type } },
  });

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
  const warmings = () => world.calls.filter(({ path }) => path === '/hashing-ignored-field-lists').length;
  const before = warmings();
  await world.clock.advanceBy(1000);
  await until(() => expect(warmings() - before).toBe(5));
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
  const reading = await link.read(0);
  expect(reading.positions).toEqual([]);
  expect(reading.deals).toHaveLength(3);
});

describe('after a 429', () => {
  test('a close waits as told and goes first, and an entry is refused without being sent', async () => {
    const world = await providerWorld();
    const { link, closeAll } = await world.holding();
    world.standIn.intercept(TRADE, tooMany(2));
    const closed = link.send(closeAll);
    await until(() => expect(world.trades()).toHaveLength(1));
    await world.bridge.deploy([...world.standIn.terminals.keys()][0]);
    expect(await link.send(BUY)).toMatchObject({ status: 'refused', cause: 'other' });
    const read = link.read(0);
    await world.clock.advanceBy(1999);
    expect(world.trades()).toHaveLength(1);
    await world.clock.advanceBy(1);
    expect(await closed).toMatchObject({ status: 'done' });
    expect(world.calls.some(({ path }) => path.includes('history-deals'))).toBe(false);
    expect((await world.awaited(read)).positions).toEqual([]);
    expect(world.trades()).toEqual(['POSITION_CLOSE_ID', 'POSITION_CLOSE_ID']);
  });

  test('an entry is refused and never repeated, and a close is still tried at once', async () => {
    const world = await providerWorld();
    const [{ link, closeAll }, other] = [await world.holding(), await world.holding()];
    world.standIn.intercept(TRADE, tooMany(1));
    expect(await link.send(BUY)).toMatchObject({ status: 'refused' });
    expect(await link.send(closeAll)).toMatchObject({ status: 'done' });
    expect(await other.link.send(BUY)).toMatchObject({ status: 'done' });
    await world.clock.advanceBy(2000);
    expect(world.trades()).toEqual(['ORDER_TYPE_BUY', 'POSITION_CLOSE_ID', 'ORDER_TYPE_BUY']);
  });

  test("a long wait on the operator's whole quota refuses at once for every account, until it ends", async () => {
    const world = await providerWorld();
    const [first, second] = [await world.holding(), await world.holding()];
    world.standIn.intercept(TRADE, tooMany(30, 'LIMIT_REQUEST_RATE_PER_USER'));
    for (const { link, closeAll } of [first, second]) {
      expect(await link.send(closeAll)).toMatchObject({ status: 'refused', cause: 'other' });
    }
    expect(world.trades()).toHaveLength(1);
    await world.clock.advanceBy(30_000);
    expect(await second.link.send(second.closeAll)).toMatchObject({ status: 'done' });
  });
});
