import { big } from '@risk-guardian/core/values';
import pino from 'pino';
import { Guards } from '../guards';
import { NO_NEWS, insertAccountRows } from './guard-rig';

export const SYMBOL_NAMES = ['EURUSD', 'GBPUSD', 'AUDUSD', 'NZDUSD', 'SGDUSD'];

const SYMBOLS = new Map(
  SYMBOL_NAMES.map((name) => [
    name,
    {
      name,
      description: name,
      baseCurrency: name.slice(0, 3),
      profitCurrency: 'USD',
      digits: 5,
      tickSize: '0.00001',
      contractSize: '100000',
      minVolume: '0.01',
      maxVolume: '100',
      volumeStep: '0.01',
      minDistance: '0',
      tradingHours: null,
    },
  ]),
);

export function quoteAt(symbol, price, at) {
  return { symbol, bid: price, ask: price, tickValue: '1', at };
}

/** A 100,000 USD account holding a lot of each symbol, all bought at 1 and still there. */
function snapshotAt(now) {
  const money = { profit: '0', commission: '0', swap: '0' };
  const positions = SYMBOL_NAMES.map((symbol, index) => ({
    id: String(40_000_000 + index),
    symbol,
    side: 'buy',
    volume: '1',
    openPrice: '1',
    openAt: now - 60_000 + index,
    currentPrice: '1',
    sl: '0.996',
    tp: null,
    clientId: null,
    costs: '0',
    profit: '0',
  }));
  const entries = positions.map(({ id, symbol, side, volume, openAt, sl, tp }) => ({
    id: big(id).plus(1e7).toFixed(),
    kind: 'trade',
    entry: 'in',
    positionId: id,
    orderId: id,
    previousPositionId: null,
    clientId: null,
    symbol,
    side,
    volume,
    price: '1',
    sl,
    tp,
    at: openAt,
    profit: money.profit,
    commission: money.commission,
    swap: money.swap,
  }));
  return {
    sequence: 0,
    mode: 'trade',
    currency: 'USD',
    isNetting: false,
    balance: '100000',
    credit: '0',
    equity: '100000',
    positions,
    orders: [],
    deals: [{ ...money, id: '1', kind: 'cash', profit: '100000', at: now - 30 * 86_400_000 }, ...entries],
    symbols: SYMBOLS,
    quotes: SYMBOL_NAMES.map((symbol) => quoteAt(symbol, '1', now)),
  };
}

/** Production guards with no broker behind them: the caller plays the bridge, through each account's `listener`. */
export function handDrivenGuards({
  clock,
  db,
  link,
  linkFor = () => link,
  onAlert = () => {},
  onUnstored = () => {},
  logLevel = 'error',
}) {
  let listener;
  const bridge = {
    connect(terminalId, given) {
      listener = given;
      return linkFor(terminalId);
    },
  };
  const outbox = { addAlert: async (_queries, alert) => onAlert(alert), sendUnstored: onUnstored, wake() {} };
  const guards = new Guards({ clock, db, bridge, calendar: NO_NEWS, outbox, log: pino({ level: logLevel }) });

  /** `reshape` changes the snapshot that the guard is synced with. */
  async function resume(id, reshape = (snapshot) => snapshot) {
    const guard = await guards.open({ id, userId: id, label: id }, 'UTC');
    guard.attach(id);
    const opened = { guard, listener, snapshot: reshape(snapshotAt(clock.now())) };
    listener.historyFrom();
    listener.synced(opened.snapshot);
    return opened;
  }

  async function open(id, rules, reshape) {
    await insertAccountRows(db, id);
    const opened = await resume(id, reshape);
    await opened.guard.editRules({ armed: true, ...rules });
    return opened;
  }
  return { guards, open, resume };
}

export const IDLE_LINK = {
  send: async () => ({ status: 'done', orderId: null }),
  read: () => new Promise(() => {}),
  watch: async () => {},
  close() {},
};
