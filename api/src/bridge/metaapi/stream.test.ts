import { existsSync } from 'node:fs';
import { tradesFromDeals } from '@risk-guardian/core/market';
import { DAY_MS, MINUTE_MS } from '@risk-guardian/core/values';
import { describe, expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../../time/clock';
import { LISTED_INSTRUMENTS } from '../simulated/instruments';
import { Market } from '../simulated/market';
import { OUTSIDE_BUY, providerWorld, until } from './testing/provider-world';

describe('two replicas', () => {
  test('each update and tick is reported once, and a closed position comes with its deal', async () => {
    const { account, listener, price, held, closeAll } = await (await providerWorld()).holding();
    const before = listener.sequences.length;
    price('1.101');
    await until(() => expect(listener.equity).toBe('100095'));
    account.execute(closeAll);
    await held(0);
    account.transfer('1');
    await until(() => expect(listener.latest?.balance).toBe('100096'));
    expect(listener.readings.slice(1)).toMatchObject([
      { balance: '100095', equity: '100095', positions: [], deals: [{ entry: 'out', profit: '100' }] },
      { deals: [{ kind: 'cash' }] },
    ]);
    expect(listener.sequences.length - before).toBe(3);
    expect(listener.snapshots).toHaveLength(1);
  });

  test.each([0, 1])('nothing waits for, or is undone by, a lagging replica %i', async (slow) => {
    const { account, listener, price, held, closeAll, replica, positionId } = await (
      await providerWorld()
    ).holding();
    replica(slow).held = [];
    price('1.099');
    await until(() => expect(listener.equity).toBe('99895'));
    account.execute({ type: 'modifyPosition', positionId, sl: '1.05', tp: null });
    account.execute(closeAll);
    await held(0);
    account.transfer('-895');
    await until(() => expect(listener.equity).toBe('99000'));

    const before = listener.readings.length;
    replica(1 - slow).held = [];
    replica(slow).release();
    account.transfer('7');
    await until(() => expect(listener.equity).toBe('99007'));
    expect(listener.readings.slice(before)).toMatchObject([{ positions: [], deals: [{ profit: '7' }] }]);
    expect(listener.newDeals.map(({ profit }) => profit)).toEqual(['-100', '-895', '7']);
    expect(listener.losses).toEqual([]);
  });

  test.each([0, 1])('a moved stop arrives although replica %i has gone quiet', async (quiet) => {
    const world = await providerWorld();
    const { account, listener, replica, positionId } = await world.holding();
    replica(quiet).held = [];
    account.execute({ type: 'modifyPosition', positionId, sl: '1.05', tp: null });
    await world.eventually(() => expect(listener.latest?.positions).toMatchObject([{ sl: '1.05' }]));
  });

  test.each([0, 1])('the other carries on when replica %i disconnects', async (gone) => {
    const { listener, replica, price } = await (await providerWorld()).holding();
    replica(gone).pushUnnumbered({ type: 'disconnected' });
    replica(gone).isSynced = false;
    price('1.098');
    await until(() => expect(listener.equity).toBe('99795'));
    expect(listener.losses).toEqual([]);
  });

  test('a closed position does not come back in a late update', async () => {
    const { account, terminal, listener, held, closeAll } = await (await providerWorld()).holding();
    const updatedPositions = terminal.positions();
    account.execute(closeAll);
    await held(0);
    terminal.push({ type: 'update', updatedPositions });
    account.transfer('1');
    await until(() => expect(listener.latest?.balance).toBe('99996'));
    expect(listener.readings.slice(1).flatMap(({ positions }) => positions)).toEqual([]);
  });
});

describe('syncing', () => {
  test.each([false, true])(
    'a resync with no positions leaves none (hashes accepted: %s)',
    async (acceptsHashes) => {
      const { account, terminal, listener, held, closeAll } = await (await providerWorld()).holding();
      Object.assign(terminal, { acceptsHashes, isLineUp: false }).review();
      await until(() => expect(listener.losses).toEqual([null]));
      account.execute(closeAll);
      Object.assign(terminal, { isLineUp: true }).review();
      await held(0);
      expect(listener.snapshots.at(-1)?.symbols).toBe(listener.snapshots[0]?.symbols);
    },
  );

  test('an update that overtakes the sync is kept, although the SDK drops the first when it replays them', async () => {
    const { account, terminal, listener, connect } = (await providerWorld()).prepared();
    terminal.duringSync = () => {
      terminal.duringSync = null;
      account.execute(OUTSIDE_BUY);
    };
    await connect();
    expect(listener.snapshots[0]).toMatchObject({ balance: '99995', positions: [{ volume: '1' }] });
    expect(listener.snapshots[0]?.deals.map(({ kind }) => kind)).toEqual(['cash', 'trade']);
  });

  test('a history that the provider cuts at 5,000 deals says so, by stream and by pages alike, and no file is written', async () => {
    const world = await providerWorld();
    const history = Array.from({ length: 2500 }, (_, index) => {
      const openAt = Date.now() - 20 * DAY_MS + index * 10 * MINUTE_MS;
      return {
        symbol: 'EURUSD',
        side: 'buy',
        volume: '0.1',
        profit: '0.1',
        openAt,
        closeAt: openAt + MINUTE_MS,
      } as const;
    });
    const { listener, connect } = world.prepared({ history });
    const link = await connect();
    const [snapshot] = listener.snapshots;
    expect(snapshot?.balance).toBe('100250');
    expect(tradesFromDeals(snapshot?.deals ?? [])).toHaveLength(2500);
    expect(snapshot?.isHistoryCutShort).toBe(true);
    expect(snapshot?.deals.filter(({ kind }) => kind === 'cash')).toEqual([]);
    const latest = snapshot!.deals.slice(-1200);
    expect((await world.awaited(link.read(latest[0]!.at))).deals).toEqual(latest);
    expect(listener.newDeals).toEqual([]);
    link.close();
    expect(existsSync('.metaapi')).toBe(false);
  });

  test('a new mode or changed symbols bring a snapshot, and a change that we ignore does not', async () => {
    const { terminal, listener, price } = await (await providerWorld()).holding();
    const [euro] = terminal.symbols().filter(({ symbol }) => symbol === 'EURUSD');
    terminal.push({ type: 'specifications', specifications: [{ ...euro, initialMargin: 3 }] });
    price('1.101');
    await until(() => expect(listener.equity).toBe('100095'));
    expect(listener.snapshots).toHaveLength(1);

    terminal.push({ type: 'specifications', specifications: [{ ...euro, maxVolume: 7 }] });
    await until(() => expect(listener.snapshots[1]?.symbols.get('EURUSD')?.maxVolume).toBe('7'));
    expect(listener.snapshots[1]?.deals).toEqual(listener.snapshots[0]?.deals);
    expect(listener.snapshots[1]?.positions).toMatchObject([{ currentPrice: '1.101', profit: '100' }]);

    terminal.push({ type: 'update', accountInformation: { ...terminal.information(), tradeAllowed: false } });
    await until(() => expect(listener.snapshots.at(-1)?.mode).toBe('monitor'));
  });

  test('accounts share equal symbols, with hours in UTC that follow the broker into summer time', async () => {
    const world = await providerWorld();
    const market = new Market(systemClock, LISTED_INSTRUMENTS);
    const [first, second] = [world.prepared({ market }), world.prepared({ market })];
    const link = await first.connect();
    second.terminal.acceptsHashes = true;
    await second.connect();
    expect(first.listener.snapshots[0]?.symbols).toBe(second.listener.snapshots[0]?.symbols);
    for (const { name, tradingHours } of market.specs.values()) {
      expect(first.listener.snapshots[0]?.symbols.get(name)?.tradingHours).toEqual(tradingHours);
    }

    const opensAt = () => first.listener.snapshots.at(-1)?.symbols.get('EURUSD')?.tradingHours?.at(-1)?.from;
    const winter = opensAt() ?? 0;
    first.terminal.offsetMinutes = 180;
    await link.watch(['BTCUSD']);
    const ticker = setInterval(() => market.refresh(-1), 5);
    onTestFinished(() => clearInterval(ticker));
    // Sessions are fixed on the broker's clock, so they move an hour earlier in UTC.
    await world.eventually(() => expect(opensAt()).toBe(winter - 60), 250);
    expect(first.listener.losses).toEqual([]);
  });
});
