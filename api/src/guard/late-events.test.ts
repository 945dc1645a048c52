import { MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { Broker } from '../bridge/simulated/broker';
import { scriptedInstrument } from '../bridge/simulated/instruments';
import { Market } from '../bridge/simulated/market';
import { SimulatedBridge } from '../bridge/simulated/simulated-bridge';
import { openDatabase } from '../db/open';
import { EURUSD } from '../testing/test-server';
import { ManualClock, nextTurn } from '../time/manual-clock';
import { GOLD } from '../trading/testing/guarded-account';
import { Guards } from './guards';
import { NO_NEWS, rigAccount, withConnect } from './testing/guard-rig';

const BUY = { symbol: 'EURUSD', side: 'buy', volume: '1' };

/** A guard a minute before its reset, whose updates can be held back, and whose trades take 100 ms. */
async function rig(rules, terms = {}) {
  const clock = new ManualClock(Date.parse('2027-01-12T23:59:00Z'));
  const market = new Market(clock, [EURUSD, GOLD].map(scriptedInstrument));
  const bridge = new SimulatedBridge(clock, new Broker(clock, market), { tradeMs: 100 });
  const db = await openDatabase(':memory:');
  const { account, terminalId, guarded } = await rigAccount(db, bridge, { login: '1', ...terms });
  let held = null;
  const connect = (id, listener) =>
    bridge.connect(id, {
      historyFrom: () => listener.historyFrom(),
      synced: (snapshot) => listener.synced(snapshot),
      lost: (failure) => listener.lost(failure),
      ticked: (tick) => listener.ticked(tick),
      updated: (reading) => (held ? held.push(() => listener.updated(reading)) : listener.updated(reading)),
    });
  const outbox = { async addAlert() {}, wake() {} };
  const guards = new Guards({
    clock,
    db,
    outbox,
    bridge: withConnect(bridge, connect),
    calendar: NO_NEWS,
    log: pino({ level: 'error' }),
  });
  onTestFinished(() => guards.close().then(() => db.close()));
  const guard = await guards.open(guarded, 'UTC');
  guard.attach(terminalId);
  await nextTurn();
  await guard.editRules(rules);
  return {
    account,
    guard,
    db,
    async restart() {
      await guards.close();
      (await guards.open(guarded, 'UTC')).attach(terminalId);
      await nextTurn();
      await guards.flush();
    },
    price: (bid, symbol = 'EURUSD') => market.setPrices([{ symbol, bid, ask: bid }]),
    open: (fields) =>
      account.execute({
        type: 'open',
        clientId: null,
        orderType: 'market',
        price: null,
        sl: null,
        tp: null,
        ...BUY,
        ...fields,
      }).orderId,
    close: (positionId) => account.execute({ type: 'close', positionId, volume: null }),
    setFaults: (faults) => bridge.setFaults('1', faults),
    /** Gives the updates that `work` causes, undelivered. */
    holdBack(work) {
      const updates = (held = []);
      work();
      held = null;
      return updates;
    },
    async wait(delayMs) {
      await nextTurn();
      await guard.flush();
      await nextTurn();
      await clock.advanceBy(delayMs);
      await guard.flush();
    },
  };
}

test.each(['a sync', 'its update'])(
  'a loss from before the reset that %s brings late corrects the day and its peak',
  async (way) => {
    const trailing = { maxDrawdown: '5000', drawdownType: 'trailing', trailOn: 'endOfDayBalance' };
    const { guard, open, close, price, holdBack, wait, setFaults } = await rig({
      ...trailing,
      dailyLossLimit: '3000',
      dayStartBasis: 'balance',
    });
    const [first, second] = [open(), open()];
    price('1.11');
    close(first);
    price('1.096');
    const [update] = holdBack(() => close(second));
    await wait(MINUTE_MS + SECOND_MS);
    if (way === 'a sync') for (const isDown of [true, false]) setFaults({ isDown });
    else update();
    await wait(2 * SECOND_MS);
    expect(guard.view()).toMatchObject({ dayStart: '100600', dailyFloor: '97600', drawdownFloor: '95600' });
  },
);

test('a trade opened and closed in one instant is closed, whichever deal comes first', async () => {
  const { guard, db, open, close, price, holdBack, wait } = await rig({ cooldownMinutes: 30 });
  const updates = holdBack(() => {
    const ticket = open();
    price('1.099');
    close(ticket);
  });
  for (const deliver of updates.reverse()) deliver();
  await wait(SECOND_MS);
  expect(await db.read.selectFrom('trades').select('net').execute()).toEqual([{ net: '-100' }]);
  expect(guard.view().lockouts).toMatchObject([{ cause: 'cooldown' }]);
});

test('equity guessed while a held symbol has no price lifts no trailing floor', async () => {
  const { guard, open, price } = await rig({
    maxDrawdown: '5000',
    drawdownType: 'trailing',
    trailOn: 'equity',
  });
  open();
  open({ symbol: 'XAUUSD' });
  price('0');
  price('2510', 'XAUUSD');
  expect(guard.view().drawdownFloor).toBe('95000');
  price('1.096');
  expect(guard.view().drawdownFloor).toBe('95600');
});

test('on a netting account, a buy sent behind a reversal buys', async () => {
  const { account, guard, open, wait } = await rig({}, { isNetting: true });
  open({ side: 'sell' });
  const reversal = guard.placeOrder('a', { ...BUY, type: 'market', volume: '3' });
  await wait(50);
  const behind = guard.placeOrder('b', { ...BUY, type: 'market', volume: '0.5' });
  await wait(SECOND_MS);
  expect(await Promise.all([reversal, behind])).toMatchObject([{ result: 'placed' }, { result: 'placed' }]);
  expect(account.positions()).toMatchObject([{ side: 'buy', volume: '2.5' }]);
});

test('an order that only reduced a netted position is found, though its reply was lost', async () => {
  const { guard, open, wait, setFaults } = await rig({}, { isNetting: true });
  const order = { ...BUY, type: 'market' };
  setFaults({ losesNextReply: true });
  const answer = guard.placeOrder('a', order);
  await wait(50);
  open({ side: 'sell', volume: '2' });
  await wait(10 * SECOND_MS);
  await answer;
  expect(await guard.placeOrder('a', order)).toMatchObject({ result: 'placed' });
});

test('an add-on stored as a trade while the first deal was missing is gone after a restart', async () => {
  const { db, guard, open, holdBack, restart, setFaults } = await rig({}, { isNetting: true });
  holdBack(open);
  const [addOn] = holdBack(open);
  setFaults({ isDown: true });
  addOn();
  await guard.flush();
  const stored = () => db.read.selectFrom('trades').select('volume').execute();
  expect(await stored()).toEqual([{ volume: '1' }]);
  await restart();
  setFaults({ isDown: false });
  await restart();
  expect(await stored()).toEqual([{ volume: '2' }]);
});

test('a late add-on corrects the trade that a reversal opened', async () => {
  const { db, open, holdBack, wait } = await rig({}, { isNetting: true });
  open();
  const [addOn] = holdBack(open);
  open({ side: 'sell', volume: '5' });
  addOn();
  await wait(SECOND_MS);
  const stored = await db.read.selectFrom('trades').select(['side', 'volume']).orderBy('side').execute();
  expect(stored).toEqual([
    { side: 'buy', volume: '2' },
    { side: 'sell', volume: '3' },
  ]);
});

test('a fill without our id goes to the order that it fits, when both replies are lost', async () => {
  const { account, guard, wait, setFaults } = await rig({});
  const [lost, filled] = ['1.08', '1.09'].map((sl) => ({ ...BUY, type: 'market', sl }));
  const execute = account.execute.bind(account);
  account.execute = (command) => {
    setFaults({ losesNextReply: true });
    return command.sl === filled.sl
      ? execute({ ...command, clientId: null })
      : { status: 'done', orderId: null };
  };
  const both = () => Promise.all([guard.placeOrder('a', lost), guard.placeOrder('b', filled)]);
  await Promise.all([both(), wait(10 * SECOND_MS)]);
  expect(await both()).toMatchObject([{ result: 'error', reason: 'brokerRejected' }, { result: 'placed' }]);
});
