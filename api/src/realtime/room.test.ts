import { pino } from 'pino';
import { expect, test, vi } from 'vitest';
import { ManualClock } from '../time/manual-clock';
import { Room } from './room';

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
  const room = new Room('account', {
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
