import { expect, onTestFinished, test, vi } from 'vitest';
import { RecordingListener } from '../testing/recording-listener';
import { BUY, PASSWORD, providerWorld, until } from './testing/provider-world';
import { STAND_IN_TOKEN } from './testing/stand-in';

test('a silent cut is noticed within 9 s, a close still goes out, and a new stream catches up', async () => {
  const world = await providerWorld();
  const { listener, link, account, closeAll } = await world.holding();
  world.standIn.sockets.silence();
  const cutAt = world.clock.now();
  expect(await link.send(closeAll)).toMatchObject({ status: 'done' });
  expect(account.positions()).toEqual([]);
  await world.eventually(() => expect(listener.losses).toEqual([null]), 250);
  expect(world.clock.now() - cutAt).toBeLessThanOrEqual(9000);
  await world.eventually(() => expect(listener.snapshots.at(-1)?.positions).toEqual([]));
  expect(world.trades()).toEqual(['POSITION_CLOSE_ID']);
});

test.each(['a', 'b'])('a silent cut of zone %s alone loses nothing', async (zone) => {
  const world = await providerWorld();
  const { listener, price } = await world.holding();
  world.standIn.sockets.silence(zone);
  for (let step = 1; step <= 20; step++) {
    price(`1.1${String(step).padStart(3, '0')}`);
    await until(() => expect(listener.equity).toBe(String(99_995 + 10 * step)));
    await world.clock.advanceBy(500);
  }
  expect(listener.losses).toEqual([]);
});

test('a quiet market is not a dead stream, nor is a probe that the provider answers with an error', async () => {
  const world = await providerWorld();
  const { listener, terminal } = await world.holding();
  world.standIn.sockets.errors.set('waitSynchronized', [
    { error: 'TimeoutError' },
    { error: 'InternalError' },
  ]);
  for (let seconds = 0; seconds < 30; seconds += 0.5) {
    await world.clock.advanceBy(500);
    await world.bridge.deploy(terminal.id);
  }
  expect(world.standIn.sockets.requests.waitSynchronized).toBeGreaterThan(3);
  expect(listener.losses).toEqual([]);
});

test('a closed socket is replaced, and nothing that the SDK says about it shows the token', async () => {
  const printed = ['log', 'warn', 'error'].map((level) => vi.spyOn(console, level));
  onTestFinished(() => vi.restoreAllMocks());
  const world = await providerWorld();
  const { listener, price } = await world.holding();
  world.standIn.sockets.cut();
  price('1.09');
  await world.eventually(() => expect(listener.equity).toBe('98995'));
  for (const spy of printed) expect(spy).not.toHaveBeenCalled();
  expect(world.logLines.join()).not.toContain(STAND_IN_TOKEN);
});

test('one authorization error, which makes the SDK close every socket, is recovered from by all', async () => {
  const world = await providerWorld();
  const accounts = [await world.holding(), await world.holding()];
  world.standIn.sockets.errors.set('subscribeToMarketData', [{ error: 'UnauthorizedError' }]);
  const failedAt = world.clock.now();
  void accounts[0].link.watch(['XAUUSD']);
  await until(() => expect(world.standIn.sockets.errors.get('subscribeToMarketData')).toEqual([]));
  await world.eventually(() => expect(accounts[1].listener.losses).toEqual([null]), 50);
  expect(world.clock.now() - failedAt).toBeLessThan(4000);
  await world.eventually(() => {
    for (const { listener } of accounts) expect(listener.snapshots.length).toBeGreaterThan(1);
  });
  for (const { price } of accounts) price('1.09');
  await until(() => expect(accounts.map(({ listener }) => listener.equity)).toEqual(['98995', '98995']));
});

test('a gap in the packet numbers ends in a resync after seconds, with the clock standing still', async () => {
  const { listener, replica, account, closeAll, held } = await (await providerWorld()).holding();
  for (const index of [0, 1]) replica(index).sequenceNumber += 1;
  account.execute(closeAll);
  await held(0);
  expect(listener.snapshots.at(-1)?.deals).toHaveLength(3);
});

test('a terminal that loses its broker is reported, and synced afresh when it is back', async () => {
  const world = await providerWorld();
  const { listener, terminal, price } = await world.holding();
  terminal.sendStatus(false);
  await until(() => expect(listener.losses).toEqual([null]));
  price('1.09');
  terminal.sendStatus(true);
  await world.eventually(() => expect(listener.snapshots.at(-1)?.equity).toBe('98995'));
});

test('an order made while the terminal is disconnected does not go out when it is back', async () => {
  const world = await providerWorld();
  const { listener, terminal, link, account } = await world.holding();
  Object.assign(terminal, { isLineUp: false }).review();
  await until(() => expect(listener.losses).toEqual([null]));
  expect(await link.send(BUY)).toEqual({ status: 'unknown' });
  Object.assign(terminal, { isLineUp: true }).review();
  await until(() => expect(listener.snapshots.length).toBeGreaterThan(1));
  expect(account.positions()).toHaveLength(1);
  expect(world.trades()).toEqual(['ORDER_TYPE_BUY']);
  expect(world.standIn.sockets.requests.trade).toBeUndefined();
});

test('a packet that cannot be read ends in a resync, never in an account that lacks a position', async () => {
  const world = await providerWorld();
  const { listener, terminal } = await world.holding();
  terminal.push({
    type: 'update',
    updatedPositions: [{ ...terminal.positions()[0], id: '9', volume: null }],
  });
  await until(() => expect(listener.losses).toEqual([null]));
  await world.eventually(() => expect(listener.snapshots.length).toBeGreaterThan(1));
});

test('a provider that is down at start is tried until it answers, and a missing terminal is a failure', async () => {
  const world = await providerWorld();
  const { terminal, listener } = world.prepared();
  world.standIn.intercept(new RegExp(`GET .*${terminal.id}$`), () => ({ status: 503 }), 3);
  world.bridge.connect(terminal.id, listener);
  await world.eventually(() => expect(listener.snapshots).toHaveLength(1));
  expect(listener.losses).toEqual([null]);

  const orphan = new RecordingListener();
  world.bridge.connect('no-such-terminal', orphan);
  await until(() => expect(orphan.losses).toEqual([{ code: 'deployFailed' }]));
});

test('a link closed and opened again at once syncs, as does one after a new password', async () => {
  const world = await providerWorld();
  const { link, terminal, account } = await world.holding();
  link.close();
  const listener = new RecordingListener();
  world.bridge.connect(terminal.id, listener);
  await until(() => expect(listener.snapshots).toHaveLength(1));

  account.setPassword('trade', `new ${PASSWORD}`);
  await until(() => expect(listener.losses).toEqual([null]));
  expect(await world.awaited(world.bridge.deploy(terminal.id), 2000)).toEqual({ code: 'badCredentials' });
  expect(await world.bridge.changePassword(terminal.id, `new ${PASSWORD}`)).toBeNull();
  expect(await world.bridge.deploy(terminal.id)).toBeNull();
  await world.eventually(() => expect(listener.snapshots.length).toBeGreaterThan(1));
  expect(terminal.settings.quoteStreamingIntervalInSeconds).toBe(0);
});
