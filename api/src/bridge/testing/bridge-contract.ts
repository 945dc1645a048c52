import { tradesFromDeals } from '@risk-guardian/core/market';
import { DAY_MS, MINUTE_MS } from '@risk-guardian/core/values';
import { SANDBOX_SERVER } from '@risk-guardian/core/wire';
import { describe, expect, test } from 'vitest';
import { type BridgeWorld, accountsIn, transactionId, until } from './bridge-world';
import { marketBuy } from './market-buy';
import { RecordingListener } from './recording-listener';

const CLIENT_ID = 'a1B2c3D4e5F6g7H8';
const BUY = marketBuy({ clientId: CLIENT_ID });

/** A decimal, however many zeros follow it. */
const decimal = (value: number): unknown =>
  expect.toSatisfy((text: unknown) => typeof text === 'string' && Number(text) === value);

/** What the guard relies on in any bridge. */
export function describeBridgeContract(name: string, world: () => BridgeWorld | Promise<BridgeWorld>): void {
  const { opened, connected } = accountsIn(world);

  describe(`${name} keeps the bridge contract`, () => {
    test('a wrong password and an unknown server each have their reason', async () => {
      const { bridge, credentials } = await opened();
      expect(await bridge.provision(transactionId(), { ...credentials, password: 'wrong' })).toMatchObject({
        failure: { code: 'badCredentials' },
      });
      expect(await bridge.provision(transactionId(), { ...credentials, server: 'Sandbx' })).toEqual({
        failure: { code: 'unknownServer', suggestions: [SANDBOX_SERVER] },
      });
    });

    test('one transaction makes one terminal, which may be removed twice', async () => {
      const { bridge, credentials } = await opened();
      const id = transactionId();
      const first = await bridge.provision(id, credentials);
      expect(first).toEqual({ terminalId: expect.any(String) });
      expect(await bridge.provision(id, credentials)).toEqual(first);
      const { terminalId } = first as { terminalId: string };
      await bridge.remove(terminalId);
      await expect(bridge.remove(terminalId)).resolves.toBeUndefined();
      await expect(bridge.undeploy(terminalId)).resolves.toBeUndefined();
    });

    test('a snapshot holds the account, its symbols and the history asked for', async () => {
      const now = (await world()).clock.now();
      const trade = {
        symbol: 'EURUSD',
        side: 'buy',
        volume: '1',
        profit: '100',
        commission: '-7',
        swap: '-2.07',
      } as const;
      const history = [
        { ...trade, openAt: now - 2 * DAY_MS, closeAt: now - DAY_MS },
        { amount: '-500', at: now - MINUTE_MS },
      ];
      const listener = Object.assign(new RecordingListener(), { from: now - 3 * DAY_MS });
      await connected({ history, isNetting: true }, 'master', listener);
      const [snapshot] = listener.snapshots;
      expect(snapshot).toMatchObject({
        mode: 'trade',
        currency: 'USD',
        isNetting: true,
        balance: decimal(99_590.93),
        positions: [],
      });
      expect(snapshot?.symbols.get('USDJPY')).toMatchObject({
        baseCurrency: 'USD',
        profitCurrency: 'JPY',
        tickSize: decimal(0.001),
        minDistance: decimal(0.01),
        volumeStep: decimal(0.01),
      });
      expect(snapshot?.deals.map(({ kind }) => kind)).toEqual(['trade', 'trade', 'cash']);
      expect(tradesFromDeals(snapshot?.deals ?? [])).toMatchObject([{ net: '90.93', closeAt: now - DAY_MS }]);
    });

    test('an order comes back with its client id, in one update with its deal, and is then quoted', async () => {
      const { link, listener, held, price } = await connected();
      const outcome = await link.send({ ...BUY, sl: '1.09' });
      await held(1);
      expect(listener.readings.find(({ positions }) => positions.length > 0)).toMatchObject({
        balance: decimal(99_995),
        positions: [{ clientId: CLIENT_ID, side: 'buy', volume: decimal(1), sl: decimal(1.09), tp: null }],
        deals: [{ entry: 'in', clientId: CLIENT_ID, commission: decimal(-5) }],
      });
      expect(outcome).toEqual({
        status: 'done',
        orderId: tradesFromDeals(listener.newDeals)[0]?.entries[0]?.orderId,
      });
      await until(() => {
        price('1.099');
        expect(listener.equity).toEqual(decimal(99_895));
        expect(listener.quotes.get('EURUSD')).toMatchObject({ bid: decimal(1.099), tickValue: decimal(1) });
      });
      expect(listener.sequences).toEqual(
        [...new Set(listener.sequences)].sort((first, second) => first - second),
      );
    });

    test.each([
      ['MT5', true],
      ['MT4', true],
      ['MT4', false],
    ] as const)(
      'a position closed in two parts is one trade on %s (remainders booked: %s)',
      async (platform, booksRemainders) => {
        const { link, listener, held, price } = await connected({ platform, booksRemainders });
        await link.send(BUY);
        price('1.101');
        await link.send({ type: 'close', positionId: await held(1), volume: '0.4' });
        await until(() => expect(listener.latest?.positions).toMatchObject([{ volume: decimal(0.6) }]));
        expect(tradesFromDeals(listener.newDeals)).toMatchObject([{ closeAt: null }]);
        const positionId = await held(1);
        await link.send({ type: 'close', positionId, volume: null });
        await held(0);
        expect(tradesFromDeals(listener.newDeals)).toMatchObject([
          { volume: '1', net: '95', closeAt: expect.any(Number) },
        ]);
        expect(new Set(listener.newDeals.map(({ id }) => id)).size).toBe(listener.newDeals.length);
        expect(await link.send({ type: 'close', positionId, volume: null })).toMatchObject({
          status: 'refused',
          cause: 'gone',
        });
      },
    );

    test('stops can be moved and removed, and a pending order changed and cancelled', async () => {
      const { link, listener, held } = await connected();
      await link.send({ ...BUY, sl: '1.09', tp: '1.2' });
      await link.send({ type: 'modifyPosition', positionId: await held(1), sl: '1.095', tp: null });
      const { orderId } = (await link.send({ ...BUY, orderType: 'limit', price: '1.08' })) as {
        orderId: string;
      };
      await link.send({ type: 'modifyOrder', orderId, price: '1.07', sl: '1.06', tp: null });
      await until(() =>
        expect(listener.latest).toMatchObject({
          positions: [{ sl: decimal(1.095), tp: null }],
          orders: [
            { id: orderId, type: 'limit', clientId: CLIENT_ID, price: decimal(1.07), sl: decimal(1.06) },
          ],
        }),
      );
      await link.send({ type: 'cancel', orderId });
      await until(() => expect(listener.latest?.orders).toEqual([]));
    });

    test('refusals name their cause', async () => {
      const { link, listener, account, held } = await connected({ isFifo: true });
      await link.send(BUY);
      await link.send(BUY);
      await held(2);
      const newer = {
        type: 'close',
        positionId: listener.latest?.positions[1]?.id ?? '',
        volume: null,
      } as const;
      expect(await link.send(newer)).toMatchObject({ status: 'refused', cause: 'oldestFirst' });
      expect(await link.send({ ...BUY, sl: '1.2' })).toMatchObject({ status: 'refused', cause: 'other' });
      account.market.setHalted('EURUSD', true);
      expect(await link.send(BUY)).toMatchObject({ status: 'refused', cause: 'marketClosed' });
    });

    test('an investor password only watches', async () => {
      const { link, listener, account, held } = await connected({}, 'investor');
      expect(listener.snapshots[0]?.mode).toBe('monitor');
      expect(await link.send(BUY)).toMatchObject({ status: 'refused' });
      account.execute({ ...BUY, clientId: null });
      await held(1);
      expect(listener.latest?.positions).toMatchObject([{ clientId: null }]);
    });

    test('a watched symbol ticks, a read is fresh, and candles come oldest first', async () => {
      const { link, listener, account, clock } = await connected();
      await link.watch(['XAUUSD']);
      await until(() => {
        account.market.setPrices([{ symbol: 'XAUUSD', bid: '2401', ask: '2401.5' }]);
        expect(listener.quotes.get('XAUUSD')).toMatchObject({ bid: decimal(2401), ask: decimal(2401.5) });
      });
      account.transfer('-800');
      expect(await link.read(clock.now() - DAY_MS)).toMatchObject({
        balance: decimal(99_200),
        deals: [{ kind: 'cash', profit: decimal(-800) }],
      });
      const starts = (await link.candles('XAUUSD', '1m', clock.now() + 1, 5)).map(({ at }) => at);
      expect(starts.length).toBeGreaterThan(0);
      expect(starts.length).toBeLessThanOrEqual(5);
      expect(starts).toEqual([...new Set(starts)].sort((first, second) => first - second));
    });

    test('a watched quote carries its margin, a reading the margin in use, and a symbol its swap', async () => {
      const { link, listener, held } = await connected();
      await link.watch(['EURUSD']);
      await link.loadMargin?.('EURUSD');
      await until(() => expect(listener.quotes.get('EURUSD')?.marginPerLot).toEqual(decimal(1100)));
      await link.send({ ...BUY, volume: '2' });
      await held(1);
      expect(listener.latest?.usedMargin).toEqual(decimal(2200));
      expect(listener.snapshots[0]?.symbols.get('EURUSD')?.swap).toEqual({
        unit: 'accountCurrency',
        buy: '-6.5',
        sell: '2.1',
        mondayEndsAt: 22 * 60,
        nights: [1, 1, 3, 1, 1, 0, 0],
      });
    });

    test('credit, a dividend, a commission and a stop’s fill are each told for what they are', async () => {
      const { link, listener, account, held, price } = await connected();
      await link.send({ ...BUY, sl: '1.099' });
      const positionId = await held(1);
      account.grantCredit('2000');
      account.transfer('-120', 'Dividend US30');
      account.chargeCommission('-7', positionId);
      price('1.099');
      await held(0);
      expect(listener.newDeals.slice(1)).toMatchObject([
        { kind: 'credit' },
        { kind: 'charge', profit: decimal(-120) },
        { kind: 'commission', positionId },
        { entry: 'out', closedBy: 'stop' },
      ]);
      expect(listener.latest).toMatchObject({
        balance: decimal(99_768),
        credit: decimal(2000),
        equity: decimal(101_768),
      });
    });

    test('a change to a stop-limit order keeps its trigger', async () => {
      const { link, listener, account } = await connected();
      account.execute({ ...BUY, clientId: null, orderType: 'stop', triggerPrice: '1.105', price: '1.104' });
      const { id: orderId, price } = await until(() => listener.latest!.orders[0] ?? expect.unreachable());
      expect(await link.send({ type: 'modifyOrder', orderId, price, sl: '1.1', tp: null })).toMatchObject({
        status: 'done',
      });
      expect(account.orders()).toMatchObject([{ triggerPrice: '1.105', price: '1.104', sl: '1.1' }]);
    });

    test('a netted position above the largest order can be closed only in parts', async () => {
      const { link, held } = await connected({ isNetting: true, deposit: '1000000' });
      for (const volume of ['100', '20']) await link.send({ ...BUY, volume });
      const positionId = await held(1);
      const close = (volume: string | null) => link.send({ type: 'close', positionId, volume });
      expect(await close(null)).toMatchObject({ status: 'refused', cause: 'other' });
      for (const volume of ['100', null]) expect(await close(volume)).toMatchObject({ status: 'done' });
    });

    test('a cut line is reported, sends nothing later, and syncs what was missed', async () => {
      const { link, listener, account, held, setLine } = await connected();
      await link.send(BUY);
      const positionId = await held(1);
      await setLine(false);
      await until(() => expect(listener.losses).not.toEqual([]));
      expect((await link.send(BUY)).status).not.toBe('done');
      await expect(link.read(0)).rejects.toBeInstanceOf(Error);
      account.execute({ type: 'close', positionId, volume: null });
      await setLine(true);
      await held(0);
      expect(tradesFromDeals(listener.snapshots.at(-1)?.deals ?? [])).toMatchObject([
        { closeAt: expect.any(Number) },
      ]);
      expect(account.positions()).toEqual([]);
    });

    test('a closed link reports nothing more', async () => {
      const [closed, open] = [await connected(), await connected()];
      closed.link.close();
      for (const { account } of [closed, open]) account.execute(BUY);
      await open.held(1);
      expect(closed.listener.latest?.positions).toEqual([]);
    });
  });
}
