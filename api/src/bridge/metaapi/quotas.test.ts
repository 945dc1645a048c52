import { HOUR_MS, MINUTE_MS } from '@risk-guardian/core/values';
import { describe, expect, test } from 'vitest';
import { BUY, OUTSIDE_BUY, providerWorld, until } from './testing/provider-world';
import { tooManyRequests } from './testing/stand-in-quota';
import { ok } from './testing/stand-in-routes';

const TRADE = /POST .*trade$/;
const RATE_LIMITED = { status: 'refused', cause: 'rateLimited' };
const DONE = { status: 'done' };

/** Accounts reached over REST alone, each with some positions to close. */
async function holders(world, count, positionsEach) {
  const all = Array.from({ length: count }, async () => {
    const { account, terminal } = world.prepared();
    const api = world.bridge.terminal(terminal.id);
    await api.locate();
    const closes = Array.from({ length: positionsEach }, () => {
      const { orderId } = account.execute({ ...OUTSIDE_BUY, volume: '0.01' });
      return { type: 'close', positionId: orderId, volume: null };
    });
    return { account, api, closes, terminal };
  });
  return Promise.all(all);
}

describe('after a 429', () => {
  test('a close sits out a short wait and goes first, and an entry is refused without being sent', async () => {
    const world = await providerWorld();
    const { link, closeAll, terminal } = await world.holding();
    world.standIn.intercept(TRADE, () => tooManyRequests('perAccount', 2));
    const closed = link.send(closeAll);
    await until(() => expect(world.trades()).toHaveLength(1));
    await world.bridge.deploy(terminal.id);
    expect(await link.send(BUY)).toMatchObject(RATE_LIMITED);
    const read = link.read(0);
    await world.clock.advanceBy(1999);
    expect(world.trades()).toHaveLength(1);
    await world.clock.advanceBy(1);
    expect(await closed).toMatchObject(DONE);
    expect(world.calls.some(({ path }) => path.includes('history-deals'))).toBe(false);
    expect((await world.awaited(read)).positions).toEqual([]);
    expect(world.trades()).toEqual(['POSITION_CLOSE_ID', 'POSITION_CLOSE_ID']);
  });

  test.each([
    ['perAccount', DONE],
    ['perUser', RATE_LIMITED],
    ['perServer', RATE_LIMITED],
  ])('to an entry, for the quota %s, a close is still tried at once', async (config, othersEntry) => {
    const world = await providerWorld();
    const [own, other] = await holders(world, 2, 1);
    world.standIn.intercept(TRADE, () => tooManyRequests(config, 1));
    expect(await own.api.send(BUY)).toMatchObject(RATE_LIMITED);
    expect(await own.api.send(own.closes[0])).toMatchObject(DONE);
    expect(await other.api.send(BUY)).toMatchObject(othersEntry);
    expect(own.account.positions()).toEqual([]);
  });

  test('a long wait holds back entries until it ends, and bars no close untried', async () => {
    const world = await providerWorld();
    const [first, second] = await holders(world, 2, 1);
    world.standIn.intercept(TRADE, () => tooManyRequests('perUser', 1800));
    expect(await first.api.send(first.closes[0])).toMatchObject(RATE_LIMITED);
    const retried = first.api.send(first.closes[0]);
    expect(await second.api.send(second.closes[0])).toMatchObject(DONE);
    expect(world.trades()).toHaveLength(2);
    await world.clock.advanceBy(1000);
    expect(await retried).toMatchObject(DONE);
    expect(await second.api.send(BUY)).toMatchObject(RATE_LIMITED);
    await world.clock.advanceBy(31 * MINUTE_MS, { settle: async () => {} });
    expect(await second.api.send(BUY)).toMatchObject(DONE);
  });

  test.each([1, 50])(
    'a close that one front server turns away for %i s goes to another at once',
    async (seconds) => {
      const world = await providerWorld();
      const [{ api, closes }] = await holders(world, 1, 1);
      await api.account();
      world.standIn.intercept(TRADE, () => tooManyRequests('perServer', seconds));
      expect(await api.send(closes[0])).toMatchObject(DONE);
      const [read, refused, taken] = world.calls.flatMap(({ headers }) => headers['client-id'] ?? []);
      expect(refused).toBe(read);
      expect(taken).not.toBe(refused);
    },
  );

  test('a time of day is measured by the provider’s clock, however wrong ours is', async () => {
    const world = await providerWorld();
    const [{ api }] = await holders(world, 1, 0);
    const providerNow = Date.parse('2031-05-05T10:00:00Z');
    const metadata = { exceededConfig: 'perAccount', recommendedRetryTime: new Date(providerNow + 3000) };
    const headers = { date: new Date(providerNow).toUTCString() };
    world.standIn.intercept(TRADE, () => ({ status: 429, headers, body: { metadata } }));
    await api.send(BUY);
    await world.clock.advanceBy(2900);
    expect(await api.send(BUY)).toMatchObject(RATE_LIMITED);
    await world.clock.advanceBy(400);
    expect(await api.send(BUY)).toMatchObject(DONE);
  });

  test('for candles, which have a quota of their own, orders go on', async () => {
    const world = await providerWorld();
    const [{ api }] = await holders(world, 1, 0);
    world.standIn.intercept(/candles$/, () => tooManyRequests('perUser', 60));
    await expect(api.candles('EURUSD', '1m', Date.now(), 5)).rejects.toThrow('429');
    expect(await api.send(BUY)).toMatchObject(DONE);
  });
});

