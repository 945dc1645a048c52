import { NO_HABITS, withClosedTrades, withEntries } from '@risk-guardian/core/coach';
import { balanceChange } from '@risk-guardian/core/limits';
import { tradesFromDeals } from '@risk-guardian/core/market';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@risk-guardian/core/values';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GuardState, storedState } from '../state/guard-state';
import { Ledger } from './ledger';

const START = Date.parse('2027-02-03T00:00:00Z');

function openLedger(stored = storedState.parse({})) {
  const journal = new Map();
  const recorder = {
    saveState() {},
    touchState() {},
    saveTrade: (trade) => journal.set(trade.id, trade),
    removeTrade: (id) => journal.delete(id),
  };
  const restart = () => openLedger(storedState.parse(JSON.parse(JSON.stringify(stored))));
  return { ledger: new Ledger(new GuardState(stored, recorder), recorder), journal, restart };
}

function dealMaker() {
  let serial = 100;
  const booking = (at, profit) => ({
    id: String(++serial),
    at: START + at,
    profit,
    commission: '0',
    swap: '0',
  });
  return {
    fill: (entry, positionId, at, fields = {}) => ({
      ...booking(at, '0'),
      kind: 'trade',
      entry,
      positionId,
      orderId: String(serial),
      previousPositionId: null,
      clientId: null,
      symbol: 'EURUSD',
      side: entry === 'in' ? 'buy' : 'sell',
      volume: '1',
      price: '1.1',
      sl: null,
      tp: null,
      ...fields,
    }),
    commission: (amount, at, positionId) => ({ ...booking(at, amount), kind: 'commission', positionId }),
  };
}

test('deals taken in one by one, in any order and twice, give what working them out together does', () => {
  const trade = fc.record({
    openMinute: fc.nat(300),
    heldMinutes: fc.array(fc.nat(90), { maxLength: 2 }),
    profit: fc.integer({ min: -50, max: 30 }),
    symbol: fc.constantFrom('EURUSD', 'XAUUSD'),
  });
  fc.assert(
    fc.property(fc.array(trade, { maxLength: 60, size: 'max' }), fc.array(fc.nat(200)), (trades, swaps) => {
      const { fill } = dealMaker();
      const deals = trades
        .flatMap(({ openMinute, heldMinutes, profit, symbol }, index) => [
          fill('in', `p${index}`, openMinute * MINUTE_MS, { volume: '2', symbol, commission: `-${index}` }),
          ...heldMinutes.map((held) =>
            fill('out', `p${index}`, (openMinute + held) * MINUTE_MS, { symbol, profit: `${profit}` }),
          ),
        ])
        .sort((first, second) => first.at - second.at);
      const arriving = [...deals];
      for (const from of swaps) arriving.push(...arriving.splice(from, 1));
      const { ledger, journal } = openLedger();
      for (const deal of arriving) {
        ledger.absorb([deal, deal]);
        void [ledger.habits, ledger.closedPnl(0)];
      }

      const whole = tradesFromDeals(deals);
      const closed = whole
        .filter(({ closeAt }) => closeAt !== null)
        .sort((a, b) => a.closeAt - b.closeAt || a.dealIds.at(-1) - b.dealIds.at(-1));
      expect(ledger.trades).toEqual(whole);
      expect(journal).toEqual(new Map(whole.map((one) => [one.id, one])));
      expect(ledger.closedTrades()).toEqual(closed);
      expect(ledger.habits).toEqual(
        withEntries(
          withClosedTrades(NO_HABITS, closed),
          whole.map(({ openAt }) => openAt),
        ),
      );
      const later = deals.filter(({ at }) => at >= START + HOUR_MS);
      expect(ledger.closedPnl(START + HOUR_MS).toFixed()).toBe(balanceChange(later).toFixed());
    }),
    { seed: 12, numRuns: 40 },
  );
});

test('a fill touches no more deals at the 2,000th trade of a day than at the 100th', () => {
  const { fill } = dealMaker();
  const { ledger } = openLedger();
  let touched = new Set();
  const watched = (deal) => new Proxy(deal, { get: (target, field) => (touched.add(target), target[field]) });
  const touchedBy = Array.from({ length: 2000 }, (_, index) => {
    touched = new Set();
    ledger.absorb([watched(fill('in', `p${index}`, index * 2))]);
    ledger.absorb([watched(fill('out', `p${index}`, index * 2 + 1, { profit: '-1' }))]);
    void [ledger.habits, ledger.closedPnl(START), ledger.countEntries(START)];
    return touched.size;
  });
  // Bisecting twenty times as many takes a few steps more.
  expect(touchedBy[1999]).toBeLessThan(touchedBy[99] * 2);
});

test('a commission deal of its own reaches its trade and the size, once', () => {
  const { fill, commission } = dealMaker();
  const { ledger, journal } = openLedger();
  const deals = [
    fill('in', '7', 0, { volume: '2' }),
    commission('-7', 0, '7'),
    fill('out', '7', 5, { volume: '2', profit: '100' }),
    commission('-7', 5, '7'),
  ];
  for (const deal of [...deals, ...deals]) ledger.absorb([deal]);
  expect([...journal.values()]).toMatchObject([{ commission: '-14', net: '86', closes: [{ net: '86' }] }]);
  expect([ledger.habits.bySymbol.EURUSD.commissionPerLot, ledger.closedPnl(0).toFixed()]).toEqual([
    '7',
    '86',
  ]);
});

test('a day’s commission is shared by volume among the fills since the last one', () => {
  const { fill, commission } = dealMaker();
  const { ledger } = openLedger();
  ledger.absorb([
    fill('in', '1', 0),
    commission('-3', 1),
    fill('in', '2', 2),
    fill('in', '3', 3, { volume: '2' }),
    fill('in', '4', 4, { commission: '-1' }),
    commission('-10', 5),
    commission('25', 6),
  ]);
  expect(ledger.trades.map((trade) => trade.commission)).toEqual(['-3', '-3.33', '-6.67', '-1']);
});

test('a position held for days keeps its commission through the archive and a restart', () => {
  const { fill, commission } = dealMaker();
  const deals = [fill('in', '7', 0), commission('-7', 1), fill('out', '7', 3 * DAY_MS, { profit: '50' })];
  const before = openLedger();
  before.ledger.absorb(deals.slice(0, 2));
  before.ledger.retire(START + 2 * DAY_MS);
  const { ledger } = before.restart();
  ledger.absorb(deals);
  expect(ledger.trades).toMatchObject([{ net: '43' }]);
});

test('an old loss is kept for as long as its idea is open', () => {
  const { fill } = dealMaker();
  const { ledger } = openLedger();
  const lost = (ticket, from, until) => [
    fill('in', ticket, from),
    fill('out', ticket, until, { profit: '-9' }),
  ];
  ledger.absorb([
    ...lost('1', 0, 1),
    ...lost('2', HOUR_MS, HOUR_MS + 1),
    fill('in', '3', HOUR_MS + 9 * MINUTE_MS),
  ]);
  const ticketsAfter = (days) => (
    ledger.retire(START + days * DAY_MS),
    ledger.trades.map(({ ticket }) => ticket)
  );
  expect(ticketsAfter(3)).toEqual(['2', '3']);
  expect(ledger.habits.lossesInARow).toBe(2);
  ledger.absorb([fill('out', '3', 3 * DAY_MS)]);
  expect(ticketsAfter(6)).toEqual([]);
});
