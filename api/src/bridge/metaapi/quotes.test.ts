import { MINUTE_MS } from '@risk-guardian/core/values';
import { expect, test } from 'vitest';
import { OUTSIDE_BUY, providerWorld, until } from './testing/provider-world';

test('only held and watched symbols are subscribed, on both replicas, also after a reconnection', async () => {
  const { account, terminal, link, replica, closeAll, listener } = await (await providerWorld()).holding();
  const streams = (...symbols) =>
    until(() =>
      expect([0, 1].map((index) => replica(index).symbols)).toEqual([new Set(symbols), new Set(symbols)]),
    );
  await link.watch(['XAUUSD', 'NO-SUCH']);
  expect(listener.quotes.has('XAUUSD')).toBe(true);
  await streams('EURUSD', 'XAUUSD');
  account.execute(closeAll);
  await streams('XAUUSD');
  for (const instance of terminal.instances.values()) instance.symbols.clear();
  terminal.review();
  await streams('XAUUSD');
});

test('a subscription that the provider drops or refuses is asked for again', async () => {
  const world = await providerWorld();
  const { terminal, replica, link } = await world.holding();
  terminal.push({ type: 'downgradeSubscription', symbol: 'EURUSD', unsubscriptions: [{ type: 'quotes' }] });
  await until(() => expect(replica(0).symbols.size).toBe(0));
  world.standIn.sockets.errors.set('subscribeToMarketData', [
    { error: 'InternalError' },
    { error: 'InternalError' },
  ]);
  await world.awaited(link.watch(['XAUUSD']));
  await world.eventually(() => {
    terminal.sendStatus();
    expect(replica(0).symbols).toEqual(new Set(['EURUSD', 'XAUUSD']));
  }, 500);
  expect(world.logLines.join()).toContain('stopped quotes');
});

test('where a tick has no equity, ours counts credit and does not wait for every held symbol', async () => {
  const { account, terminal, listener, connect, price, replica } = (await providerWorld()).prepared();
  terminal.sendsEquity = false;
  account.grantCredit('500');
  account.execute(OUTSIDE_BUY);
  await connect();
  for (const index of [0, 1]) replica(index).symbols.add = () => replica(index).symbols;
  price('2400', 'XAUUSD');
  account.execute({ ...OUTSIDE_BUY, symbol: 'XAUUSD' });
  price('1.0975');
  await until(() => expect(listener.equity).toBe('100240'));
  expect(listener.quotes.has('XAUUSD')).toBe(false);
});

test('a zero price is not passed on', async () => {
  const { listener, price } = await (await providerWorld()).holding();
  const before = listener.sequences.length;
  price('0');
  price('1.101');
  await until(() => expect(listener.equity).toBe('100095'));
  expect(listener.sequences.length - before).toBe(1);
});

test('candles come from the provider in pages, and from quotes where it refuses', async () => {
  const world = await providerWorld();
  const { link, account, price, listener } = await world.holding();
  const before = Date.now() - 5 * MINUTE_MS;
  const expected = account.market.candles('GBPUSD', '1m', before, 1200);
  const given = await link.candles('GBPUSD', '1m', before, 1200);
  expect(given.map(({ at, close }) => [at, +close])).toEqual(expected.map(({ at, close }) => [at, +close]));

  world.standIn.intercept(/candles$/, () => ({ status: 400, body: { error: 'ValidationError' } }), Infinity);
  for (const bid of ['1.103', '1.097', '1.101']) price(bid);
  await until(() => expect(listener.equity).toBe('100095'));
  await link.candles('EURUSD', '1d', Date.now() + 1, 10);
  const asked = world.calls.length;
  const built = await link.candles('EURUSD', '1d', Date.now() + 1, 10);
  expect(built.at(-1)?.close).toBe('1.101');
  expect(Math.max(...built.map(({ high }) => +high))).toBe(1.103);
  expect(world.calls).toHaveLength(asked);
});

test('the provider is not asked for candles of a symbol with no price, which can hang a terminal', async () => {
  const world = await providerWorld();
  const { link, price } = await world.holding();
  price('0', 'GBPUSD');
  expect(await link.candles('GBPUSD', '1m', Date.now(), 10)).toEqual([]);
  expect(world.calls.filter(({ path }) => path.endsWith('candles'))).toEqual([]);
});
