import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleRules } from '../orders/testing/sample-context';
import { MINUTE_MS } from '../values';
import { ClosedIdeas, capsOf, floatingLoss, ideaLoss, ideasOf, riskAtStop } from '.';

const GOLD = { symbol: 'XAUUSD', side: 'buy' };
const closed = (openMinute: number, closeMinute: number, net: number, fields = {}) => ({
  ...GOLD,
  openAt: openMinute * MINUTE_MS,
  closeAt: closeMinute * MINUTE_MS,
  net: String(net),
  closes: [{ at: closeMinute * MINUTE_MS, net: String(net) }],
  positionIds: [],
  ...fields,
});
const held = (id: string, openMinute: number, profit = '0', fields = {}) => ({
  ...GOLD,
  id,
  openAt: openMinute * MINUTE_MS,
  profit,
  ...fields,
});
const ideasAt = (minute: number, closedTrades: unknown[], fields = {}) =>
  ideasOf({ positions: [], openTrades: [], closedTrades, scope: 'side', now: minute * MINUTE_MS, ...fields });

test('only the two loss caps have a buffer', () => {
  const rules = {
    maxIdeaLoss: '2000',
    maxFloatingLoss: '1000',
    maxOpenRisk: '3000',
    autoProtectBufferPct: '10',
  };
  expect(capsOf(sampleRules(rules))).toEqual({
    ideaLoss: { amount: '2000', line: '1800' },
    floatingLoss: { amount: '1000', line: '900' },
    openRisk: { amount: '3000', line: '3000' },
    openLots: null,
  });
});

test('an idea goes on for ten minutes after a losing close, and not after a winning one', () => {
  expect(ideasAt(15, [closed(0, 5, -300)])).toMatchObject([{ closedLoss: '300', until: 15 * MINUTE_MS }]);
  expect(ideasAt(15.001, [closed(0, 5, -300)])).toEqual([]);
  expect(ideasAt(31, [closed(0, 5, -300), closed(6, 30, 900)])).toEqual([]);
});

test('the other side is another idea, unless the scope is the symbol', () => {
  const trades = [
    closed(0, 5, -300),
    closed(6, 7, -50, { side: 'sell' }),
    closed(6, 7, -9, { symbol: 'US30' }),
  ];
  const losses = (scope: string) => ideasAt(8, trades, { scope }).map(({ closedLoss }) => closedLoss);
  expect([losses('side'), losses('symbol')]).toEqual([
    ['300', '50', '9'],
    ['350', '9'],
  ]);
});

test('winners offset nothing, be they legs or parts, and commission counts', () => {
  const parts = [
    { at: 1, net: '200' },
    { at: 2, net: '-80' },
  ];
  const openTrades = [
    { ...GOLD, openAt: 0, closeAt: null, net: '113', closes: parts, positionIds: ['1', '1b'] },
  ];
  const positions = [held('1b', 0, '-100'), held('2', 1, '500'), held('3', 1, '-40', { symbol: 'US30' })];
  const ideas = ideasAt(60, [closed(2, 3, 700)], { positions, openTrades });
  expect(ideas.map((idea) => ideaLoss(idea, positions).toFixed())).toEqual(['187', '40']);
  expect(floatingLoss(ideas, positions).toFixed()).toBe('147');
});

test('a stop risks from the open price, nothing at break-even, and the present loss where there is none', () => {
  const position = { side: 'sell', volume: '2', openPrice: '2000', costs: '-6', profit: '-56' };
  const risk = (sl: string | null) =>
    riskAtStop({ ...position, sl }, { tickSize: '0.01', tickValue: '1' }, '14').toFixed();
  expect(['2005', '2000', '1990', null].map(risk)).toEqual(['1020', '0', '0', '70']);
});

test('ideas kept from call to call are those found by joining every pair of trades', () => {
  const known = new ClosedIdeas();
  const trade = fc
    .record({
      open: fc.nat(90),
      length: fc.integer({ min: 1, max: 25 }),
      net: fc.integer({ min: -9, max: 9 }),
    })
    .map(({ open, length, net }) => closed(open, open + length, net));
  fc.assert(
    fc.property(
      fc.array(trade, { maxLength: 12 }),
      fc.integer({ min: 60, max: 125 }),
      (trades, openMinute) => {
        const position = held('1', openMinute);
        const follows = (later, earlier) =>
          later.openAt >= earlier.openAt &&
          (later.openAt < earlier.closeAt ||
            (Number(earlier.net) < 0 && later.openAt - earlier.closeAt <= 10 * MINUTE_MS));
        const members = new Set([{ ...position, closeAt: Infinity, net: '0' }]);
        for (const member of members)
          for (const other of trades)
            if (follows(member, other) || follows(other, member)) members.add(other);
        const expected = [...members].reduce((total, { net }) => total + Math.max(0, -Number(net)), 0);

        const inOrder = trades.toSorted((first, second) => first.closeAt - second.closeAt);
        const input = { positions: [position], openTrades: [], scope: 'side', now: 125 * MINUTE_MS };
        // As when a trade's deal comes late.
        ideasOf({ ...input, closedTrades: inOrder.filter((_, index) => index !== 3) }, known);
        expect(ideasOf({ ...input, closedTrades: inOrder }, known)[0].closedLoss).toBe(String(expected));
      },
    ),
    { seed: 15, numRuns: 2000 },
  );
});