test('when the quota runs short, the accounts nearest their floors are closed first', async () => {
  const world = await providerWorld();
  const accounts = await holders(world, 4, 100);
  const urgencies = [0.91, 0.99, 0.9, 0.95];
  // The second's 2,000 credits are gone, and the adapter has just found that out.
  for (const { terminal } of accounts) world.standIn.quota.charge(terminal.id, undefined, 500);
  world.standIn.intercept(TRADE, () => tooManyRequests('perUser', 1));
  const [{ api, closes }] = accounts;
  const outcomes = [api.send({ ...closes.pop(), urgency: urgencies[0] })];
  await until(() => expect(world.trades()).toHaveLength(1));
  await world.bridge.deploy(accounts[0].terminal.id);
  for (const [index, one] of accounts.entries())
    outcomes.push(...one.closes.map((close) => one.api.send({ ...close, urgency: urgencies[index] })));

  await world.clock.advanceBy(1000);
  const open = () => accounts.map(({ account }) => account.positions().length);
  await until(() => expect(open().reduce((total, count) => total + count)).toBe(200));
  // Those that wait for a handshake may be overtaken.
  expect(open()[1] + open()[3]).toBeLessThanOrEqual(16);
  for (const outcome of await world.awaited(Promise.all(outcomes))) expect(outcome).toMatchObject(DONE);
});

test('an hour of reading as fast as allowed meets no 429, and leaves orders and closes their credits', async () => {
  const world = await providerWorld();
  const [{ api, closes }] = await holders(world, 1, 20);
  let reads = 0;
  for (let minute = 0; minute < 50; minute++) {
    for (let count = 0; count < 6; count++)
      reads += await api.account().then(
        () => 1,
        () => 0,
      );
    await world.clock.advanceBy(MINUTE_MS, { settle: async () => {} });
  }
  expect(reads).toBe(216);
  expect(await api.send(BUY)).toMatchObject(DONE);
  for (const outcome of await Promise.all(closes.map((close) => api.send(close))))
    expect(outcome).toMatchObject(DONE);
  expect(world.standIn.quota.refusals).toBe(0);
  await world.clock.advanceBy(HOUR_MS, { settle: async () => {} });
  expect(await api.account()).toMatchObject({ platform: 'mt5' });
});

test('probes stop long before reads do, and the stream is not taken for dead for want of one', async () => {
  const world = await providerWorld();
  const { terminal, listener, link } = await world.holding();
  const api = world.bridge.terminal(terminal.id);
  for (let second = 0; second < 7; second++) {
    while (api.payForProbe());
    await world.clock.advanceBy(1100);
    await world.bridge.deploy(terminal.id);
  }
  const probes = world.standIn.sockets.requests.waitSynchronized;
  await world.clock.advanceBy(2000);
  expect(api.payForProbe()).toBe(false);
  expect(world.standIn.sockets.requests.waitSynchronized).toBe(probes);
  expect((await link.read(0)).positions).toHaveLength(1);
  expect(listener.losses).toEqual([]);
});

test('a close repeated while the quota is short takes the first one’s answer', async () => {
  const world = await providerWorld();
  const [{ api, closes, terminal }] = await holders(world, 1, 2);
  let answerFirst;
  world.standIn.intercept(
    TRADE,
    (_call, usual) => new Promise((resolve) => (answerFirst = () => resolve(usual()))),
  );
  const first = api.send(closes[0]);
  await until(() => expect(world.trades()).toHaveLength(1));
  world.standIn.intercept(TRADE, () => tooManyRequests('perAccount', 1));
  const other = api.send(closes[1]);
  await until(() => expect(world.trades()).toHaveLength(2));
  await world.bridge.deploy(terminal.id);
  const repeat = api.send(closes[0]);
  answerFirst();
  expect(await repeat).toEqual(await first);
  expect(await world.awaited(other)).toMatchObject(DONE);
  expect(world.trades()).toHaveLength(3);
});

test.each([
  ['done', 10009, 1],
  ['partly done', 10010, 2],
  ['requoted', 10004, 2],
])(
  'while the quota is short, a close that was %s (%i) and is repeated goes %i time(s)',
  async (_how, numericCode, times) => {
    const world = await providerWorld();
    const [own, other] = await holders(world, 2, 1);
    world.standIn.intercept(TRADE, () => tooManyRequests('perAccount', 60));
    await other.api.send(other.closes[0]);
    world.standIn.intercept(TRADE, () => ok({ numericCode }));
    await own.api.send(own.closes[0]);
    expect(await own.api.send(own.closes[0])).toMatchObject(DONE);
    expect(world.trades()).toHaveLength(1 + times);

    await world.clock.advanceBy(5000);
    await own.api.send(own.closes[0]);
    expect(own.account.positions()).toEqual([]);
  },
);

test('no read or probe is paid for while a crash’s closes wait for their answers', async () => {
  const world = await providerWorld();
  const [first, second, reader] = await holders(world, 3, 70);
  const answers = [];
  world.standIn.intercept(
    TRADE,
    (_call, usual) => new Promise((resolve) => answers.push(() => resolve(usual()))),
    140,
  );
  const closed = [first, second].flatMap(({ api, closes }) => closes.map((close) => api.send(close)));
  const read = reader.api.account();
  await until(() => expect(answers).toHaveLength(140));
  expect(reader.api.payForProbe()).toBe(false);
  expect(world.standIn.quota.spent).toBe(0);

  for (const answer of answers) answer();
  await Promise.all(closed);
  expect(await world.awaited(read)).toMatchObject({ platform: 'mt5' });
});
