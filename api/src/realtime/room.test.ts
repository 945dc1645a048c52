import { pino } from 'pino';
import { expect, test, vi } from 'vitest';
import { ManualClock } from '../time/manual-clock';
import { AccountRoom } from './room';

const quoteOf = (symbol: string, step: number) => ({
  symbol,
  bid: String(step),
  ask: String(step),
  tickValue: '1',
  at: 0,
});

test('a thousand ticks in a second become five updates, the last price of each symbol among them', async () => {
  const realClock = new ManualClock(0);
  const figuresOf = vi.fn(() => undefined);
  const room = new AccountRoom('account', {
    realClock,
    log: pino({ enabled: false }),
    viewOf: () => undefined,
    figuresOf,
  });
  const heard: { sequence: number; quotes: { symbol: string; bid: string }[] }[] = [];
  room.admit({ emit: (_name, event) => heard.push(event as (typeof heard)[number]) });

  for (let step = 1; step <= 1000; step++) {
    room.ticked([quoteOf(step % 2 ? 'EURUSD' : 'XAUUSD', step)]);
    await realClock.advanceBy(1);
  }
  await realClock.advanceBy(5000);

  expect(heard.map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4, 5]);
  expect(
    heard
      .at(-1)!
      .quotes.map(({ bid }) => bid)
      .toSorted(),
  ).toEqual(['1000', '999']);
  expect(figuresOf).toHaveBeenCalledTimes(5);
});

test('changes that cancel out between two updates still send the account', async () => {
  const realClock = new ManualClock(0);
  const view = { positions: [], orders: [], lockouts: [], nextBlackout: null };
  const room = new AccountRoom('account', {
    realClock,
    log: pino({ enabled: false }),
    viewOf: () => view,
    figuresOf: () => undefined,
  });
  const send = vi.spyOn(room, 'send').mockImplementation(() => {});
  const accountsSentAfter = async (changes) => {
    send.mockClear();
    for (let change = 0; change < changes; change++) room.changed();
    await realClock.advanceBy(1000);
    return send.mock.calls.filter(([name]) => name === 'account').length;
  };
  expect([await accountsSentAfter(1), await accountsSentAfter(2)]).toEqual([0, 1]);
});
