import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { Broker } from '../../bridge/simulated/broker';
import { scriptedInstrument } from '../../bridge/simulated/instruments';
import { Market } from '../../bridge/simulated/market';
import { SimulatedBridge } from '../../bridge/simulated/simulated-bridge';
import { marketBuy } from '../../bridge/testing/market-buy';
import { openDatabase } from '../../db/open';
import { EURUSD } from '../../testing/scripted-account';
import { ManualClock, nextTurn } from '../../time/manual-clock';
import { GOLD } from '../../trading/testing/guarded-account';
import { Guards } from '../guards';
import { NO_NEWS, rigAccount, withConnect } from './guard-rig';

export const BUY = { symbol: 'EURUSD', side: 'buy', volume: '1' };

/** A guard a minute before its reset, whose updates can be held back, and whose trades take 100 ms. */
export async function laggingGuard(rules, { startAt = '2027-01-12T23:59:00Z', aheadMs = 0, ...terms } = {}) {
  const clock = new ManualClock(Date.parse(startAt));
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
      ticked: (tick) => held ?? listener.ticked(tick),
      updated: (reading) => (held ? held.push(() => listener.updated(reading)) : listener.updated(reading)),
    });
  const outbox = { async addAlert() {}, sendUnstored() {}, wake() {} };
  const guards = new Guards({
    clock: {
      now: () => clock.now() + aheadMs,
      stopwatchMs: () => clock.stopwatchMs(),
      after: (delayMs, run) => clock.after(delayMs, run),
    },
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
    open: (fields) => account.execute(marketBuy({ ...BUY, ...fields })).orderId,
    close: (positionId) => account.execute({ type: 'close', positionId, volume: null }),
    /** Moves the server's clock, and not the broker's. */
    setClockAhead: (byMs) => (aheadMs = byMs),
    setFaults: (faults) => bridge.setFaults('1', faults),
    /** Gives the updates that `work` causes, undelivered. Its ticks are lost. */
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
