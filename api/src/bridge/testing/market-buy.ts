import type { TradeCommand } from '../bridge';

type Entry = Extract<TradeCommand, { type: 'open' }>;

/** One lot of EURUSD with no stop, bought in another terminal, unless `changes` say otherwise. */
export function marketBuy(changes: Partial<Entry> = {}): Entry {
  return {
    type: 'open',
    clientId: null,
    symbol: 'EURUSD',
    side: 'buy',
    orderType: 'market',
    volume: '1',
    price: null,
    sl: null,
    tp: null,
    ...changes,
  };
}
